import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingStep } from './OnboardingStep';
import { TransferIllustration } from './TransferIllustration';
import { Button } from '../../components/Button';
import { SettingsGroup } from '../../components/SettingsGroup';
import type { OnboardingScreenProps } from '../../navigation/routes';
import { ConditionRows } from '../backup/ConditionRows';
import { useUpdateBackupSettings } from '../backup/use-update-backup-settings';

export function ConditionsStepScreen({
  navigation,
}: OnboardingScreenProps<'ConditionsStep'>): ReactNode {
  const { t } = useTranslation('onboarding');
  const updateSettings = useUpdateBackupSettings();

  function enableBackup() {
    updateSettings({ isEnabled: true }, () => navigation.navigate('NotificationsStep'));
  }

  return (
    <OnboardingStep
      stepNumber={3}
      illustration={<TransferIllustration />}
      title={t('conditions.title')}
      description={t('conditions.description')}
      footer={<Button label={t('conditions.enable')} onPress={enableBackup} />}
    >
      <SettingsGroup>
        <ConditionRows />
      </SettingsGroup>
    </OnboardingStep>
  );
}
