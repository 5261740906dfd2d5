import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestEdit } from './use-request-edit';
import { Button } from '../../components/Button';
import { useIsOnline } from '../../state/device';

interface RequestEditButtonProps extends Pick<ComponentProps<typeof Button>, 'size' | 'variant'> {
  itemId: string;
}

export function RequestEditButton({ itemId, ...buttonProps }: RequestEditButtonProps): ReactNode {
  const { t } = useTranslation('sharing');
  const isOnline = useIsOnline();
  const { requestEdit, isPending } = useRequestEdit();
  return (
    <Button
      {...buttonProps}
      label={t('actions.requestEdit')}
      isLoading={isPending}
      disabled={!isOnline}
      onPress={() => requestEdit(itemId)}
    />
  );
}
