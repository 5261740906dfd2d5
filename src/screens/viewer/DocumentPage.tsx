import type { ReactNode } from 'react';

import { DocumentView } from './DocumentView';
import { PageFailure } from './PageFailure';
import { PageProgress } from './PageProgress';
import { getExtension } from '../../services/files/file-format';
import type { DocumentDescriptor } from '../../services/viewer/document-messages';
import type { ViewerItem } from '../../services/viewer/viewer-item';
import { useViewerContent } from '../../state/viewer-content';

interface DocumentPageProps {
  item: ViewerItem;
  /** An `office` document is shown as the PDF that the server makes of it. */
  format: DocumentDescriptor['format'] | 'office';
}

export function DocumentPage({ item, format }: DocumentPageProps): ReactNode {
  const isOffice = format === 'office';
  const state = useViewerContent((loader, options) =>
    isOffice ? loader.openPreviewReader(item, options) : loader.openReader(item, options),
  );

  if (state.status === 'failed') return <PageFailure error={state.error} />;
  if (state.status === 'loading') {
    return <PageProgress progress={state.loadedBytes / item.sizeBytes} />;
  }
  const reader = state.content;
  return (
    <DocumentView
      reader={reader}
      descriptor={{
        format: isOffice ? 'pdf' : format,
        extension: getExtension(item.name),
        sizeBytes: reader.sizeBytes,
      }}
    />
  );
}
