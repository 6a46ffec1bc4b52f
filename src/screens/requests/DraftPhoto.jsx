import { View } from 'react-native';
import { Thumbnail } from '../../components/Thumbnail';
import { Icon, Touchable } from '../../components/ui';
import { useTenantStores } from '../../context/AppContext';
import { useStyles } from '../../context/AppearanceContext';
import { RADII, SPACING } from '../../theme/tokens';

/** A photo in a draft, with a button that removes it. */
export function DraftPhoto({ draftKey, attachment, removeLabel }) {
  const styles = useStyles(buildStyles);
  const { drafts } = useTenantStores();
  return (
    <Thumbnail photo={attachment}>
      <Touchable
        label={removeLabel}
        onPress={() => drafts.removeAttachment(draftKey, attachment)}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color="onBrand" />
        </View>
      </Touchable>
    </Thumbnail>
  );
}

const buildStyles = (colors) => ({
  removeButton: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: SPACING.xs },
  removeIcon: { padding: 3, borderRadius: RADII.pill, backgroundColor: colors.backdrop },
});
