import { type ReactNode, useEffect, useImperativeHandle, useMemo, useRef } from 'react';

import type { WebViewProps } from '../../src/interfaces/media-views';

/** It precedes the page's security policy, as the script that a native web view injects does. */
const BRIDGE_SCRIPT =
  "<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') }</script>";

export function IframeWebView({ html, onMessage, ref }: WebViewProps): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const srcDoc = useMemo(() => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*'),
    }),
    [],
  );
  useEffect(() => {
    function handleMessage(event: MessageEvent<string>) {
      if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title="Document"
      sandbox="allow-scripts"
      srcDoc={srcDoc}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
