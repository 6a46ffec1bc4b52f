import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useColors } from '../../context/AppearanceContext';
import { RADII, SIZES } from '../../theme/tokens';

/** Icons are decorative: the control or text beside one carries its meaning. */
export function Icon({ name, size = 20, color = 'text', tone }) {
  const colors = useColors();
  return (
    <Ionicons aria-hidden name={name} size={size} color={tone ? colors.tones[tone].text : colors[color]} />
  );
}

export function IconTile({ name, tone = 'accent', size = SIZES.iconTile }) {
  const backgroundColor = useColors().tones[tone].fill;
  const style = {
    width: size,
    height: size,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  };
  return (
    <View style={[style, { backgroundColor }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}
