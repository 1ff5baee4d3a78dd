import { getFontFaceId, getFontFamilyName } from '@kinbough/core/paper/font-faces';
import type {
  ImageShape,
  Paint,
  Rect as Bounds,
  Shape,
  TextShape,
} from '@kinbough/core/paper/scene';
import { memo, useId, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  G,
  Image,
  Path,
  Rect,
  Text,
  type PathProps,
} from 'react-native-svg';
import { useMediaUri } from '@/components/media/use-media-uri';

export interface SceneImageProps {
  shape: ImageShape;
}

interface SceneShapesProps {
  shapes: readonly Shape[];
  /** Replaces the component that shows the current tree's pictures. */
  ImageComponent?: ComponentType<SceneImageProps>;
}

/** A picture up to this many points a side is drawn from its thumbnail. */
const MAX_THUMBNAIL_SIZE = 80;

function getPaintProps({ fill = 'none', stroke, strokeWidth, dash, opacity }: Paint): PathProps {
  return { fill, stroke, strokeWidth, strokeDasharray: dash, strokeLinejoin: 'round', opacity };
}

function Clip({
  bounds: { x, y, width, height },
  radius,
  children,
}: PropsWithChildren<{ bounds: Bounds; radius?: number }>): ReactElement {
  const id = useId();
  return (
    <G>
      <Defs>
        <ClipPath id={id}>
          <Rect x={x} y={y} width={width} height={height} rx={radius} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`}>{children}</G>
    </G>
  );
}

export function UriImage({
  shape,
  uri,
  onLoad,
}: SceneImageProps & { uri: string; onLoad?: () => void }): ReactElement {
  const { x, y, width, height, fit, radius } = shape;
  return (
    <Clip bounds={shape} radius={radius}>
      <Image
        x={x}
        y={y}
        width={width}
        height={height}
        href={{ uri }}
        preserveAspectRatio={fit === 'cover' ? 'xMidYMin slice' : 'xMidYMid meet'}
        onLoad={onLoad}
      />
    </Clip>
  );
}

function TreeImage({ shape }: SceneImageProps): ReactElement | null {
  const isSmall = Math.max(shape.width, shape.height) <= MAX_THUMBNAIL_SIZE;
  const uri = useMediaUri(shape.fileKey, isSmall ? 'thumbnail' : 'original').data;
  return uri ? <UriImage shape={shape} uri={uri} /> : null;
}

function renderText(
  { x, y, text, font, fill, anchor, rotation, opacity, wordSpacing, letterSpacing }: TextShape,
  key: number,
): ReactElement {
  return (
    <Text
      key={key}
      x={x}
      y={y}
      fill={fill}
      // With `opacity`, Android allocates a bitmap of the whole canvas for each text.
      fillOpacity={opacity}
      fontFamily={getFontFamilyName(getFontFaceId(font))}
      fontSize={font.size}
      textAnchor={anchor}
      wordSpacing={wordSpacing}
      letterSpacing={letterSpacing}
      transform={rotation ? `rotate(${rotation} ${x} ${y})` : undefined}
    >
      {text}
    </Text>
  );
}

function renderShapes(
  shapes: readonly Shape[],
  ImageComponent: ComponentType<SceneImageProps>,
): ReactElement[] {
  return shapes.map((shape, key) => {
    switch (shape.type) {
      case 'rect': {
        const { x, y, width, height, radius } = shape;
        const rx = radius && Math.min(radius, width / 2, height / 2);
        return (
          <Rect
            key={key}
            {...getPaintProps(shape)}
            x={x}
            y={y}
            width={width}
            height={height}
            rx={rx}
          />
        );
      }
      case 'circle':
        return (
          <Circle key={key} {...getPaintProps(shape)} cx={shape.x} cy={shape.y} r={shape.radius} />
        );
      case 'path':
        return <Path key={key} {...getPaintProps(shape)} d={shape.d} />;
      case 'text':
        return renderText(shape, key);
      case 'image':
        return <ImageComponent key={key} shape={shape} />;
      case 'group': {
        const { x = 0, y = 0, scale = 1, clip } = shape;
        const group = (
          <G key={key} transform={`translate(${x} ${y}) scale(${scale})`}>
            {renderShapes(shape.shapes, ImageComponent)}
          </G>
        );
        return clip ? (
          <Clip key={key} bounds={clip}>
            {group}
          </Clip>
        ) : (
          group
        );
      }
    }
  });
}

/** Draws scene shapes inside an `Svg`. The caller loads their fonts with `usePaperFonts`. */
export const SceneShapes = memo(function SceneShapes({
  shapes,
  ImageComponent = TreeImage,
}: SceneShapesProps): ReactElement[] {
  return renderShapes(shapes, ImageComponent);
});
