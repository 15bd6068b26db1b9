import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import type { WebViewProps } from '@/lib/services/web-view/web-view';

const BRIDGE_SCRIPT = `<script>
window.ReactNativeWebView = { postMessage: (data) => parent.postMessage({ data }, '*') };
addEventListener('click', (event) => {
  const anchor = event.target.closest('a[href]');
  if (!anchor || event.defaultPrevented) return;
  event.preventDefault();
  parent.postMessage({ url: anchor.href }, '*');
});
</script>`;

/** A script cannot be added to a frame of another origin, so the page is fetched and inlined. */
async function fetchDocument(uri: string, signal: AbortSignal): Promise<string> {
  const response = await fetch(uri, { signal });
  if (!response.ok) {
    throw new Error(`GET ${uri} answered ${response.status}`);
  }
  return `<base href="${new URL(uri).href}">${await response.text()}`;
}

export function BrowserWebView({
  source,
  onMessage,
  onOpenUrl,
  onLoad,
  onError,
  style,
  accessibilityLabel,
  ref,
}: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [fetchedHtml, setFetchedHtml] = useState<string>();
  const uri = 'uri' in source ? source.uri : undefined;
  const html = 'html' in source ? source.html : fetchedHtml;

  useImperativeHandle(
    ref,
    () => ({ postMessage: (data) => frameRef.current?.contentWindow?.postMessage(data, '*') }),
    [],
  );

  const reportError = useEffectEvent(() => onError?.());
  useEffect(() => {
    if (!uri) {
      return;
    }
    const controller = new AbortController();
    fetchDocument(uri, controller.signal).then(
      setFetchedHtml,
      () => controller.signal.aborted || reportError(),
    );
    return () => controller.abort();
  }, [uri]);

  const handleMessage = useEffectEvent((event: MessageEvent) => {
    if (event.source !== frameRef.current?.contentWindow) {
      return;
    }
    if ('url' in event.data) {
      onOpenUrl?.(event.data.url);
    } else {
      onMessage?.(event.data.data);
    }
  });
  useEffect(() => {
    const listener = (event: MessageEvent) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <View style={style}>
      {html !== undefined && (
        <iframe
          ref={frameRef}
          title={accessibilityLabel}
          srcDoc={BRIDGE_SCRIPT + html}
          onLoad={onLoad}
          style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
        />
      )}
    </View>
  );
}
