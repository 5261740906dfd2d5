import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRestoreAction } from './use-restore-action';
import { formatBytes } from '../../lib/format-bytes';
import type { MainScreenProps } from '../../navigation/routes';
import { useBackLink } from '../../navigation/use-back-link';
import { createVersionItem } from '../../services/versions/version-item';
import { useAccount, useServices } from '../../state/services-context';
import { useSendAction } from '../viewer/use-send-action';
import { Viewer } from '../viewer/Viewer';

export function VersionViewerScreen({ route }: MainScreenProps<'VersionViewer'>): ReactNode {
  const { t } = useTranslation('versions');
  const { fileName, fileVersion } = route.params;
  const { api } = useAccount();
  const { fileSystem } = useServices().adapters;
  const [item, setItem] = useState(() =>
    createVersionItem({ api, fileSystem }, fileName, fileVersion),
  );
  const backLink = useBackLink();
  const restoreAction = useRestoreAction(fileVersion, backLink.onPress);
  const { action: sendAction } = useSendAction(item);

  return (
    <Viewer
      item={item}
      items={[item]}
      subtitle={t('viewerSubtitle', {
        version: fileVersion.version,
        size: formatBytes(item.sizeBytes),
      })}
      onItemChange={setItem}
      onClose={backLink.onPress}
      parentName={backLink.label}
      actions={[restoreAction, sendAction]}
      onOpenElsewhere={sendAction.onPress}
    />
  );
}
