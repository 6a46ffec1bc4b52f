import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/AppearanceContext';
import { RADII, SPACING } from '../../theme/tokens';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 9;

export function Badge({ label, tone = 'neutral', style }) {
  return (
    <View style={[styles.badge, { backgroundColor: useColors().tones[tone].fill }, style]}>
      <Text variant="caption" tone={tone} isBold isCentered>
        {label}
      </Text>
    </View>
  );
}

/** The control that holds the badge states the count in its own label. */
export function CountBadge({ count, style }) {
  const backgroundColor = useColors().accent;
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.count, { backgroundColor }, style]}>
      <Text variant="tab" color="onAccent" isBold>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADII.large },
  count: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
