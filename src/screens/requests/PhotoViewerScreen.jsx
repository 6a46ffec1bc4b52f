import { Portal, PortalHost } from '@gorhom/portal';
import { useId, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { t } from '../../../functions/domain/translation';
import { Button, Column, HeaderButton, Row, ScreenFrame, Text } from '../../components/ui';
import { FittedImage, MAX_ZOOM } from '../../components/ZoomableImage';
import { useColors } from '../../context/AppearanceContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { SPACING } from '../../theme/tokens';
import { getErrorMessage } from '../../utils/errorMessages';
import { isBug } from '../../utils/errors';

const ERROR_STYLE = { position: 'absolute', alignSelf: 'center', alignItems: 'center', padding: SPACING.xxl };

/** The gallery's gesture view covers its pages, so the Retry button renders in the host `errorHostName`. */
function PhotoPage({ photo, label, bounds, isCurrent, errorHostName }) {
  const colors = useColors();
  const { value: uri, error, reload } = usePhotoUri(photo);
  return (
    <View aria-hidden={!isCurrent}>
      {uri && <FittedImage uri={uri} label={label} bounds={bounds} />}
      {!uri && !error && <ActivityIndicator aria-label={t('Loading')} color={colors.onBrand} />}
      {error && isCurrent && (
        <Portal hostName={errorHostName}>
          <Column key={photo.fileUrl} style={ERROR_STYLE}>
            <Text color="onBrand" isCentered>
              {t('This photo didn’t load.')}{' '}
              {isBug(error) ? getErrorMessage(error) : t('Check your connection.')}
            </Text>
            <Button label={t('Retry')} variant="brandOutline" onPress={reload} />
          </Column>
        </Portal>
      )}
    </View>
  );
}

export default function PhotoViewerScreen({ route }) {
  const { photos, index: initialIndex } = route.params;
  const colors = useColors();
  const errorHostName = useId();
  const galleryRef = useRef(null);
  const [bounds, handleLayout] = useLayoutSize();
  const [index, setIndex] = useState(initialIndex);
  const getLabel = (photoIndex) =>
    photos.length > 1
      ? t('Photo {{number}} of {{total}}', { number: photoIndex + 1, total: photos.length })
      : t('Photo');
  const showPhoto = (nextIndex) => galleryRef.current.setIndex(nextIndex);
  const pageButtons = photos.length > 1 && (
    <Row gap="sm">
      <HeaderButton
        icon="arrow-back"
        label={t('Previous photo')}
        isDisabled={index === 0}
        onPress={() => showPhoto(index - 1)}
      />
      <HeaderButton
        icon="arrow-forward"
        label={t('Next photo')}
        isDisabled={index === photos.length - 1}
        onPress={() => showPhoto(index + 1)}
      />
    </Row>
  );

  return (
    <ScreenFrame title={getLabel(index)} action={pageButtons}>
      <View
        onLayout={handleLayout}
        style={{ flex: 1, justifyContent: 'center', backgroundColor: colors.backdrop }}
      >
        <View collapsable={false} style={{ flex: 1, zIndex: 0 }}>
          <Gallery
            ref={galleryRef}
            data={photos}
            keyExtractor={(photo) => photo.fileUrl}
            initialIndex={initialIndex}
            windowSize={3}
            maxScale={MAX_ZOOM}
            tapOnEdgeToItem={false}
            onIndexChange={setIndex}
            renderItem={(photo, photoIndex) => (
              <PhotoPage
                photo={photo}
                label={getLabel(photoIndex)}
                bounds={bounds}
                isCurrent={photoIndex === index}
                errorHostName={errorHostName}
              />
            )}
          />
        </View>
        <PortalHost name={errorHostName} />
      </View>
    </ScreenFrame>
  );
}
