import clamp from 'lodash/clamp';
import type { ChartItem } from '../../model/chart-doc';
import { measureText, wrapText } from '../../paper/measure-text';
import type { Rect } from '../../paper/scene';
import type { ChartContext, ChartElement } from '../chart';
import { getCenter } from '../draw/paths';
import { getLineHeight, stackLines } from '../draw/text';
import type { ChartStyle } from '../style/chart-style';

/** A longer line of inserted text wraps. The unit is the font size. */
const MAX_LINE_LENGTH = 28;

/** Returns the bounds of `item`, reduced and moved as far as needed to stay on the poster. */
function getItemBounds(item: ChartItem, aspect: number, poster: Rect): Rect {
  const width = Math.min(Math.min(1, item.width) * poster.width, poster.height * aspect);
  const height = width / aspect;
  return {
    x: poster.x + clamp(item.x * poster.width - width / 2, 0, poster.width - width),
    y: poster.y + clamp(item.y * poster.height - height / 2, 0, poster.height - height),
    width,
    height,
  };
}

/** Returns the position and width of an item that occupies `bounds`. */
export function getItemPlacement(bounds: Rect, poster: Rect): Pick<ChartItem, 'x' | 'y' | 'width'> {
  const { x, y } = getCenter(bounds);
  return {
    x: (x - poster.x) / poster.width,
    y: (y - poster.y) / poster.height,
    width: bounds.width / poster.width,
  };
}

/** Sizes the font so that the longest line fills the item's width. */
function createTextItem(item: ChartItem, poster: Rect, style: ChartStyle): ChartElement {
  const unitFont = style.getFont(1);
  const texts = wrapText(item.text ?? '', unitFont, MAX_LINE_LENGTH);
  const unitWidth = texts.reduce((width, text) => Math.max(width, measureText(text, unitFont)), 1);
  const bounds = getItemBounds(
    item,
    unitWidth / (Math.max(1, texts.length) * getLineHeight(unitFont)),
    poster,
  );
  const font = style.getFont(bounds.width / unitWidth);
  return {
    ...bounds,
    drawShapes: () =>
      stackLines(
        texts.map((text) => ({ text, font, fill: style.text })),
        getCenter(bounds),
      ),
  };
}

/** Draws the inserted texts and pictures. A picture that `reader` does not have is left out. */
export async function createItemElements(
  { reader, doc, style }: ChartContext,
  poster: Rect,
): Promise<ChartElement[]> {
  const { items = [] } = doc;
  const media = await reader.getRecords(
    'media',
    items.flatMap(({ mediaId }) => mediaId ?? []),
  );
  return items.flatMap((item): ChartElement[] => {
    const target = { kind: 'item', itemId: item.id } as const;
    if (item.text !== undefined) return [{ ...createTextItem(item, poster, style), target }];
    const fileKey = item.mediaId ? media.get(item.mediaId)?.fileKey : item.localFileKey;
    const bounds = getItemBounds(item, 1, poster);
    return fileKey
      ? [
          {
            ...bounds,
            target,
            drawShapes: () => [{ type: 'image', ...bounds, fileKey, fit: 'contain' }],
          },
        ]
      : [];
  });
}
