import maxBy from 'lodash/maxBy';
import type { Job } from '../../../jobs/job';
import type { Block } from './blocks';

/** Connected blocks that are laid out together. */
interface Cluster {
  blocks: Block[];
  slotCount: number;
  /** The number of links to each neighbouring cluster. */
  linkCounts: Map<Cluster, number>;
}

const THRESHOLD_GROWTH = 1.3;

function addLinkCount(a: Cluster, b: Cluster, count: number): void {
  if (a === b) return;
  const total = (a.linkCounts.get(b) ?? 0) + count;
  a.linkCounts.set(b, total);
  b.linkCounts.set(a, total);
}

async function createClusters(group: Block[], job: Job): Promise<Set<Cluster>> {
  const clusters = new Map<Block, Cluster>();
  for (const block of group) {
    clusters.set(block, { blocks: [block], slotCount: block.slots.length, linkCounts: new Map() });
    if (job.shouldYield()) await job.reportProgress(0);
  }
  for (const [block, cluster] of clusters) {
    for (const { child } of block.childLinks)
      addLinkCount(cluster, clusters.get(child.block) ?? cluster, 1);
    if (job.shouldYield()) await job.reportProgress(0);
  }
  return new Set(clusters.values());
}

/** Prefers many shared links, so that few are cut, and small neighbours, so that sizes stay even. */
function findMergeTarget({ linkCounts }: Cluster): Cluster | undefined {
  return maxBy([...linkCounts], ([neighbor, count]) => count / neighbor.slotCount)?.[0];
}

function mergeClusters(source: Cluster, target: Cluster): void {
  target.blocks.push(...source.blocks);
  target.slotCount += source.slotCount;
  for (const [neighbor, count] of source.linkCounts) {
    neighbor.linkCounts.delete(source);
    addLinkCount(target, neighbor, count);
  }
}

function cutExternalLinks({ blocks }: Cluster): void {
  const members = new Set(blocks);
  for (const block of blocks) {
    for (const link of block.childLinks) link.isCut = !members.has(link.child.block);
    block.childLinks = block.childLinks.filter(({ isCut }) => !isCut);
    block.parentLinks = block.parentLinks.filter(({ union }) => members.has(union.block));
  }
}

/** Cuts links of a connected `group` so that it falls into parts of at least `minSlotCount` slots. */
export async function splitGroup(group: Block[], minSlotCount: number, job: Job): Promise<void> {
  const clusters = await createClusters(group, job);
  // The threshold rises in steps, so that the smallest clusters merge first.
  let threshold = 1;
  while (threshold < minSlotCount) {
    threshold = Math.min(minSlotCount, Math.ceil(threshold * THRESHOLD_GROWTH));
    for (const cluster of clusters) {
      const target = cluster.slotCount < threshold ? findMergeTarget(cluster) : undefined;
      if (!target) continue;
      mergeClusters(cluster, target);
      clusters.delete(cluster);
      if (job.shouldYield()) await job.reportProgress(threshold / minSlotCount);
    }
  }
  for (const cluster of clusters) {
    cutExternalLinks(cluster);
    if (job.shouldYield()) await job.reportProgress(1);
  }
}
