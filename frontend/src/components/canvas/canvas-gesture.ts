import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { convertToContent, zoomCamera, type Camera, type Point } from './camera';

/** Both handlers receive content coordinates. */
export interface CanvasHandlers {
  onTap?: (point: Point, scale: number) => void;
  onLongPress?: (point: Point) => void;
}

const LONG_PRESS_MS = 450;

export function createCanvasGesture(
  camera: SharedValue<Camera>,
  minScale: number,
  { onTap, onLongPress }: CanvasHandlers,
): ComposedGesture {
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = camera.get();
      camera.set({ x: x + changeX, y: y + changeY, scale });
    });
  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    camera.set(zoomCamera(camera.get(), { x: focalX, y: focalY }, scaleChange, minScale));
  });
  const longPress = Gesture.LongPress()
    .enabled(onLongPress !== undefined)
    .minDuration(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart((event) => onLongPress?.(convertToContent(camera.get(), event)));
  const tap = Gesture.Tap()
    .maxDuration(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart((event) => onTap?.(convertToContent(camera.get(), event), camera.get().scale));
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, tap);
}
