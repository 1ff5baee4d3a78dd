import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import { getParentSlot } from '../../../graph/ancestors';
import type { ChildEdge, FamilyNode, PersonNode } from '../../../graph/nodes';
import type { TreeGraph } from '../../../graph/tree-graph';
import type { Job } from '../../../jobs/job';
import { getOtherPartnerId, getRelationToParent, type ChildRelation } from '../../../model/family';

/** The position of one person within a block. A slot without a person is a point on a line. */
export interface Slot {
  person?: PersonNode;
  block: Block;
  /** The distance of its centre from the block's left edge. */
  offset: number;
}

export interface Union {
  family: FamilyNode;
  block: Block;
  /** One or two slots. The last one is further from the middle of the block. */
  partners: Slot[];
  skippedSlotCount: number;
  /** The distance from the block's left edge at which the line to the children starts. */
  offset: number;
  links: Link[];
}

export interface Link {
  union: Union;
  child: Slot;
  relation: ChildRelation;
  /** The layout keeps the ends of such links close. They form a spanning tree of their group. */
  isStructural: boolean;
  /** Its ends are laid out in different groups. Only its union still lists it. */
  isCut: boolean;
}

/** Persons who are joined by partnerships and stand side by side in one row. */
export interface Block {
  slots: Slot[];
  unions: Union[];
  parentLinks: Link[];
  childLinks: Link[];
  /** The link to the parents under whom the block is placed. */
  primaryLink?: Link;
  /** The blocks that primary links join this one to, itself included. */
  tree?: Block[];
  width: number;
  row: number;
  /** The row that the block had in its whole group, when that group was split. */
  rowBeforeSplit?: number;
  x: number;
}

export interface BlockOptions {
  slotWidth: number;
  partnerGap: number;
  /** Puts the man on the left of every couple, even when that separates the partners. */
  keepsMenLeft?: boolean;
}

function createBlock(width: number): Block {
  return {
    slots: [],
    unions: [],
    parentLinks: [],
    childLinks: [],
    primaryLink: undefined,
    tree: undefined,
    width,
    row: 0,
    rowBeforeSplit: undefined,
    x: 0,
  };
}

/** Creates a union on a block without persons: it joins parentless siblings or leads a line across a row. */
export function createPointUnion(family: FamilyNode): Union {
  const block = createBlock(0);
  const union = {
    family,
    block,
    partners: [{ block, offset: 0 }],
    skippedSlotCount: 0,
    offset: 0,
    links: [],
  };
  block.slots = union.partners;
  block.unions = [union];
  return union;
}

export function addLink(union: Union, child: Slot, relation: ChildRelation): void {
  const link = { union, child, relation, isStructural: false, isCut: false };
  union.links.push(link);
  union.block.childLinks.push(link);
  child.block.parentLinks.push(link);
}

export function getX({ block, offset }: Slot | Union): number {
  return block.x + offset;
}

/** Returns 0 for neighbouring partners, and a different level from 1 for each other union of the block. */
export function getBracketLevel(union: Union): number {
  if (union.skippedSlotCount === 0) return 0;
  const bracketedUnions = union.block.unions.filter(({ skippedSlotCount }) => skippedSlotCount > 0);
  return sortBy(bracketedUnions, 'skippedSlotCount').indexOf(union) + 1;
}

/** Positive when the child lies right of its parents. */
export function getLinkDistance({ union, child }: Link): number {
  return getX(child) - getX(union);
}

/** Returns the column of everyone whom partnerships join to `start`, in the order in which they are reached. */
function findPartnerGroup(
  graph: TreeGraph,
  start: PersonNode,
  keepsMenLeft = false,
): Map<PersonNode, number> {
  const columns = new Map([[start, 0]]);
  let [first, last] = [0, 0];
  for (const [person, column] of columns) {
    for (const family of graph.getPartnerFamilies(person.id)) {
      const partner = graph.getPerson(getOtherPartnerId(family, person.id));
      if (!partner || columns.has(partner)) continue;
      const isCentered = column - first === last - column;
      const goesLeft =
        keepsMenLeft || isCentered
          ? getParentSlot(graph, { parent: partner, family }) === 0
          : column - first < last - column;
      columns.set(partner, goesLeft ? --first : ++last);
    }
  }
  for (const [person, column] of columns) columns.set(person, column - first);
  return columns;
}

function createPartnerBlock(
  graph: TreeGraph,
  start: PersonNode,
  { slotWidth, partnerGap, keepsMenLeft }: BlockOptions,
): Block {
  let columns = findPartnerGroup(graph, start);
  if (columns.size > 2) {
    const hub = maxBy([...columns.keys()], ({ id }) => graph.getPartnerFamilies(id).length);
    columns = findPartnerGroup(graph, hub ?? start, keepsMenLeft);
  }
  const pitch = slotWidth + partnerGap;
  const block = createBlock(columns.size * pitch - partnerGap);
  for (const [person, column] of columns)
    block.slots.push({ person, block, offset: column * pitch + slotWidth / 2 });
  return block;
}

function createUnion(family: FamilyNode, partnerSlot: Slot, pitch: number): Union {
  const { block } = partnerSlot;
  const partners = block.slots.filter(
    ({ person }) => person?.id === family.partner1Id || person?.id === family.partner2Id,
  );
  const [inner, outer = inner] = partners;
  const skippedSlotCount = Math.max(
    0,
    Math.round(Math.abs(outer.offset - inner.offset) / pitch) - 1,
  );
  const offset = skippedSlotCount > 0 ? outer.offset : (inner.offset + outer.offset) / 2;
  const union = { family, block, partners, skippedSlotCount, offset, links: [] };
  block.unions.push(union);
  return union;
}

/** Returns `birth` only when the child is the birth child of every partner shown. */
function getRelation({ family, partners }: Union, edge: ChildEdge): ChildRelation {
  const relations = partners.map(({ person }) =>
    person ? getRelationToParent(family, edge, person.id) : 'birth',
  );
  return relations.find((relation) => relation !== 'birth') ?? 'birth';
}

/** Puts every person of `graph` into exactly one block, and links the blocks from parents to children. */
export async function buildBlocks(
  graph: TreeGraph,
  options: BlockOptions,
  job: Job,
): Promise<Block[]> {
  const blocks: Block[] = [];
  const slotsById = new Map<string | undefined, Slot>();
  for (const person of graph.persons.values()) {
    if (slotsById.has(person.id)) continue;
    const block = createPartnerBlock(graph, person, options);
    blocks.push(block);
    for (const slot of block.slots) slotsById.set(slot.person?.id, slot);
    if (job.shouldYield()) await job.reportProgress(slotsById.size / graph.persons.size);
  }
  for (const family of graph.families.values()) {
    const partnerSlot = slotsById.get(family.partner1Id) ?? slotsById.get(family.partner2Id);
    const children = graph.getChildren(family);
    if (!partnerSlot && children.length < 2) continue;
    const union = partnerSlot
      ? createUnion(family, partnerSlot, options.slotWidth + options.partnerGap)
      : createPointUnion(family);
    if (!partnerSlot) blocks.push(union.block);
    for (const edge of children) {
      const child = slotsById.get(edge.childId);
      if (child) addLink(union, child, getRelation(union, edge));
    }
    if (job.shouldYield()) await job.reportProgress(1);
  }
  return blocks;
}
