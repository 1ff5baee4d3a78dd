import type { Rect } from '../../../paper/scene';
import type { ChartElement } from '../../chart';
import { getCenter } from '../../draw/paths';
import { placeLine } from '../../draw/text';
import type { ChartStyle } from '../../style/chart-style';

const TARGET_SQUARE = { width: 620, height: 400 };

/** Returns "A" to "Z", then "AA", "AB" and so on. */
function formatColumn(index: number): string {
  return (
    (index >= 26 ? formatColumn(Math.floor(index / 26) - 1) : '') +
    String.fromCharCode(65 + (index % 26))
  );
}

/** Divides `bounds` into squares that are named like those of a street map. */
export class Grid {
  private readonly squareWidth: number;
  private readonly squareHeight: number;
  private readonly usedSquares = new Map<string, Rect>();

  constructor(readonly bounds: Rect) {
    this.squareWidth = bounds.width / Math.ceil(bounds.width / TARGET_SQUARE.width);
    this.squareHeight = bounds.height / Math.ceil(bounds.height / TARGET_SQUARE.height);
  }

  /** Returns the name of the square that holds the centre of `box`. */
  locateBox(box: Rect): string {
    const { bounds, squareWidth: width, squareHeight: height } = this;
    const { x, y } = getCenter(box);
    const [column, row] = [Math.floor((x - bounds.x) / width), Math.floor((y - bounds.y) / height)];
    const name = formatColumn(column) + (row + 1);
    this.usedSquares.set(name, {
      x: bounds.x + column * width,
      y: bounds.y + row * height,
      width,
      height,
    });
    return name;
  }

  /** Draws the squares that `locateBox` has named. Their rules are dotted, so that they do not look like links. */
  createElements(style: ChartStyle): ChartElement[] {
    const label = { font: style.getFont(9, { bold: true }), fill: style.mutedText };
    return Array.from(this.usedSquares, ([text, bounds]) => ({
      ...bounds,
      isDecoration: true,
      drawDetails: () => [
        { type: 'rect', ...bounds, stroke: style.faintLine, strokeWidth: 0.7, dash: [0.7, 5] },
        // A box can cover one of the labels, so opposite corners both have one.
        placeLine({ ...label, text }, { x: bounds.x + 5, y: bounds.y + 9 }, 'start'),
        placeLine(
          { ...label, text },
          { x: bounds.x + bounds.width - 5, y: bounds.y + bounds.height - 9 },
          'end',
        ),
      ],
    }));
  }
}
