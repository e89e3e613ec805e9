import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useImperativeHandle, useReducer, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { getAssetFile } from '../getAssetFile';
import type { PageViewProps } from './PageView';

export function DevicePageView({ assetId, ref, onMessage }: PageViewProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  // Android cannot reuse a WebView whose process has ended, so a new one replaces it.
  const [webViewKey, replaceWebView] = useReducer((key: number) => key + 1, 0);
  const { data: source } = useQuery({
    queryKey: ['pageSource', assetId],
    // A page that is passed as text needs no file access, and loads alike in debug and release builds.
    queryFn: async () => ({ html: await (await getAssetFile(assetId)).text() }),
    throwOnError: true,
  });

  useImperativeHandle(ref, () => ({
    // The WebView's own postMessage dispatches on `document` on Android and on `window` on iOS.
    postMessage: (data) =>
      webViewRef.current?.injectJavaScript(`postMessage(${JSON.stringify(data)}, '*'); true;`),
  }));

  if (!source) return null;
  return (
    <WebView
      key={webViewKey}
      ref={webViewRef}
      source={source}
      originWhitelist={['*']}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={replaceWebView}
      onRenderProcessGone={replaceWebView}
      scrollEnabled={false}
      automaticallyAdjustContentInsets={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
