import { useServices } from '../../context/AppContext';
import { useColors } from '../../context/AppearanceContext';

// A URL outside the whitelist is handed to the system browser, so every origin is listed and then refused here.
const ALL_ORIGINS = ['*'];
const isInitialLoad = ({ url }) => url === 'about:blank';

/**
 * Shows `html` and cannot navigate. Each page's Content-Security-Policy keeps it off the network.
 * After `onProcessEnd` the view is blank, and Android cannot reuse it, so the caller must remount it.
 */
export function IsolatedWebView({ html, onProcessEnd, ...props }) {
  const { WebView } = useServices();
  return (
    <WebView
      source={{ html }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isInitialLoad}
      onContentProcessDidTerminate={onProcessEnd}
      onRenderProcessGone={onProcessEnd}
      javaScriptEnabled={false}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      style={{ flex: 1, backgroundColor: useColors().page }}
      {...props}
    />
  );
}
