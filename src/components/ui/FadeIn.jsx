import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useTransitionMs } from '../../context/AppearanceContext';

/** Fades its content in when it mounts, growing it from `fromScale`. */
export function FadeIn({ fromScale = 1, style, ...props }) {
  const duration = useTransitionMs();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(
    () => Animated.timing(progress, { toValue: 1, duration, useNativeDriver: true }).start(),
    [progress, duration],
  );
  const scale = progress.interpolate({
    inputRange: [0, 0.7, 1],
    outputRange: [fromScale, 1 + (1 - fromScale) / 6, 1],
  });
  return <Animated.View style={[style, { opacity: progress, transform: [{ scale }] }]} {...props} />;
}
