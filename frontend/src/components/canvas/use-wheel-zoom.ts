import { useEffect, useEffectEvent, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import type { Point } from './camera';

const WHEEL_SENSITIVITY = 0.002;

/** Browsers report a trackpad pinch as a wheel event with `ctrlKey` and much smaller deltas. */
const PINCH_SENSITIVITY = 0.01;

/** Calls `onZoom` for the mouse wheel over `viewRef`. Phones have no wheel events. */
export function useWheelZoom(
  viewRef: RefObject<View | null>,
  onZoom: (factor: number, anchor: Point) => void,
): void {
  const applyZoom = useEffectEvent(onZoom);
  useEffect(() => {
    if (Platform.OS !== 'web' || !viewRef.current) return undefined;
    const element = viewRef.current as unknown as HTMLElement;
    const handleWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const sensitivity = event.ctrlKey ? PINCH_SENSITIVITY : WHEEL_SENSITIVITY;
      applyZoom(Math.exp(-event.deltaY * sensitivity), {
        x: event.clientX - left,
        y: event.clientY - top,
      });
    };
    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  }, [viewRef]);
}
