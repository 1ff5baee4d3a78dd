import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { containsRect, getVisibleRect, type Camera, type Size } from './camera';

/** How far beyond each edge of the view content is drawn, as a fraction of the view's size. */
export const OVERSCAN = 0.4;

/** Drawing starts again when less than this fraction is left beyond an edge. */
const MIN_OVERSCAN = 0.05;

const SETTLE_DELAY_MS = 120;

export interface CameraState {
  /** Follows the fingers on the UI thread. */
  camera: SharedValue<Camera>;
  /** The camera that the content was last drawn for. */
  drawnCamera: Camera;
}

/** Moves a drawn layer during gestures, and redraws when the layer runs out or a zoom comes to rest. */
export function useCamera(initialCamera: Camera, view: Size): CameraState {
  const camera = useSharedValue(initialCamera);
  const requestedCamera = useSharedValue(initialCamera);
  const [drawnCamera, setDrawnCamera] = useState(initialCamera);

  const redrawWhenSettled = useMemo(
    () =>
      debounce(() => {
        requestedCamera.set(camera.get());
        setDrawnCamera({ ...camera.get() });
      }, SETTLE_DELAY_MS),
    [camera, requestedCamera],
  );
  useEffect(() => () => redrawWhenSettled.cancel(), [redrawWhenSettled]);

  useAnimatedReaction(
    () => ({ ...camera.get() }),
    (current) => {
      const requested = requestedCamera.get();
      if (
        !containsRect(
          getVisibleRect(requested, view, OVERSCAN),
          getVisibleRect(current, view, MIN_OVERSCAN),
        )
      ) {
        requestedCamera.set(current);
        scheduleOnRN(setDrawnCamera, current);
      } else if (current.scale !== requested.scale) {
        scheduleOnRN(redrawWhenSettled);
      }
    },
  );

  return { camera, drawnCamera };
}

/** Returns the transform that applies `camera` to a view whose `transformOrigin` is its top left corner. */
export function useCameraStyle(camera: SharedValue<Camera>): AnimatedStyle<ViewStyle> {
  return useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
}
