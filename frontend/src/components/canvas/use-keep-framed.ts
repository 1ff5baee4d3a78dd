import isEqual from 'lodash/isEqual';
import { useEffect, useRef } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Camera, Size } from './camera';

/**
 * Keeps the middle of the picture in the middle when `view` is resized, as by rotating the device.
 * With `followsFit`, a `camera` that the user has not moved follows each new `fitCamera` instead.
 */
export function useKeepFramed(
  camera: SharedValue<Camera>,
  view: Size,
  fitCamera: Camera,
  followsFit: boolean,
): void {
  const { width, height } = view;
  const { x, y, scale } = fitCamera;
  const previousFrame = useRef({ width, height, fitCamera });
  useEffect(() => {
    const previous = previousFrame.current;
    const current = { ...camera.get() };
    if (followsFit && isEqual(current, previous.fitCamera)) {
      camera.set({ x, y, scale });
    } else if (width !== previous.width || height !== previous.height) {
      camera.set({
        x: current.x + (width - previous.width) / 2,
        y: current.y + (height - previous.height) / 2,
        scale: current.scale,
      });
    }
    previousFrame.current = { width, height, fitCamera: { x, y, scale } };
  }, [camera, width, height, x, y, scale, followsFit]);
}
