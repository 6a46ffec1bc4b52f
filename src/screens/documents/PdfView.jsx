import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../../functions/domain/translation';
import { IconButton, Row, Text } from '../../components/ui';
import { useServices } from '../../context/AppContext';
import { useStyles } from '../../context/AppearanceContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { getViewerTexts } from '../../pdfViewer/viewerTexts';
import { SPACING } from '../../theme/tokens';
import { IsolatedWebView } from './IsolatedWebView';
import { PdfPasswordForm } from './PdfPasswordForm';

const ZOOM_LEVELS = [1, 1.5, 2, 3];
// A multiple of 4, so that each chunk is valid base64 by itself.
const CHUNK_LENGTH = 512 * 1024;

const postMessage = (webView, message) => webView.postMessage(JSON.stringify(message));

function sendDocument(webView, base64, pageNumber) {
  for (let offset = 0; offset < base64.length; offset += CHUNK_LENGTH) {
    postMessage(webView, { type: 'chunk', base64: base64.slice(offset, offset + CHUNK_LENGTH) });
  }
  postMessage(webView, { type: 'open', pageNumber, texts: getViewerTexts() });
}

/**
 * Drives the bundled pdf.js page, which starts while `base64` is still undefined and downloading.
 * `onError` receives `damaged` or `unsupported`. `initialPageNumber` is read once, at mount.
 */
export function PdfView({ base64, title, initialPageNumber, onPageChange, onError, onProcessEnd }) {
  const viewerPage = useAsyncValue('viewer-page', useServices().loadPdfViewerPage);
  const styles = useStyles(buildStyles);
  const webViewRef = useRef(null);
  const [openingPageNumber] = useState(initialPageNumber);
  const [position, setPosition] = useState(null);
  const [passwordRequest, setPasswordRequest] = useState(null);
  const [zoomIndex, setZoomIndex] = useState(0);
  // A WebView that reloads reports `ready` again, and needs the document again.
  const [readyCount, setReadyCount] = useState(0);

  useEffect(() => {
    if (readyCount > 0 && base64) sendDocument(webViewRef.current, base64, openingPageNumber);
  }, [readyCount, base64, openingPageNumber]);

  useEffect(() => {
    if (viewerPage.error) onError('unsupported');
  }, [viewerPage.error, onError]);

  function handleMessage({ nativeEvent }) {
    const message = JSON.parse(nativeEvent.data);
    if (message.type === 'position') {
      setPosition(message);
      setPasswordRequest(null);
      onPageChange(message.pageNumber);
    }
    if (message.type === 'password-required') setPasswordRequest(message);
    if (message.type === 'error') onError(message.reason);
    if (message.type === 'ready') setReadyCount((count) => count + 1);
  }

  function submitPassword(password) {
    setPasswordRequest({ isPending: true });
    postMessage(webViewRef.current, { type: 'password', password });
  }

  function selectZoom(index) {
    setZoomIndex(index);
    postMessage(webViewRef.current, { type: 'zoom', zoom: ZOOM_LEVELS[index] });
  }

  return (
    <View style={styles.container}>
      <View aria-hidden={!base64 || Boolean(passwordRequest)} style={styles.container}>
        <View style={styles.container}>
          {viewerPage.value && (
            <IsolatedWebView
              ref={webViewRef}
              aria-label={title}
              html={viewerPage.value}
              javaScriptEnabled
              onMessage={handleMessage}
              onProcessEnd={onProcessEnd}
            />
          )}
        </View>
        <Row isSpread style={[styles.toolbar, { paddingBottom: useSafeAreaInsets().bottom + SPACING.xs }]}>
          <IconButton
            icon="remove"
            label={t('Zoom out')}
            isDisabled={!position || zoomIndex === 0}
            onPress={() => selectZoom(zoomIndex - 1)}
          />
          <Text variant="amount">
            {position
              ? t('Page {{pageNumber}} of {{pageCount}}', {
                  pageNumber: position.pageNumber,
                  pageCount: position.pageCount,
                })
              : t('Opening…')}
          </Text>
          <IconButton
            icon="add"
            label={t('Zoom in')}
            isDisabled={!position || zoomIndex === ZOOM_LEVELS.length - 1}
            onPress={() => selectZoom(zoomIndex + 1)}
          />
        </Row>
      </View>
      {passwordRequest && (
        <PdfPasswordForm
          isIncorrect={passwordRequest.isIncorrect}
          isPending={passwordRequest.isPending}
          onSubmit={submitPassword}
        />
      )}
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
