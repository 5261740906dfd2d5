import { type ReactNode, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../interfaces/media-views';

const PAGE_URL = 'about:blank';

export function SandboxedWebView({ html, onMessage, onCrash, ref }: WebViewProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html, baseUrl: PAGE_URL }), [html]);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={source}
      // A URL outside this list would be opened in the browser instead of being refused below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      domStorageEnabled={false}
      // The page scrolls, zooms and scales its text by itself.
      bounces={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
