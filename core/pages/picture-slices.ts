import chunk from 'lodash/chunk';
import { wrapText } from '../paper/measure-text';
import type { GroupShape, Scene, Shape } from '../paper/scene';
import type { Figure, Gallery } from '../reports/document';
import type { Slice } from './slices';
import { getBaselineOffset } from './text-lines';
import { getLineHeight, type Typography } from './typography';

const MAX_FIGURE_HEIGHT_SHARE = 0.7;
const MAX_CAPTION_LINE_COUNT = 6;

/** Returns `scene` as one shape, clipped to its own edges. */
export function embedScene(
  { width, height, background, shapes }: Scene,
  x: number,
  y: number,
  scale = 1,
): GroupShape {
  const backdrop: Shape[] = background
    ? [{ type: 'rect', x: 0, y: 0, width, height, fill: background }]
    : [];
  return {
    type: 'group',
    x,
    y,
    scale,
    clip: { x, y, width: width * scale, height: height * scale },
    shapes: backdrop.concat(shapes),
  };
}

export function createFigureSlice({ scene }: Figure, { width, height, em }: Typography): Slice {
  const scale = Math.min(width / scene.width, (MAX_FIGURE_HEIGHT_SHARE * height) / scene.height);
  return {
    height: scene.height * scale,
    spaceBefore: 0.6 * em,
    draw: (canvas, y) =>
      canvas.shapes.push(embedScene(scene, (width - scene.width * scale) / 2, y, scale)),
  };
}

/** Sets one picture across the page, or several in rows of two, each above its caption. */
export function createGallerySlices({ pictures }: Gallery, typography: Typography): Slice[] {
  const { em, fonts, colors } = typography;
  const columnCount = Math.min(2, pictures.length);
  const width = (typography.width - (columnCount - 1) * em) / columnCount;
  const height = Math.min(0.7 * width, 0.4 * typography.height);
  const font = fonts.remark;
  const lineHeight = getLineHeight(font, typography);

  return chunk(pictures, columnCount).map((row) => {
    const captions = row.map(({ caption }) =>
      wrapText(caption, font, width, MAX_CAPTION_LINE_COUNT),
    );
    const captionTop = height + 0.3 * em;
    return {
      height: captionTop + Math.max(...captions.map((lines) => lines.length)) * lineHeight,
      spaceBefore: em,
      draw({ shapes }, y) {
        row.forEach(({ fileKey }, column) => {
          const x = column * (width + em);
          shapes.push({ type: 'image', x, y, width, height, fileKey, fit: 'contain' });
          captions[column].forEach((text, index) => {
            const baseline =
              y + captionTop + index * lineHeight + getBaselineOffset(font, lineHeight);
            shapes.push({
              type: 'text',
              x: x + width / 2,
              y: baseline,
              text,
              font,
              fill: colors.muted,
              anchor: 'middle',
            });
          });
        });
      },
    };
  });
}
