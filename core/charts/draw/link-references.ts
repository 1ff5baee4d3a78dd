import type { Translate } from '../../i18n/locale';
import type { Job } from '../../jobs/job';
import type { ChildRelation } from '../../model/family';
import type { Rect } from '../../paper/scene';
import type { ChartElement } from '../chart';
import type { ChartStyle } from '../style/chart-style';
import { createRouteElement } from './connectors';
import { getCenter, type Point } from './paths';
import { createTag, TAG_HEIGHT } from './text';

/** A union and those of its children that no line can reach. */
export interface CutUnion {
  junction: Point;
  parentBox: Rect;
  children: { box: Rect; relation: ChildRelation }[];
}

const MAX_LISTED_SQUARE_COUNT = 4;

/** Marks both ends of each cut link with one number, and with the grid square of the other end. */
export async function createLinkReferences(
  unions: readonly CutUnion[],
  { style, t, locateBox }: { style: ChartStyle; t: Translate; locateBox?: (box: Rect) => string },
  job: Job,
): Promise<ChartElement[]> {
  const elements: ChartElement[] = [];
  const tagCounts = new Map<Rect, number>();
  const addTag = (parts: (string | false | undefined)[], center: Point): void => {
    elements.push(createTag(parts.filter(Boolean).join(' · '), center, style));
  };
  for (const [index, { junction, parentBox, children }] of unions.entries()) {
    const squares = locateBox ? [...new Set(children.map(({ box }) => locateBox(box)))] : [];
    if (squares.length > MAX_LISTED_SQUARE_COUNT)
      squares.splice(MAX_LISTED_SQUARE_COUNT, Infinity, '…');
    const end = { x: junction.x, y: Math.max(junction.y, parentBox.y + parentBox.height) + 3 };
    elements.push(createRouteElement({ points: [junction, end] }, style));
    addTag([`↓ ${index + 1}`, squares.join(', ')], end);
    for (const { box, relation } of children) {
      const tagCount = tagCounts.get(box) ?? 0;
      tagCounts.set(box, tagCount + 1);
      addTag(
        [
          `↑ ${index + 1}`,
          locateBox?.(parentBox),
          relation !== 'birth' && t(`model:relation.${relation}`),
        ],
        { x: getCenter(box).x, y: box.y - 2 - tagCount * TAG_HEIGHT },
      );
    }
    if (job.shouldYield()) await job.reportProgress(index / unions.length);
  }
  return elements;
}
