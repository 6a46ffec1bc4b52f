import { View } from 'react-native';
import { Text } from '../../components/ui';
import { useStyles } from '../../context/AppearanceContext';
import { RADII } from '../../theme/tokens';

export function Avatar({ fullName }) {
  const words = fullName.split(/\s+/);
  const initials = [words[0], words.length > 1 ? words.at(-1) : '']
    .map((word) => [...word][0] ?? '')
    .join('');
  return (
    <View style={useStyles(buildStyles).avatar}>
      <Text variant="heading" tone="accent">
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}

const buildStyles = (colors) => ({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.accent,
    backgroundColor: colors.tones.accent.fill,
  },
});
