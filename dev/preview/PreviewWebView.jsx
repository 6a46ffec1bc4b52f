import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const BRIDGE =
  '<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") };</script>';

/** A sandboxed frame with the part of react-native-webview's interface that the app uses. */
export function PreviewWebView({ ref, source, javaScriptEnabled, onMessage, style, 'aria-label': label }) {
  const frameRef = useRef(null);
  useImperativeHandle(ref, () => ({
    postMessage: (data) => frameRef.current.contentWindow.postMessage(data, '*'),
  }));

  const handleMessage = useEffectEvent(({ source: sender, data }) => {
    if (sender === frameRef.current?.contentWindow) onMessage({ nativeEvent: { data } });
  });
  useEffect(() => {
    const listener = (event) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  const html = javaScriptEnabled ? source.html.replace('<head>', `<head>${BRIDGE}`) : source.html;
  return (
    <View style={style}>
      <iframe
        ref={frameRef}
        title={label}
        srcDoc={html}
        sandbox={javaScriptEnabled ? 'allow-scripts' : ''}
        style={{ flex: 1, border: 0 }}
      />
    </View>
  );
}
