import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** Fades in while moving from `fromY` to its position. Reanimated skips this under reduced motion. */
export function SlideIn({ fromY, style, ...props }: ViewProps & { fromY: number }): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * fromY }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: 200, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return <Animated.View {...props} style={[style, animatedStyle]} />;
}
