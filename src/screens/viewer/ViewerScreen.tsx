import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendAction } from './use-send-action';
import { useViewerSelection } from './use-viewer-selection';
import { Viewer } from './Viewer';
import type { MainScreenProps } from '../../navigation/routes';
import { useBackLink } from '../../navigation/use-back-link';
import { canSaveToPhone } from '../../services/save-to-phone/savable-photo';
import { canEditText } from '../../services/viewer/text-file';
import { useFileActions } from '../files/actions/use-file-actions';
import { useSaveToPhone } from '../save-to-phone/use-save-to-phone';
import { usePresence } from '../sharing/use-presence';
import { ViewerAvatars } from '../sharing/ViewerAvatars';

export function ViewerScreen({ navigation, route }: MainScreenProps<'Viewer'>): ReactNode {
  const { t } = useTranslation('viewer');
  const backLink = useBackLink();
  const { items, item, selectItem, removeItem } = useViewerSelection(route.params);
  const { showMenu, showInfo, overlays } = useFileActions({ onDeleted: removeItem });
  const { startSave, overlay: saveOverlay } = useSaveToPhone();
  const send = useSendAction(item);
  const file = item.source === 'cloud' ? item.file : undefined;
  const viewerEmails = usePresence(file?.id);

  const actions = [send.action];
  if (file && canSaveToPhone(file)) {
    actions.push({
      icon: 'download-outline',
      label: t('save'),
      onPress: () => startSave({ files: [file] }),
    });
  }
  if (file && canEditText(file)) {
    actions.push({
      icon: 'create-outline',
      label: t('edit'),
      onPress: () => navigation.navigate('TextEditor', { file }),
    });
  }

  return (
    <>
      <Viewer
        items={items}
        item={item}
        onItemChange={selectItem}
        onClose={backLink.onPress}
        parentName={backLink.label}
        actions={actions}
        titleAccessory={<ViewerAvatars emails={viewerEmails} />}
        onOpenMenu={file && (() => showMenu([file]))}
        onShowInfo={file && (() => showInfo(file))}
        onOpenElsewhere={send.action.onPress}
      />
      {overlays}
      {saveOverlay}
      {send.dialog}
    </>
  );
}
