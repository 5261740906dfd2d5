import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadingControls } from './FadingControls';
import { PageFailure } from './PageFailure';
import { PageProgress } from './PageProgress';
import { PdfPasswordPrompt } from './PdfPasswordPrompt';
import { useDocumentHost } from './use-document-host';
import { useViewer } from './viewer-context';
import pages from './webview-pages.generated.json';
import { Badge } from '../../components/Badge';
import type { WebViewHandle } from '../../interfaces/media-views';
import { formatBytes } from '../../lib/format-bytes';
import type { ByteReader } from '../../services/viewer/byte-reader';
import {
  type DocumentDescriptor,
  MAX_TEXT_PREVIEW_BYTES,
} from '../../services/viewer/document-messages';
import { useServices } from '../../state/services-context';

interface DocumentViewProps {
  descriptor: DocumentDescriptor;
  reader: ByteReader;
}

export function DocumentView({ descriptor, reader }: DocumentViewProps): ReactNode {
  const { t } = useTranslation('viewer');
  const { WebView } = useServices().adapters.mediaViews;
  const { bottomInset } = useViewer();
  const { top } = useSafeAreaInsets();
  const webViewRef = useRef<WebViewHandle>(null);
  const { state, pagePosition, handleMessage, handleCrash, submitPassword } = useDocumentHost(
    webViewRef,
    descriptor,
    reader,
  );

  if (state.status === 'failed') return <PageFailure error={state.error} />;

  const { format, sizeBytes } = descriptor;
  const isTruncated = format !== 'pdf' && format !== 'docx' && sizeBytes > MAX_TEXT_PREVIEW_BYTES;
  return (
    <>
      <View style={[StyleSheet.absoluteFill, { top }]}>
        <WebView
          ref={webViewRef}
          html={format === 'pdf' ? pages.pdf : pages.document}
          onMessage={handleMessage}
          onCrash={handleCrash}
        />
      </View>
      {state.status === 'loading' && <PageProgress />}
      <PdfPasswordPrompt
        isLocked={state.status === 'password_required'}
        isRetry={state.status === 'password_required' && state.isRetry}
        onSubmit={submitPassword}
      />
      <FadingControls style={[styles.badges, { bottom: bottomInset }]}>
        {pagePosition && <Badge tone="media" label={t('document.pageOfCount', pagePosition)} />}
        {isTruncated && (
          <Badge
            tone="media"
            label={t('document.truncated', { size: formatBytes(MAX_TEXT_PREVIEW_BYTES) })}
          />
        )}
      </FadingControls>
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', justifyContent: 'center' },
});
