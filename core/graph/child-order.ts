import sortBy from 'lodash/sortBy';
import { MAX_DAY, MIN_DAY, type DayRange } from '../dates/day-range';

type GetBirth = (childId: string) => DayRange | undefined;

function getCentralDay(range: DayRange | undefined): number | undefined {
  if (!range) return undefined;
  if (range[0] === MIN_DAY) return range[1];
  return range[1] === MAX_DAY ? range[0] : (range[0] + range[1]) / 2;
}

/** Returns `links` in birth order: `order` decides, and birth dates position only the links that lack it. */
export function sortChildren<Link extends { childId: string; order?: number }>(
  links: readonly Link[],
  getBirth: GetBirth,
): Link[] {
  const getBirthDay = (link: Link): number | undefined => getCentralDay(getBirth(link.childId));
  const sorted = sortBy(
    links.filter((link) => link.order !== undefined),
    'order',
  );
  for (const link of links) {
    if (link.order !== undefined) continue;
    const birthDay = getBirthDay(link) ?? Infinity;
    const youngerIndex = sorted.findIndex(
      (sibling) => (getBirthDay(sibling) ?? -Infinity) > birthDay,
    );
    sorted.splice(youngerIndex === -1 ? sorted.length : youngerIndex, 0, link);
  }
  return sorted;
}
