import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustrationPanel } from './IllustrationPanel';
import { OnboardingStep } from './OnboardingStep';
import { useCompleteOnboarding } from './use-complete-onboarding';
import { Button } from '../../components/Button';
import type { OnboardingScreenProps } from '../../navigation/routes';
import { canReadLibrary } from '../../services/media-permission';
import { useMediaPermission } from '../../state/library';
import { PhotoStack } from '../common/PhotoStack';
import { usePhotoAccessAction } from '../common/use-photo-access-action';

export function PhotoAccessStepScreen({
  navigation,
}: OnboardingScreenProps<'PhotoAccessStep'>): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const permission = useMediaPermission();
  const completeOnboarding = useCompleteOnboarding();
  const openNextStep = () => navigation.navigate('AlbumsStep');
  const accessAction = usePhotoAccessAction((answer) => {
    if (canReadLibrary(answer)) openNextStep();
  });
  const isDenied = permission?.access === 'denied';
  const textKey = isDenied ? 'photoAccessDenied' : 'photoAccess';

  return (
    <OnboardingStep
      stepNumber={1}
      illustration={
        <IllustrationPanel>
          <PhotoStack badgeIcon={isDenied ? 'lock-closed' : 'cloud-upload'} />
        </IllustrationPanel>
      }
      title={t(`${textKey}.title`)}
      description={t(`${textKey}.description`)}
      footer={
        <>
          {canReadLibrary(permission) ? (
            <Button label={t('common:continue')} onPress={openNextStep} />
          ) : (
            <Button {...accessAction} />
          )}
          {isDenied && (
            <Button
              variant="text"
              label={t('photoAccessDenied.continue')}
              onPress={completeOnboarding}
            />
          )}
        </>
      }
    />
  );
}
