import type { Job } from '../../../jobs/job';
import type { PageSize } from '../../../paper/page-sizes';
import type { Point } from '../../draw/paths';
import { countOverlaps, createSpan } from '../../layout/lanes';
import { getPackedArea, packShelves } from '../../layout/pack-shelves';
import { isDirectLink } from '../../layout/rows/assign-rows';
import { getLinkDistance, getX, type Block, type Link } from '../../layout/rows/blocks';
import type { RowGroup } from '../../layout/rows/lay-out-rows';

/** A row of a group at its final position. `x` is added to the x of its blocks. */
export interface PlacedRow extends Point {
  blocks: Block[];
  /** Tells whether a link that starts in this row is drawn as a line. The others become references. */
  isDrawn(link: Link): boolean;
}

interface Section extends PageSize {
  rows: PlacedRow[];
}

const MIN_ROW_GAP = 44;
const LANE_HEIGHT = 5;
const SECTION_GAP = 60;

/** A link that runs further sideways than this is too hard to follow, and becomes a reference. */
const MAX_LINK_DISTANCES = { structural: 8000, other: 2000 };

/** A group wider than this is cut into bands that lie below each other, like lines of text. */
const MIN_BAND_WIDTH = 16_000;
const TARGET_ASPECT = 2;

function createSection({ rows }: RowGroup, start: number, end: number, boxHeight: number): Section {
  const isInSection = ({ x }: Block): boolean => x >= start && x < end;
  const isDrawn = (link: Link): boolean => {
    const maxDistance = MAX_LINK_DISTANCES[link.isStructural ? 'structural' : 'other'];
    return (
      isDirectLink(link) &&
      isInSection(link.child.block) &&
      Math.abs(getLinkDistance(link)) <= maxDistance
    );
  };
  const section: Section = { rows: [], width: 0, height: 0 };
  let y = 0;
  for (const blocks of rows.map((row) => row.filter(isInSection))) {
    if (blocks.length === 0) continue;
    const lastBlock = blocks[blocks.length - 1];
    section.rows.push({ blocks, x: -start, y, isDrawn });
    section.width = Math.max(section.width, lastBlock.x + lastBlock.width - start);
    section.height = y + boxHeight;
    const spans = blocks.flatMap(({ unions }) =>
      unions.map((union) =>
        createSpan(
          getX(union),
          union.links.filter(isDrawn).map(({ child }) => getX(child)),
        ),
      ),
    );
    y += boxHeight + MIN_ROW_GAP + LANE_HEIGHT * Math.max(0, countOverlaps(spans) - 2);
  }
  return section;
}

/** Puts the islands beside a tall main group, or below a wide one. Returns their top left corners. */
function placeIslands(main: PageSize, islands: Section[]): Point[] {
  const islandArea = getPackedArea(islands, SECTION_GAP);
  const targetWidth = Math.sqrt((islandArea + getPackedArea([main], SECTION_GAP)) * 1.5);
  const sideWidth = islandArea / main.height;
  if (main.width + sideWidth <= targetWidth)
    return packShelves(islands, SECTION_GAP, sideWidth).map(({ x, y }) => ({
      x: x + main.width + SECTION_GAP,
      y,
    }));
  return packShelves(islands, SECTION_GAP, Math.max(main.width, targetWidth)).map(({ x, y }) => ({
    x,
    y: y + main.height + SECTION_GAP,
  }));
}

/** Arranges `groups`, largest first, in one drawing whose top left corner is the origin. */
export async function placeGroups(
  groups: RowGroup[],
  boxHeight: number,
  job: Job,
): Promise<PlacedRow[]> {
  const sections: Section[] = [];
  for (const group of groups) {
    const area = group.width * group.rows.length * (boxHeight + MIN_ROW_GAP);
    const bandCount = Math.max(
      1,
      Math.floor(group.width / Math.max(MIN_BAND_WIDTH, Math.sqrt(area * TARGET_ASPECT))),
    );
    const bandWidth = (group.width + 1) / bandCount;
    for (let band = 0; band < bandCount; band++) {
      sections.push(createSection(group, band * bandWidth, (band + 1) * bandWidth, boxHeight));
      if (job.shouldYield()) await job.reportProgress(0);
    }
  }
  if (sections.length === 0) return [];
  const corners = [{ x: 0, y: 0 }].concat(placeIslands(sections[0], sections.slice(1)));
  return sections.flatMap(({ rows }, index) =>
    rows.map((row) => ({ ...row, x: row.x + corners[index].x, y: row.y + corners[index].y })),
  );
}
