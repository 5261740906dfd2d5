import { fromByteArray } from 'base64-js';
import { type RefObject, useCallback, useEffect, useState } from 'react';

import { useDocumentCssVariables } from './use-document-css-variables';
import { useViewer } from './viewer-context';
import type { WebViewHandle } from '../../interfaces/media-views';
import { ContentError } from '../../services/files/content-error';
import type { ByteReader } from '../../services/viewer/byte-reader';
import type {
  DocumentDescriptor,
  HostMessage,
  PageMessage,
} from '../../services/viewer/document-messages';
import { useUnmountSignal } from '../../state/use-unmount-signal';

type DocumentState =
  | { status: 'loading' | 'rendered' }
  | { status: 'password_required'; isRetry: boolean }
  | { status: 'failed'; error: unknown };

interface DocumentHost {
  state: DocumentState;
  pagePosition: { pageNumber: number; pageCount: number } | null;
  handleMessage: (message: string) => void;
  handleCrash: () => void;
  submitPassword: (password: string) => void;
}

/** The app's side of the message exchange with the document page. */
export function useDocumentHost(
  webViewRef: RefObject<WebViewHandle | null>,
  descriptor: DocumentDescriptor,
  reader: ByteReader,
): DocumentHost {
  const { toggleControls } = useViewer();
  const cssVariables = useDocumentCssVariables();
  const getSignal = useUnmountSignal();
  const [state, setState] = useState<DocumentState>({ status: 'loading' });
  const [pagePosition, setPagePosition] = useState<DocumentHost['pagePosition']>(null);

  const postMessage = useCallback(
    (message: HostMessage) => webViewRef.current?.postMessage(JSON.stringify(message)),
    [webViewRef],
  );
  const reportError = (error: unknown) => setState({ status: 'failed', error });

  useEffect(() => {
    postMessage({ type: 'style', cssVariables });
  }, [postMessage, cssVariables]);

  function handleMessage(message: PageMessage) {
    switch (message.type) {
      case 'ready':
        postMessage({ type: 'style', cssVariables });
        return postMessage({ type: 'open', document: descriptor });
      case 'read':
        return void reader.readBytes(message.range, getSignal()).then((bytes) => {
          postMessage({
            type: 'bytes',
            requestId: message.requestId,
            base64: fromByteArray(bytes),
          });
        }, reportError);
      case 'rendered':
        return setState({ status: 'rendered' });
      case 'failed':
        return reportError(new ContentError(message.failure));
      case 'password_required':
        return setState({ status: 'password_required', isRetry: message.isRetry });
      case 'page_changed':
        return setPagePosition(message);
      case 'tapped':
        return toggleControls();
    }
  }

  return {
    state,
    pagePosition,
    handleMessage: (message) => handleMessage(JSON.parse(message)),
    handleCrash: () => reportError(new ContentError('preview_closed')),
    submitPassword: (password) => postMessage({ type: 'password', password }),
  };
}
