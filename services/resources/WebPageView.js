// A web view without file access. `source` is `{ uri }` or `{ html }`.
import { useEffect, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
import { WebView } from 'react-native-webview';

// The library hands a URL outside this list to the system, whatever its scheme. Listing every
// origin makes `shouldLoadUrl` the only judge.
const ALL_ORIGINS = ['*'];

export function WebPageView({ source, shouldLoadUrl, onLoad, onError }) {
  const webViewRef = useRef(null);
  const [canGoBack, setCanGoBack] = useState(false);

  // Android's back button steps through the page's history before it closes the screen.
  useEffect(() => {
    if (!canGoBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      webViewRef.current.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack]);

  return (
    <WebView
      ref={webViewRef}
      source={source}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => shouldLoadUrl(url)}
      // On Android a link that opens a new window would skip `shouldLoadUrl`.
      setSupportMultipleWindows={false}
      allowFileAccess={false}
      allowFileAccessFromFileURLs={false}
      allowUniversalAccessFromFileURLs={false}
      mixedContentMode="never"
      allowsBackForwardNavigationGestures
      onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
      onLoad={onLoad}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
