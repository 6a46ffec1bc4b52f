import { View } from 'react-native';
import { Thumbnail } from '../../components/Photo';
import { Icon, Touchable } from '../../components/ui';
import { useTenantStores } from '../../context/AppContext';
import { useStyles } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';

/** A photo in a draft, with a button that removes it. */
export function DraftPhoto({ draftKey, attachment, removeLabel }) {
  const styles = useStyles(createStyles);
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

const createStyles = (colors) => ({
  removeButton: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: SPACING.xs },
  removeIcon: { padding: 3, borderRadius: RADII.pill, backgroundColor: colors.night },
});
