import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useToast } from '../../components/ToastProvider';
import { formatBytes } from '../../lib/format-bytes';
import type { Upgrade } from '../../services/plan/upgrades';
import { useIsOnline } from '../../state/device';
import { getErrorMessage } from '../../state/error-messages';
import {
  usePendingPurchaseStep,
  usePurchaseMutation,
  useRestorePurchasesMutation,
} from '../../state/purchases';
import { useErrorToast } from '../common/use-error-toast';

export function PurchaseFooter({ upgrade }: { upgrade: Upgrade | undefined }): ReactNode {
  const { t } = useTranslation('plan');
  const showToast = useToast();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const isAlreadyPaid = usePendingPurchaseStep() === 'confirmation';
  const purchase = usePurchaseMutation((status) => {
    if (status === 'purchased') showToast({ message: t('buy.done') });
    if (status === 'canceled') showToast({ message: t('buy.canceled'), tone: 'neutral' });
  });
  const restore = useRestorePurchasesMutation((outcome) => {
    if (outcome === 'restored') showToast({ message: t('restore.restored') });
    if (outcome === 'not_found') showToast({ message: t('restore.notFound'), tone: 'neutral' });
  });

  function restorePurchases() {
    purchase.reset();
    restore.mutate(undefined, { onError: showError });
  }

  return (
    <>
      {purchase.isError && (
        <Banner tone="danger" title={t('buy.failed')} message={getErrorMessage(purchase.error)} />
      )}
      {upgrade && (
        <Button
          label={t(`buy.${upgrade.period}`, {
            size: formatBytes(upgrade.quotaBytes),
            price: upgrade.displayPrice,
          })}
          isLoading={purchase.isPending}
          disabled={!isOnline || isAlreadyPaid || restore.isPending}
          onPress={() => purchase.mutate(upgrade.id)}
        />
      )}
      <Button
        variant="text"
        label={t('restore.label')}
        isLoading={restore.isPending}
        disabled={!isOnline || purchase.isPending}
        onPress={restorePurchases}
      />
    </>
  );
}
