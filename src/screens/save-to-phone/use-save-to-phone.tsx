import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveDialog } from './SaveDialog';
import { Dialog } from '../../components/Dialog';
import { canReadLibrary } from '../../services/media-permission';
import type { SaveRequest } from '../../services/save-to-phone/save-queue';
import { useMediaPermission } from '../../state/library';
import { useAccount } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';
import { useOverlayTarget } from '../common/use-overlay-target';
import { usePhotoAccessAction } from '../common/use-photo-access-action';

interface SaveToPhone {
  /** Asks for photo access if it is missing. */
  startSave: (request: SaveRequest) => void;
  showProgress: () => void;
  isProgressVisible: boolean;
  /** Render it once, at screen level. */
  overlay: ReactNode;
}

export function useSaveToPhone(): SaveToPhone {
  const { t } = useTranslation('saveToPhone');
  const { saveQueue } = useAccount();
  const hasAccess = canReadLibrary(useMediaPermission());
  const showError = useErrorToast();
  const [isProgressVisible, setIsProgressVisible] = useState(false);
  const accessDialog = useOverlayTarget<SaveRequest>();
  const showProgress = () => setIsProgressVisible(true);

  function enqueueRequest(request: SaveRequest) {
    saveQueue.enqueue(request).then(showProgress, showError);
  }

  function enqueueWaitingRequest() {
    accessDialog.close();
    if (accessDialog.target) enqueueRequest(accessDialog.target);
  }

  const accessAction = usePhotoAccessAction((permission) => {
    if (canReadLibrary(permission)) enqueueWaitingRequest();
  });

  return {
    startSave: hasAccess ? enqueueRequest : accessDialog.open,
    showProgress,
    isProgressVisible,
    overlay: (
      <>
        <Dialog
          isVisible={accessDialog.isVisible}
          onClose={accessDialog.close}
          title={t('access.title')}
          message={t('access.message')}
          // Access can be granted in Settings while this dialog stays open.
          confirm={
            hasAccess ? { label: t('action'), onPress: enqueueWaitingRequest } : accessAction
          }
        />
        <SaveDialog isVisible={isProgressVisible} onClose={() => setIsProgressVisible(false)} />
      </>
    ),
  };
}
