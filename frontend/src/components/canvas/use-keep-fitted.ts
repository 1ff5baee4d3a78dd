import isEqual from 'lodash/isEqual';
import { useEffect, useRef } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Camera } from './camera';

/** Moves `camera` to each new `fitCamera`, unless the user has moved it away from the previous one. */
export function useKeepFitted(
  camera: SharedValue<Camera>,
  fitCamera: Camera,
  isEnabled: boolean,
): void {
  const previousFit = useRef(fitCamera);
  const { x, y, scale } = fitCamera;
  useEffect(() => {
    if (isEnabled && isEqual({ ...camera.get() }, previousFit.current)) camera.set({ x, y, scale });
    previousFit.current = { x, y, scale };
  }, [camera, x, y, scale, isEnabled]);
}
