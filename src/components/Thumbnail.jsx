import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useColors, useTransitionMs } from '../context/AppearanceContext';
import { usePhotoUri } from '../hooks/usePhotoUri';
import { RADII, SIZES } from '../theme/tokens';
import { Icon } from './ui';

export function Thumbnail({ photo, width = SIZES.thumbnail, height = width, children }) {
  const backgroundColor = useColors().muted;
  const transition = useTransitionMs();
  const { value: uri, error } = usePhotoUri(photo);
  return (
    <View style={[styles.thumbnail, { width, height, backgroundColor }]}>
      <Icon name={error ? 'cloud-offline-outline' : 'image-outline'} color="textSecondary" size={22} />
      {uri ? (
        <Image
          source={{ uri }}
          alt=""
          cachePolicy="memory"
          transition={transition}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.tile,
  },
});
