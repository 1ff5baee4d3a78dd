import { LinearGradient } from 'expo-linear-gradient';
import range from 'lodash/range';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { LEAF_PATH } from '@kinbough/core/brand/emblem-geometry';

const LEAF_COUNT = 12;

/** Multiples of this fraction spread evenly over 0 to 1 without looking regular. */
const GOLDEN_FRACTION = 0.618;

function FallingLeaf({ index }: { index: number }): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const cycle = useSharedValue(0);
  const size = 14 + (index % 4) * 4;

  useEffect(() => {
    cycle.set(
      withRepeat(
        withTiming(1, { duration: 11_000 + (index % 5) * 1500, easing: Easing.linear }),
        -1,
      ),
    );
  }, [cycle, index]);

  const style = useAnimatedStyle(() => {
    const progress = (cycle.get() + index * GOLDEN_FRACTION) % 1;
    return {
      opacity: Math.sin(progress * Math.PI) * 0.28,
      transform: [
        { translateX: ((index + 0.5) / LEAF_COUNT) * width + Math.sin(progress * 9 + index) * 22 },
        { translateY: progress * height },
        { rotate: `${index * 50 + progress * 280}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[{ position: 'absolute' }, style]}>
      <Svg width={size} height={size} viewBox="-14 -28 28 28">
        <Path d={LEAF_PATH} fill={colors.gold} />
      </Svg>
    </Animated.View>
  );
}

export function WelcomeBackdrop(): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.page, colors.card, colors.page]}
      style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}
    >
      {!isMotionReduced &&
        range(LEAF_COUNT).map((index) => <FallingLeaf key={index} index={index} />)}
    </LinearGradient>
  );
}
