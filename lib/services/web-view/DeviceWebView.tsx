import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from './web-view';

// An address outside this list would bypass onShouldStartLoadWithRequest and open unchecked.
const ALL_ORIGINS = ['*'];

export function DeviceWebView({
  source,
  onMessage,
  onOpenUrl,
  onLoad,
  onError,
  style,
  accessibilityLabel,
  ref,
}: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [mountCount, setMountCount] = useState(0);
  const remountWebView = () => setMountCount((count) => count + 1);

  // The library's own postMessage targets `document` on Android and `window` on iOS.
  useImperativeHandle(
    ref,
    () => ({
      postMessage: (data) =>
        webViewRef.current?.injectJavaScript(
          `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })})); true;`,
        ),
    }),
    [],
  );

  function shouldLoadRequest({ url }: { url: string }): boolean {
    const isSourceDocument = url === 'about:blank' || ('uri' in source && url === source.uri);
    if (!isSourceDocument) {
      onOpenUrl?.(url);
    }
    return isSourceDocument;
  }

  return (
    <View style={style}>
      <WebView
        key={mountCount}
        ref={webViewRef}
        source={source}
        aria-label={accessibilityLabel}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={shouldLoadRequest}
        setSupportMultipleWindows={false}
        onMessage={(event) => onMessage?.(event.nativeEvent.data)}
        onLoad={onLoad}
        onError={onError}
        onHttpError={onError}
        // The default is an English error page; the caller shows its own state.
        renderError={() => <View />}
        // The system may kill the content process, which leaves the view blank.
        onRenderProcessGone={remountWebView}
        onContentProcessDidTerminate={remountWebView}
        scrollEnabled={false}
        overScrollMode="never"
        setBuiltInZoomControls={false}
        showsVerticalScrollIndicator={false}
        allowsLinkPreview={false}
        // Pages apply the font scale themselves, so that both platforms agree.
        textZoom={100}
        style={styles.webView}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // An opacity below 1 avoids a crash during screen transitions on some Android devices.
  webView: { minHeight: 1, opacity: 0.99, backgroundColor: 'transparent' },
});
