import { Image } from 'expo-image';
import { useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { useLayoutSize } from '../hooks/useLayoutSize';

export const MAX_ZOOM = 5;

// expo-image decodes to its view's size. 4096 × 4096 pixels are 67 MB, under Android's 100 MB bitmap limit.
const DECODE_SIZE_PX = 4096;

/** Fits an image in `bounds`. It is laid out at DECODE_SIZE_PX and scaled down, so it stays sharp when zoomed. */
export function FittedImage({ uri, label, bounds, onError }) {
  const [aspectRatio, setAspectRatio] = useState(1);
  const size = fitContainer(aspectRatio, bounds);
  const decodeSize = DECODE_SIZE_PX / PixelRatio.get();
  const scale = Math.max(size.width, size.height) / decodeSize;
  return (
    <View style={[styles.frame, size]}>
      <Image
        source={{ uri }}
        accessibilityLabel={label}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={onError}
        accessible
        contentFit="contain"
        cachePolicy="none"
        style={{ width: decodeSize, height: decodeSize, transform: [{ scale }] }}
      />
    </View>
  );
}

/** One image that fills its parent, and zooms by pinch and double tap. */
export function ZoomableImage(imageProps) {
  const [bounds, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={styles.container}>
      <ResumableZoom maxScale={MAX_ZOOM} extendGestures>
        <FittedImage {...imageProps} bounds={bounds} />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
