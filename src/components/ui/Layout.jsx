import { View } from 'react-native';
import { SPACING } from '../../theme/tokens';

/** `gap` names a spacing token. */
export function Column({ gap = 'md', isFlexible, style, ...props }) {
  return <View style={[{ gap: SPACING[gap] }, isFlexible && { flex: 1 }, style]} {...props} />;
}

export function Row({ gap = 'md', isSpread, isWrapping, style, ...props }) {
  return (
    <View
      style={[
        { flexDirection: 'row', alignItems: 'center', columnGap: SPACING[gap], rowGap: SPACING.sm },
        isSpread && { justifyContent: 'space-between' },
        isWrapping && { flexWrap: 'wrap' },
        style,
      ]}
      {...props}
    />
  );
}
