import { type ReactNode, useState } from 'react';

import { FileViewer } from './FileViewer';
import type { ViewerProps } from './viewer-props';
import { getItemFormat } from '../../services/viewer/item-format';
import { getContentKey, type ViewerItem } from '../../services/viewer/viewer-item';
import { ArchiveViewer } from '../archives/ArchiveViewer';

/** Shows any item full screen. It opens no route, so it works inside every navigator. */
export function Viewer<Item extends ViewerItem>(props: ViewerProps<Item>): ReactNode {
  const [attemptCount, setAttemptCount] = useState(0);
  const { item } = props;
  const reloadItem = () => setAttemptCount(attemptCount + 1);

  if (getItemFormat(item) !== 'zip' || item.sizeBytes === 0) {
    return <FileViewer key={attemptCount} {...props} onReload={reloadItem} />;
  }
  return (
    <ArchiveViewer
      key={`${getContentKey(item)}/${attemptCount}`}
      {...props}
      onReload={reloadItem}
      renderViewer={(entryProps) => <Viewer {...entryProps} />}
    />
  );
}
