import { Platform } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { convertToContent, zoomCamera, type Camera, type Point } from './camera';

/** Both handlers receive content coordinates. */
export interface CanvasHandlers {
  onTap?: (point: Point, scale: number) => void;
  onLongPress?: (point: Point) => void;
}

const LONG_PRESS_MS = 450;

export function useCanvasGesture(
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
  // Phones report the focal point relative to the view, browsers relative to the page.
  const focalOrigin = useSharedValue<Point>({ x: 0, y: 0 });
  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    const { x, y } = focalOrigin.get();
    camera.set(zoomCamera(camera.get(), { x: focalX - x, y: focalY - y }, scaleChange, minScale));
  });
  if (Platform.OS === 'web') {
    pinch.onTouchesDown(({ allTouches: [{ absoluteX, absoluteY, x, y }] }) => {
      'worklet';
      focalOrigin.set({ x: absoluteX - x, y: absoluteY - y });
    });
  }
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
