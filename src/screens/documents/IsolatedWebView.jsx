import { useServices } from '../../context/AppContext';
import { useColors } from '../../context/AppearanceContext';

// A URL outside the whitelist is handed to the system browser, so every origin is listed and then refused here.
const ALL_ORIGINS = ['*'];
const isInitialLoad = ({ url }) => url === 'about:blank';

/** Shows `html` and cannot navigate. Each page's Content-Security-Policy keeps it off the network. */
export function IsolatedWebView({ html, ...props }) {
  const { WebView } = useServices();
  return (
    <WebView
      source={{ html }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isInitialLoad}
      javaScriptEnabled={false}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      style={{ flex: 1, backgroundColor: useColors().page }}
      {...props}
    />
  );
}
