import pull from 'lodash/pull';
import type { Job } from '../../../jobs/job';
import { addLink, createPointUnion, type Block, type Link } from './blocks';

/** A link across more rows than this is not drawn as a line. */
const MAX_ROW_SPAN = 4;
const TIGHTENING_PASS_COUNT = 3;

export function getOtherEnd(link: Link, block: Block): Block {
  return link.child.block === block ? link.union.block : link.child.block;
}

/** Puts `block` directly above or below the other end of `link`. */
function alignWith(block: Block, link: Link): void {
  block.row = getOtherEnd(link, block).row + (link.child.block === block ? 1 : -1);
}

/** Splits `blocks` into connected groups, with first estimates of their rows. */
export async function findGroups(blocks: Block[], job: Job): Promise<Block[][]> {
  const groups: Block[][] = [];
  const visited = new Set<Block>();
  for (const start of blocks) {
    if (visited.has(start)) continue;
    visited.add(start);
    const group = [start];
    groups.push(group);
    for (const block of group) {
      for (const link of [...block.parentLinks, ...block.childLinks]) {
        const neighbor = getOtherEnd(link, block);
        if (visited.has(neighbor)) continue;
        visited.add(neighbor);
        alignWith(neighbor, link);
        group.push(neighbor);
      }
      if (job.shouldYield()) await job.reportProgress(visited.size / blocks.length);
    }
  }
  return groups;
}

/** Removes blocks with a single link until none is left. Returns each with that link, outermost first. */
async function pruneBranches(group: Block[], job: Job): Promise<Map<Block, Link>> {
  const peeled = new Map<Block, Link>();
  const queue = [...group];
  for (const block of queue) {
    if (peeled.has(block)) continue;
    const links = [...block.parentLinks, ...block.childLinks].filter(
      (link) => !peeled.has(getOtherEnd(link, block)),
    );
    if (links.length === 1) {
      peeled.set(block, links[0]);
      queue.push(getOtherEnd(links[0], block));
    }
    if (job.shouldYield()) await job.reportProgress(0);
  }
  return peeled;
}

/** Orders `blocks` so that parents precede their children, except along links that close a loop. */
async function sortParentsFirst(blocks: Block[], job: Job): Promise<Block[]> {
  const unvisited = new Set(blocks);
  const finished: Block[] = [];
  for (const start of blocks) {
    const stack = unvisited.delete(start) ? [{ block: start, linkIndex: 0 }] : [];
    while (stack.length > 0) {
      const frame = stack[stack.length - 1];
      const child = frame.block.childLinks[frame.linkIndex++]?.child.block;
      if (!child) {
        finished.push(frame.block);
        stack.pop();
      } else if (unvisited.delete(child)) {
        stack.push({ block: child, linkIndex: 0 });
      }
      if (job.shouldYield()) await job.reportProgress(0.3);
    }
  }
  return finished.reverse();
}

/** Puts children below their parents where routes of different lengths join the same blocks. */
async function resolveConflicts(blocks: Block[], job: Job): Promise<void> {
  const sorted = await sortParentsFirst(blocks, job);
  const indexes = new Map(sorted.map((block, index) => [block, index]));
  for (let pass = 0; pass <= TIGHTENING_PASS_COUNT; pass++) {
    for (const block of pass % 2 === 0 ? sorted : [...sorted].reverse()) {
      const index = indexes.get(block) ?? 0;
      const parentRows = block.parentLinks.flatMap(({ union }) =>
        (indexes.get(union.block) ?? index) < index ? union.block.row : [],
      );
      const childRows = block.childLinks.flatMap(({ child }) =>
        (indexes.get(child.block) ?? index) > index ? child.block.row : [],
      );
      const highestRow = Math.max(...parentRows) + 1;
      if (pass === 0) block.row = Math.max(block.row, highestRow);
      else if (childRows.length > parentRows.length) block.row = Math.min(...childRows) - 1;
      else if (childRows.length < parentRows.length) block.row = highestRow;
      if (job.shouldYield()) await job.reportProgress(0.6);
    }
  }
}

/** Leads `link` through a new point block in the row below its parents. Returns that block. */
function splitLink(link: Link): Block {
  const waypoint = createPointUnion(link.union.family);
  waypoint.block.row = link.union.block.row + 1;
  pull(link.child.block.parentLinks, link);
  addLink(waypoint, link.child, link.relation);
  link.child = waypoint.partners[0];
  waypoint.block.parentLinks.push(link);
  return waypoint.block;
}

function getRowSpan({ union, child }: Link): number {
  return child.block.row - union.block.row;
}

/** Tells whether the child is in the row directly below its parents. */
export function isDirectLink(link: Link): boolean {
  return !link.isCut && getRowSpan(link) === 1;
}

/** Gives each block of a connected `group` its row, from 0. */
export async function assignRows(group: Block[], job: Job): Promise<void> {
  const branches = await pruneBranches(group, job);
  await resolveConflicts(
    group.filter((block) => !branches.has(block)),
    job,
  );
  for (const [block, link] of [...branches].reverse()) alignWith(block, link);
  const topRow = group.reduce((row, block) => Math.min(row, block.row), Infinity);
  for (const block of group) block.row -= topRow;
}

/** Appends to `group` the waypoints of links that span several rows. */
export function addWaypoints(group: Block[]): void {
  // The loop also visits the waypoints that it appends, and splits their links further.
  for (const block of group) {
    for (const link of block.childLinks) {
      if (getRowSpan(link) > 1 && getRowSpan(link) <= MAX_ROW_SPAN) group.push(splitLink(link));
    }
  }
}
