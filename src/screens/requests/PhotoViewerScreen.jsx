import { useRef, useState } from 'react';
import { ActivityIndicator, FlatList, useWindowDimensions, View } from 'react-native';
import { Button, Column, HeaderButton, Row, ScreenFrame, Text } from '../../components/ui';
import { ZoomableImage } from '../../components/ZoomableImage';
import { useColors } from '../../context/AppearanceContext';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { SPACING } from '../../theme/tokens';
import { getErrorMessage } from '../../utils/errorMessages';
import { isBug } from '../../utils/errors';

function PhotoPage({ photo, label, size, onZoomChange }) {
  const colors = useColors();
  const { value: uri, error, reload } = usePhotoUri(photo);
  return (
    <View style={[size, { justifyContent: 'center' }]}>
      {uri && <ZoomableImage uri={uri} label={label} onZoomChange={onZoomChange} />}
      {!uri && !error && <ActivityIndicator aria-label="Loading" color={colors.onBrand} />}
      {error && (
        <Column style={{ alignItems: 'center', padding: SPACING.xxl }}>
          <Text color="onBrand" isCentered>
            This photo didn’t load. {isBug(error) ? getErrorMessage(error) : 'Check your connection.'}
          </Text>
          <Button label="Retry" variant="brandOutline" onPress={reload} />
        </Column>
      )}
    </View>
  );
}

export default function PhotoViewerScreen({ route }) {
  const { photos, index: initialIndex } = route.params;
  const { width } = useWindowDimensions();
  const listRef = useRef(null);
  const [height, setHeight] = useState(0);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const getLabel = (photoIndex) =>
    photos.length > 1 ? `Photo ${photoIndex + 1} of ${photos.length}` : 'Photo';
  const showPhoto = (nextIndex) => listRef.current.scrollToIndex({ index: nextIndex });
  const pageButtons = photos.length > 1 && (
    <Row gap="sm">
      <HeaderButton
        icon="arrow-back"
        label="Previous photo"
        isDisabled={index === 0}
        onPress={() => showPhoto(index - 1)}
      />
      <HeaderButton
        icon="arrow-forward"
        label="Next photo"
        isDisabled={index === photos.length - 1}
        onPress={() => showPhoto(index + 1)}
      />
    </Row>
  );

  return (
    <ScreenFrame title={getLabel(index)} action={pageButtons}>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEnabled={!isZoomed}
        data={photos}
        keyExtractor={(photo) => photo.fileUrl}
        initialScrollIndex={initialIndex}
        getItemLayout={(data, photoIndex) => ({
          length: width,
          offset: width * photoIndex,
          index: photoIndex,
        })}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index: photoIndex }) => (
          <PhotoPage
            photo={item}
            label={getLabel(photoIndex)}
            size={{ width, height }}
            onZoomChange={setIsZoomed}
          />
        )}
        style={{ backgroundColor: useColors().backdrop }}
      />
    </ScreenFrame>
  );
}
