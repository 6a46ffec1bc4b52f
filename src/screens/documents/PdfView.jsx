import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row, Text } from '../../components/ui';
import { useStyles } from '../../context/AppearanceContext';
import { SPACING } from '../../theme/tokens';
import { IsolatedWebView } from './IsolatedWebView';

const ZOOM_LEVELS = [1, 1.5, 2, 3];
// A multiple of 4, so that each chunk is valid base64 by itself.
const CHUNK_LENGTH = 512 * 1024;

/** Drives the bundled pdf.js page. `onError` receives `password` or `damaged`. */
export function PdfView({ viewerPage, base64, title, onError }) {
  const styles = useStyles(buildStyles);
  const webViewRef = useRef(null);
  const [position, setPosition] = useState(null);
  const [zoomIndex, setZoomIndex] = useState(0);
  const postMessage = (message) => webViewRef.current.postMessage(JSON.stringify(message));

  function handleMessage({ nativeEvent }) {
    const message = JSON.parse(nativeEvent.data);
    if (message.type === 'position') setPosition(message);
    if (message.type === 'error') onError(message.reason);
    if (message.type !== 'ready') return;
    for (let offset = 0; offset < base64.length; offset += CHUNK_LENGTH) {
      postMessage({ type: 'chunk', base64: base64.slice(offset, offset + CHUNK_LENGTH) });
    }
    postMessage({ type: 'open' });
  }

  function selectZoom(index) {
    setZoomIndex(index);
    postMessage({ type: 'zoom', zoom: ZOOM_LEVELS[index] });
  }

  return (
    <View style={styles.container}>
      <IsolatedWebView
        ref={webViewRef}
        aria-label={title}
        html={viewerPage}
        javaScriptEnabled
        onMessage={handleMessage}
      />
      <Row isSpread style={[styles.toolbar, { paddingBottom: useSafeAreaInsets().bottom + SPACING.xs }]}>
        <IconButton
          icon="remove"
          label="Zoom out"
          isDisabled={!position || zoomIndex === 0}
          onPress={() => selectZoom(zoomIndex - 1)}
        />
        <Text variant="amount">
          {position ? `Page ${position.pageNumber} of ${position.pageCount}` : 'Opening…'}
        </Text>
        <IconButton
          icon="add"
          label="Zoom in"
          isDisabled={!position || zoomIndex === ZOOM_LEVELS.length - 1}
          onPress={() => selectZoom(zoomIndex + 1)}
        />
      </Row>
    </View>
  );
}

const buildStyles = (colors) => ({
  container: { flex: 1 },
  toolbar: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
