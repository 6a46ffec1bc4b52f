import { View } from 'react-native';
import { useColors } from '../../context/AppearanceContext';
import { RADII } from '../../theme/tokens';

export function ProgressBar({ label, fraction, style }) {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  const bar = { height: 6, borderRadius: RADII.pill };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: colors.border }, style]}
    >
      <View style={[bar, { width: `${Math.max(percent, 6)}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}
