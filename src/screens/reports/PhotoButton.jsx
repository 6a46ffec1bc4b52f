import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Thumbnail } from '../../components/Thumbnail';
import { Badge, Touchable } from '../../components/ui';
import { SPACING } from '../../theme/tokens';

/** Opens `photos` in the viewer at `index`. `hiddenCount` of them have no thumbnail, and download only there. */
export function PhotoButton({ photos, index, hiddenCount, label, width, height }) {
  const navigation = useNavigation();
  return (
    <Touchable label={label} onPress={() => navigation.navigate('PhotoViewer', { photos, index })}>
      <Thumbnail photo={photos[index]} width={width} height={height}>
        {hiddenCount > 0 && <Badge label={`+${hiddenCount}`} style={styles.count} />}
      </Thumbnail>
    </Touchable>
  );
}

const styles = StyleSheet.create({ count: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs } });
