import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionFooter } from './DeletionFooter';
import { LossGroup } from './LossGroup';
import { SubscriptionWarning } from './SubscriptionWarning';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { GroupedScreen } from '../../components/GroupedScreen';
import { Header } from '../../components/Header';
import { TextField } from '../../components/TextField';
import { useBackLink } from '../../navigation/use-back-link';
import { useAccount } from '../../state/services-context';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'delete' });
  const backLink = useBackLink();
  const { email } = useAccount().user;
  const [confirmation, setConfirmation] = useState('');
  const isConfirmed = confirmation.trim().toUpperCase() === t('confirmationWord');

  return (
    <GroupedScreen
      header={<Header back={backLink} title={t('title')} />}
      footer={<DeletionFooter isConfirmed={isConfirmed} />}
    >
      <Banner tone="danger" title={t('warningTitle')} message={t('warning', { email })} />
      <SubscriptionWarning />
      <LossGroup />
      <Card>
        <TextField
          label={t('fieldLabel', { word: t('confirmationWord') })}
          value={confirmation}
          onChangeText={setConfirmation}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Card>
    </GroupedScreen>
  );
}
