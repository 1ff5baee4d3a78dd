import type { Adjustment } from '@kinbough/core/charts/edit-chart';
import type { Rect } from '@kinbough/core/paper/scene';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from 'styled-components/native';
import type { Camera } from '@/components/canvas/camera';
import { MIN_TOUCH_SIZE, tintColor } from '@/theme/theme';

interface SelectionFrameProps {
  bounds: Rect;
  camera: SharedValue<Camera>;
  isResizable: boolean;
  onAdjust: (adjustment: Adjustment) => void;
}

const NO_ADJUSTMENT: Adjustment = { dx: 0, dy: 0, factor: 1 };
const MIN_RESIZE_FACTOR = 0.15;
const HANDLE_SIZE = 20;

/** Outlines the selected box or item. Dragging the outline moves it, and dragging its handle resizes it. */
export function SelectionFrame({
  bounds,
  camera,
  isResizable,
  onAdjust,
}: SelectionFrameProps): ReactElement {
  const { colors } = useTheme();
  // Worklets copy what they capture, so they get plain numbers and not the chart element.
  const { x, y, width, height } = bounds;
  const adjustment = useSharedValue(NO_ADJUSTMENT);
  useEffect(() => adjustment.set(NO_ADJUSTMENT), [adjustment, bounds]);

  const frame = useDerivedValue(() => {
    const view = camera.get();
    const { dx, dy, factor } = adjustment.get();
    const frameWidth = Math.max(MIN_TOUCH_SIZE, width * factor * view.scale + 8);
    const frameHeight = Math.max(MIN_TOUCH_SIZE, height * factor * view.scale + 8);
    return {
      left: (x + width / 2 + dx) * view.scale + view.x - frameWidth / 2,
      top: (y + height / 2 + dy) * view.scale + view.y - frameHeight / 2,
      width: frameWidth,
      height: frameHeight,
    };
  });
  const frameStyle = useAnimatedStyle(() => ({ ...frame.get() }));
  const handleStyle = useAnimatedStyle(() => ({
    left: frame.get().left + frame.get().width - HANDLE_SIZE / 2,
    top: frame.get().top + frame.get().height - HANDLE_SIZE / 2,
  }));

  const move = Gesture.Pan()
    .minDistance(1)
    .onChange(({ translationX, translationY }) => {
      const { scale } = camera.get();
      adjustment.set({ dx: translationX / scale, dy: translationY / scale, factor: 1 });
    })
    .onEnd(() => scheduleOnRN(onAdjust, adjustment.get()));
  const resize = Gesture.Pan()
    .minDistance(1)
    .onChange(({ translationX, translationY }) => {
      const factor = Math.max(
        MIN_RESIZE_FACTOR,
        1 + (translationX + translationY) / ((width + height) * camera.get().scale),
      );
      adjustment.set({ dx: (width * (factor - 1)) / 2, dy: (height * (factor - 1)) / 2, factor });
    })
    .onEnd(() => scheduleOnRN(onAdjust, adjustment.get()));

  return (
    <>
      <GestureDetector gesture={move}>
        <Animated.View
          testID="chart-selection"
          style={[
            styles.frame,
            { borderColor: colors.info, backgroundColor: tintColor(colors.info) },
            frameStyle,
          ]}
        />
      </GestureDetector>
      {isResizable && (
        <GestureDetector gesture={resize}>
          <Animated.View testID="chart-selection-handle" style={[styles.handleTarget, handleStyle]}>
            <View
              style={[styles.handle, { backgroundColor: colors.info, borderColor: colors.card }]}
            />
          </Animated.View>
        </GestureDetector>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', borderWidth: 2, borderRadius: 4 },
  handleTarget: { position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    borderWidth: 2,
  },
});
