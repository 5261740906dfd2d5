import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingStep } from './OnboardingStep';
import { SelectionSizeCard } from './SelectionSizeCard';
import { Button } from '../../components/Button';
import type { OnboardingScreenProps } from '../../navigation/routes';
import { useAlbumsQuery, useMediaPermission, useScanState } from '../../state/library';
import { AlbumsGroup } from '../backup/AlbumsGroup';
import { useUpdateBackupSettings } from '../backup/use-update-backup-settings';
import { usePhotoAccessAction } from '../common/use-photo-access-action';

export function AlbumsStepScreen({ navigation }: OnboardingScreenProps<'AlbumsStep'>): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const { data: albums = [] } = useAlbumsQuery();
  const isLimited = useMediaPermission()?.access === 'limited';
  const scanState = useScanState();
  const hasNoAlbums = scanState === 'finished' && albums.length === 0;
  const [chosenAlbumIds, setChosenAlbumIds] = useState<string[]>();
  const accessAction = usePhotoAccessAction();
  const updateSettings = useUpdateBackupSettings();

  const cameraRollIds = albums.filter((album) => album.isCameraRoll).map((album) => album.id);
  const albumIds = chosenAlbumIds ?? cameraRollIds;
  const canContinue = albumIds.length > 0 || isLimited || hasNoAlbums;

  function saveAlbums() {
    updateSettings({ albumIds }, () => navigation.navigate('ConditionsStep'));
  }

  return (
    <OnboardingStep
      stepNumber={2}
      title={t('albums.title')}
      description={t('albums.description')}
      footer={<Button label={t('common:continue')} disabled={!canContinue} onPress={saveAlbums} />}
    >
      {scanState !== 'failed' && <SelectionSizeCard albumIds={albumIds} />}
      <AlbumsGroup
        selectedIds={albumIds}
        onChange={setChosenAlbumIds}
        accessAction={accessAction}
      />
    </OnboardingStep>
  );
}
