import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationIllustration } from './NotificationIllustration';
import { OnboardingStep } from './OnboardingStep';
import { useCompleteOnboarding } from './use-complete-onboarding';
import { Button } from '../../components/Button';
import { useRequestNotificationPermissionMutation } from '../../state/device';

export function NotificationsStepScreen(): ReactNode {
  const { t } = useTranslation('onboarding');
  const requestPermission = useRequestNotificationPermissionMutation();
  const completeOnboarding = useCompleteOnboarding();

  return (
    <OnboardingStep
      stepNumber={4}
      illustration={<NotificationIllustration />}
      title={t('notifications.title')}
      description={t('notifications.description')}
      footer={
        <Button
          label={t('notifications.allow')}
          isLoading={requestPermission.isPending}
          onPress={() => requestPermission.mutate(undefined, { onSettled: completeOnboarding })}
        />
      }
    />
  );
}
