import type { Rect } from '@kinbough/core/paper/scene';
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { withTiming, type SharedValue } from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';
import { MIN_TOUCH_SIZE } from '@/theme/theme';
import {
  centerCamera,
  getFitCamera,
  getVisibleRect,
  zoomCamera,
  type Camera,
  type Size,
} from './camera';
import { useCanvasGesture, type CanvasHandlers } from './canvas-gesture';
import { MeasuredView } from './MeasuredView';
import { OVERSCAN, useCamera, useCameraStyle } from './use-camera';
import { useKeepFramed } from './use-keep-framed';
import { useWheelZoom } from './use-wheel-zoom';
import { ZoomPill } from './ZoomPill';

/** The part of the content to draw, and the scale at which it is shown. */
export interface Viewport extends Rect {
  scale: number;
}

export interface CanvasHandle {
  /** Glides until `rect` is in the middle of the view. */
  centerOn(rect: Rect): void;
  getVisibleRect(): Rect;
}

interface ZoomableCanvasProps extends CanvasHandlers {
  /** Describes the drawing to screen readers. */
  label: string;
  bounds: Rect;
  /** What the view starts on and recentres to. Without it the view starts with all of `bounds`. */
  focus?: Rect;
  focusScale?: number;
  /** Fits `bounds` to the whole view, as suits a map, instead of to the part below the zoom pill. */
  fillsView?: boolean;
  /** Returns the react-native-svg elements within `viewport`, in content coordinates. */
  renderContent: (viewport: Viewport) => ReactNode;
  /** Returns views that lie over the drawing and follow the camera, such as drag handles. */
  renderOverlay?: (camera: SharedValue<Camera>) => ReactNode;
  ref?: Ref<CanvasHandle>;
}

const DEFAULT_MIN_SCALE = 0.1;
const GLIDE = { duration: 280 };

function SizedCanvas({
  view,
  label,
  bounds,
  focus,
  focusScale = 1,
  fillsView,
  renderContent,
  renderOverlay,
  ref,
  ...handlers
}: ZoomableCanvasProps & { view: Size }): ReactElement {
  const fitCamera = getFitCamera(bounds, view, fillsView ? 0 : MIN_TOUCH_SIZE);
  const minScale = Math.min(DEFAULT_MIN_SCALE, fitCamera.scale);
  const { camera, drawnCamera } = useCamera(
    focus ? centerCamera(focus, view, focusScale) : fitCamera,
    view,
  );
  const surfaceRef = useRef<View>(null);
  const viewport = { ...getVisibleRect(drawnCamera, view, OVERSCAN), scale: drawnCamera.scale };

  const glideTo = ({ x, y, scale }: Camera): void => camera.set(withTiming({ x, y, scale }, GLIDE));
  const centerOn = (rect: Rect): void =>
    glideTo(centerCamera(rect, view, Math.max(camera.get().scale, focusScale / 2)));
  useImperativeHandle(ref, () => ({
    centerOn,
    getVisibleRect: () => getVisibleRect(camera.get(), view, 0),
  }));
  const gesture = useCanvasGesture(camera, minScale, handlers);
  useKeepFramed(camera, view, fitCamera, focus === undefined);
  useWheelZoom(surfaceRef, (factor, anchor) =>
    camera.set(zoomCamera(camera.get(), anchor, factor, minScale)),
  );

  // The outer view applies the live camera and the inner one undoes the drawn camera. Only the inner
  // one changes on a redraw, in the same commit as the drawing, so the picture never jumps.
  const cameraStyle = useCameraStyle(camera);
  const layerSize = {
    width: viewport.width * viewport.scale,
    height: viewport.height * viewport.scale,
  };
  const layerStyle = {
    ...layerSize,
    transform: [
      { translateX: viewport.x },
      { translateY: viewport.y },
      { scale: 1 / viewport.scale },
    ],
  };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          ref={surfaceRef}
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View style={[styles.layer, view, cameraStyle]}>
            <View style={[styles.layer, layerStyle]}>
              <Svg {...layerSize}>
                <G transform={`scale(${viewport.scale}) translate(${-viewport.x} ${-viewport.y})`}>
                  {renderContent(viewport)}
                </G>
              </Svg>
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      {renderOverlay?.(camera)}
      <ZoomPill
        onZoom={(factor) =>
          glideTo(
            zoomCamera(camera.get(), { x: view.width / 2, y: view.height / 2 }, factor, minScale),
          )
        }
        onCenter={focus && (() => glideTo(centerCamera(focus, view, focusScale)))}
        onFit={() => glideTo(fitCamera)}
      />
    </>
  );
}

/** An SVG drawing of any size with pan, pinch, wheel zoom and the zoom pill. */
export function ZoomableCanvas(props: ZoomableCanvasProps): ReactElement {
  return <MeasuredView>{(view) => <SizedCanvas {...props} view={view} />}</MeasuredView>;
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
