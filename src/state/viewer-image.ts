import { useState } from 'react';

import { type ContentState, useViewerContent } from './viewer-content';
import type { MediaSource } from '../interfaces/media-views';
import { ContentError } from '../services/files/content-error';
import type { ViewerItem } from '../services/viewer/viewer-item';

interface FullImage {
  state: ContentState<MediaSource>;
  reportDecodeError: () => void;
}

/** Loads the original. If the phone cannot decode it, the server makes a JPEG or names the cause. */
export function useFullImage(item: ViewerItem, isEnabled: boolean): FullImage {
  const [decodeErrorCount, setDecodeErrorCount] = useState(0);
  const hasPreview = item.source === 'cloud' && item.file.mimeType !== 'image/jpeg';
  const state = useViewerContent(
    async (loader, options) => {
      if (decodeErrorCount === 0) return { uri: await loader.loadLocalUri(item, options) };
      if (decodeErrorCount > 1 || !hasPreview) throw new ContentError('undecodable_image');
      return { uri: await loader.loadPreviewUri(item, options) };
    },
    isEnabled ? decodeErrorCount : null,
  );
  return { state, reportDecodeError: () => setDecodeErrorCount(decodeErrorCount + 1) };
}
