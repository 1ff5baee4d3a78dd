import clamp from 'lodash/clamp';
import findLast from 'lodash/findLast';
import omit from 'lodash/omit';
import type { ChartDoc, ChartItem } from '../model/chart-doc';
import { containsPoint } from '../paper/geometry';
import type { Rect } from '../paper/scene';
import type { Chart, ChartElement, ChartTarget } from './chart';
import type { Point } from './draw/paths';
import { changeSettings } from './settings';

/** A move of an element's centre in chart units, and a change of its size by `factor`. */
export interface Adjustment {
  dx: number;
  dy: number;
  factor: number;
}

/** Returns the topmost element at `point` that responds to a tap. */
export function findElementAt({ elements }: Chart, point: Point): ChartElement | undefined {
  return findLast(
    elements,
    (element) =>
      element.target !== undefined &&
      containsPoint(element, point) &&
      (element.containsPoint?.(point) ?? true),
  );
}

/** Returns a key that finds a selected box or item again after the chart was rebuilt. */
export function getSelectionKey(target: ChartTarget | undefined): string | undefined {
  if (target?.kind === 'item') return target.itemId;
  return target?.kind === 'person' ? (target.boxKey ?? target.personId) : undefined;
}

export function isMovable(target: ChartTarget | undefined): boolean {
  return target?.kind === 'item' || (target?.kind === 'person' && target.boxKey !== undefined);
}

export function addItem(doc: ChartDoc, item: ChartItem): ChartDoc {
  return { ...doc, items: [...(doc.items ?? []), item] };
}

export function changeItem(doc: ChartDoc, itemId: string, changes: Partial<ChartItem>): ChartDoc {
  return {
    ...doc,
    items: doc.items?.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
  };
}

export function removeItem(doc: ChartDoc, itemId: string): ChartDoc {
  return { ...doc, items: doc.items?.filter(({ id }) => id !== itemId) };
}

export function resetNudge(doc: ChartDoc, boxKey: string): ChartDoc {
  return changeSettings(doc, { nudges: omit(doc.layout.nudges, [boxKey]) });
}

/**
 * Moves an item from where it is drawn, which is inside the poster even when `center` is nearer to
 * the edge. All values are fractions of the poster's side.
 */
function moveCenter(center: number, size: number, offset: number): number {
  return clamp(clamp(center, size / 2, 1 - size / 2) + offset, 0, 1);
}

/** Moves and resizes the item, or nudges the box, that has `selectionKey`. */
export function adjustSelection(
  doc: ChartDoc,
  selectionKey: string,
  { dx, dy, factor }: Adjustment,
  poster: Rect,
  selectionSize: Pick<Rect, 'width' | 'height'>,
): ChartDoc {
  const item = doc.items?.find(({ id }) => id === selectionKey);
  if (item) {
    const x = moveCenter(item.x, selectionSize.width / poster.width, dx / poster.width);
    const y = moveCenter(item.y, selectionSize.height / poster.height, dy / poster.height);
    return changeItem(doc, item.id, { x, y, width: Math.min(1, item.width * factor) });
  }
  const { nudges = {} } = doc.layout;
  const [x, y] = nudges[selectionKey] ?? [0, 0];
  return changeSettings(doc, {
    nudges: { ...nudges, [selectionKey]: [Math.round(x + dx), Math.round(y + dy)] },
  });
}
