import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionForm } from './DeletionForm';
import { LossGroup } from './LossGroup';
import { SubscriptionWarning } from './SubscriptionWarning';
import { Banner } from '../../components/Banner';
import { GroupedScreen } from '../../components/GroupedScreen';
import { Header } from '../../components/Header';
import { useBackLink } from '../../navigation/use-back-link';
import { useAccount } from '../../state/services-context';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'delete' });
  const backLink = useBackLink();
  const { email } = useAccount().user;

  return (
    <GroupedScreen header={<Header back={backLink} title={t('title')} />}>
      <Banner tone="danger" title={t('warningTitle')} message={t('warning', { email })} />
      <SubscriptionWarning />
      <LossGroup />
      <DeletionForm />
    </GroupedScreen>
  );
}
