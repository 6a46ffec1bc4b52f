import { Pressable } from 'react-native';
import { SIZES } from '../../theme/tokens';

const MIN_SIZE = { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget };

/** The base of every control: a role, a 44-point target and press feedback. `onPress` gets no arguments. */
export function Touchable({ label, role = 'button', isDisabled, isBusy, onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      disabled={Boolean(isDisabled || isBusy)}
      onPress={() => onPress()}
      style={({ pressed }) => [
        MIN_SIZE,
        style,
        pressed && { opacity: 0.65 },
        isDisabled && { opacity: 0.45 },
      ]}
      {...props}
    />
  );
}
