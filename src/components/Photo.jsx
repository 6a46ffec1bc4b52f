import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useTenantStores } from '../context/AppContext';
import { useColors, useTransitionMs } from '../context/ThemeContext';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { useIsOffline } from '../hooks/useQuery';
import { RADII, SIZES } from '../theme/tokens';
import { Icon } from './ui';

/** `photo` is an attachment on the phone (`fileName`) or a stored file (`fileUrl`). It loads again on reconnection. */
export function usePhotoUri(photo) {
  const { userFiles } = useTenantStores();
  const isOffline = useIsOffline();
  return useAsyncValue(`${photo.fileName ?? photo.fileUrl}:${isOffline}`, () =>
    photo.fileName ? userFiles.getAttachmentUri(photo) : userFiles.getLocalUri(photo.fileUrl),
  );
}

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
