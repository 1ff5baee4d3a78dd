import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { UserError } from '@kinbough/core/i18n/user-error';
import { createJob } from '@kinbough/core/jobs/job';
import { loadSceneImages } from '@kinbough/core/paper/scene-resources';
import { createContext, use, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { SceneShapes, UriImage, type SceneImageProps } from '@/components/canvas/SceneShapes';
import type { Rasterizer, RasterRequest } from '../rasterizer';

/**
 * The capture waits until no picture has finished loading for this long. Counting load events would
 * not do, because Android sends none for a picture that it has cached.
 */
const IMAGE_SETTLE_MS = 1000;

/** Android captures a view of any size at the requested pixel size, once the view has been drawn. */
const ANDROID_VIEW_SIZE = { width: 64, height: 64 };

const ImageContext = createContext<{ uris?: Map<string, string>; onLoad?: () => void }>({});

function EmbeddedImage({ shape }: SceneImageProps): ReactElement | null {
  const { uris, onLoad } = use(ImageContext);
  const uri = uris?.get(shape.fileKey);
  return uri ? <UriImage shape={shape} uri={uri} onLoad={onLoad} /> : null;
}

async function loadImageUris({ scene, readImage }: RasterRequest): Promise<Map<string, string>> {
  const images = await loadSceneImages([scene], readImage, createJob());
  return new Map(
    Array.from(images, ([fileKey, { mimeType, bytes }]) => [
      fileKey,
      `data:${mimeType};base64,${toBase64(bytes)}`,
    ]),
  );
}

function CapturedScene({
  request,
  uris,
}: {
  request: RasterRequest;
  uris: Map<string, string>;
}): ReactElement {
  const { scene, onDone, onError } = request;
  const svgRef = useRef<Svg>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [loadCount, setLoadCount] = useState(0);
  const images = useMemo(
    () => ({ uris, onLoad: () => setLoadCount((count) => count + 1) }),
    [uris],
  );
  // iOS captures the view's own bounds, in points at the screen's scale.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const [width, height] = [scene.width, scene.height].map((side) =>
    Math.ceil(side / pixelsPerUnit),
  );

  useEffect(() => {
    if (!isLaidOut) return undefined;
    const finishCapture = (base64?: string): void =>
      base64
        ? onDone(fromBase64(base64))
        : onError(new UserError('chartEditor:export.pictureFailed'));
    const timer = setTimeout(
      () => svgRef.current?.toDataURL(finishCapture, { width, height }),
      uris.size > 0 ? IMAGE_SETTLE_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [isLaidOut, loadCount, uris, width, height, onDone, onError]);

  return (
    <View
      aria-hidden
      testID="raster-surface"
      collapsable={false}
      style={styles.surface}
      onLayout={() => setIsLaidOut(true)}
    >
      <Svg
        ref={svgRef}
        {...(Platform.OS === 'ios' ? { width, height } : ANDROID_VIEW_SIZE)}
        viewBox={`0 0 ${scene.width} ${scene.height}`}
        preserveAspectRatio="none"
      >
        <Rect width={scene.width} height={scene.height} fill={scene.background ?? 'none'} />
        <ImageContext value={images}>
          <SceneShapes shapes={scene.shapes} ImageComponent={EmbeddedImage} />
        </ImageContext>
      </Svg>
    </View>
  );
}

function Surface({ request }: { request: RasterRequest }): ReactElement | null {
  const [uris, setUris] = useState<Map<string, string>>();
  useEffect(() => {
    loadImageUris(request).then(setUris, request.onError);
  }, [request]);
  return uris ? <CapturedScene request={request} uris={uris} /> : null;
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', left: 0, top: 0, width: 1, height: 1, overflow: 'hidden' },
});

/** The pixel limit allows A3 at 300 dpi, a bitmap of 70 MB. */
export const rasterizer: Rasterizer = {
  limits: { maxSide: 8192, maxPixelCount: 18_000_000 },
  Surface,
};
