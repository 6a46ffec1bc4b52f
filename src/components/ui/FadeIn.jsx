import Animated from 'react-native-reanimated';
import { useTransitionMs } from '../../context/AppearanceContext';

/** Fades its content in when it mounts, growing it from `fromScale`. */
export function FadeIn({ fromScale = 1, style, ...props }) {
  const animationName = {
    from: { opacity: 0, transform: [{ scale: fromScale }] },
    '70%': { transform: [{ scale: 1 + (1 - fromScale) / 6 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  };
  return (
    <Animated.View style={[style, { animationName, animationDuration: useTransitionMs() }]} {...props} />
  );
}
