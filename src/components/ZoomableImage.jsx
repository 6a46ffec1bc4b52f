import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { Image } from 'expo-image';

const MAX_ZOOM = 5;

const isZoomGesture = (event, gesture, { zoomLevel }) => zoomLevel > 1 || gesture.numberActiveTouches > 1;

/** Zooms by pinch and double tap. At its normal size it leaves swipes to the list around it. */
export function ZoomableImage({ uri, label, onZoomChange, onError }) {
  return (
    <ReactNativeZoomableView
      minZoom={1}
      maxZoom={MAX_ZOOM}
      zoomStep={2}
      disablePanOnInitialZoom
      visualTouchFeedbackEnabled={false}
      onShouldBlockNativeResponder={isZoomGesture}
      onTransform={({ zoomLevel }) => onZoomChange?.(zoomLevel > 1)}
    >
      <Image
        source={{ uri }}
        accessibilityLabel={label}
        onError={onError}
        accessible
        contentFit="contain"
        cachePolicy="none"
        allowDownscaling={false}
        style={{ width: '100%', height: '100%' }}
      />
    </ReactNativeZoomableView>
  );
}
