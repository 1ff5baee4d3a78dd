import type { Adjustment } from '@kinbough/core/charts/edit-chart';
import { GLOBE_RADIUS } from '@kinbough/core/charts/types/maps/globe-view';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Camera } from '@/components/canvas/camera';
import { useWheelZoom } from '@/components/canvas/use-wheel-zoom';

/** Covers the globe, so that a drag spins it and a pinch magnifies it while the paper stays still. */
export function GlobeControl({
  camera,
  onAdjust,
}: {
  camera: SharedValue<Camera>;
  onAdjust: (adjustment: Adjustment) => void;
}): ReactElement {
  const surfaceRef = useRef<View>(null);
  const magnifyGlobe = (factor: number): void => onAdjust({ dx: 0, dy: 0, factor });
  useWheelZoom(surfaceRef, magnifyGlobe);
  const discStyle = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    const radius = GLOBE_RADIUS * scale;
    return { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
  });
  const spin = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      onAdjust({ dx: changeX / camera.get().scale, dy: changeY / camera.get().scale, factor: 1 }),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => magnifyGlobe(scaleChange));
  return (
    <GestureDetector gesture={Gesture.Simultaneous(spin, pinch)}>
      <Animated.View style={[{ position: 'absolute' }, discStyle]}>
        <View
          ref={surfaceRef}
          testID="chart-globe"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </GestureDetector>
  );
}
