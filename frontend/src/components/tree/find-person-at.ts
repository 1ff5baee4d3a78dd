import maxBy from 'lodash/maxBy';
import type { Point } from '@/components/canvas/camera';
import { MIN_TOUCH_SIZE } from '@/theme/theme';
import { NODE_SIZE, type ProjectedPoint } from './orbit';

interface ProjectedNode extends ProjectedPoint {
  personId: string;
}

/** Returns the id of the frontmost card at the screen point `point`. A card too small for a thumb also takes near misses. */
export function findPersonAt(nodes: ProjectedNode[], point: Point): string | undefined {
  const findFrontmostHit = (minSize: number): ProjectedNode | undefined =>
    maxBy(
      nodes.filter(
        ({ x, y, scale }) =>
          Math.abs(point.x - x) <= Math.max(minSize, NODE_SIZE.width * scale) / 2 &&
          Math.abs(point.y - y) <= Math.max(minSize, NODE_SIZE.height * scale) / 2,
      ),
      'depth',
    );
  return (findFrontmostHit(0) ?? findFrontmostHit(MIN_TOUCH_SIZE))?.personId;
}
