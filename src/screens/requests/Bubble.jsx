import { View } from 'react-native';
import { Text } from '../../components/ui';
import { useStyles } from '../../context/AppearanceContext';
import { RADII, SPACING } from '../../theme/tokens';

export function Bubble({ isOwn, body, photo, caption, children }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        {photo}
        {body ? (
          <Text selectable color={isOwn ? 'onBrand' : 'text'}>
            {body}
          </Text>
        ) : null}
      </View>
      <Text variant="secondary">{caption}</Text>
      {children}
    </View>
  );
}

const buildStyles = (colors) => ({
  message: { alignItems: 'flex-start', gap: SPACING.xs, paddingBottom: SPACING.md },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '84%',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.large,
  },
  ownBubble: { borderBottomRightRadius: SPACING.xs, backgroundColor: colors.brand },
  otherBubble: {
    borderBottomLeftRadius: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
