import type { ChildLink, ChildRelation } from '../../model/family';
import { createSpellingLookup } from './field';

export type Relations = Pick<ChildLink, 'relToP1' | 'relToP2'>;

export interface RelationLine {
  tag: string;
  value: string;
}

/** The first spellings are those of Family Tree Maker, which most programs read. */
const RELATION_SPELLINGS: Record<ChildRelation, string[]> = {
  birth: ['Natural', 'birth', 'biological'],
  adopted: ['Adopted', 'adoptive', 'adoption'],
  step: ['Step', 'stepchild'],
  foster: ['Foster'],
  other: ['Other'],
};
const findRelation = createSpellingLookup(RELATION_SPELLINGS);

const RELATION_TAGS = new Set(['PEDI', '_PEDI', '_FREL', '_MREL', '_PEDH', '_PEDW']);
const PARENT_SUFFIX = /\((father|mother)\)\s*$/i;

export function isRelationLine({ tag }: RelationLine): boolean {
  return RELATION_TAGS.has(tag);
}

function isAboutBothParents({ tag, value }: RelationLine): boolean {
  return (tag === 'PEDI' || tag === '_PEDI') && !PARENT_SUFFIX.test(value);
}

function parseRelation(line: RelationLine | undefined): ChildRelation | undefined {
  const text = line?.value.replace(PARENT_SUFFIX, '').trim();
  if (!text || /^unknown$/i.test(text)) return undefined;
  return findRelation(text) ?? 'other';
}

/**
 * Reads a child's relations from the `lines` under FAMC and CHIL and from `adopters`, the values of
 * ADOP.FAMC.ADOP. A line about one parent outranks an adoption event, which outranks PEDI.
 */
export function parseRelations(lines: RelationLine[], adopters: string[]): Relations {
  const fatherLine = lines.find(
    ({ tag, value }) => tag === '_FREL' || tag === '_PEDH' || /\(father\)/i.test(value),
  );
  const motherLine = lines.find(
    ({ tag, value }) => tag === '_MREL' || tag === '_PEDW' || /\(mother\)/i.test(value),
  );
  const commonRelation = parseRelation(lines.find(isAboutBothParents));
  // PEDI may only repeat what the line about one parent says.
  const isRepetition = [fatherLine, motherLine].some(
    (line) => parseRelation(line) === commonRelation,
  );
  const pedigree = isRepetition ? undefined : commonRelation;
  const getRelation = (
    line: RelationLine | undefined,
    otherParent: string,
  ): ChildRelation | undefined => {
    if (adopters.some((adopter) => adopter !== otherParent))
      return parseRelation(line) ?? 'adopted';
    return (
      parseRelation(line) ?? (adopters.length > 0 && pedigree === 'adopted' ? undefined : pedigree)
    );
  };
  return { relToP1: getRelation(fatherLine, 'WIFE'), relToP2: getRelation(motherLine, 'HUSB') };
}

/** Returns the standard PEDI value, which cannot tell the parents apart and has no word for step. */
export function formatPedigree({ relToP1, relToP2 }: Relations): string | undefined {
  if (relToP1 === 'adopted' || relToP2 === 'adopted') return 'adopted';
  if (relToP1 === 'foster' || relToP2 === 'foster') return 'foster';
  return relToP1 === 'birth' && relToP2 === 'birth' ? 'birth' : undefined;
}

/** Lists the lines about each parent, which are needed when PEDI does not say everything. */
export function listParentLines(relations: Relations): RelationLine[] {
  const { relToP1, relToP2 } = relations;
  const lines: RelationLine[] = [];
  if (relToP1 === relToP2 && relToP1 === formatPedigree(relations)) return lines;
  if (relToP1) lines.push({ tag: '_FREL', value: RELATION_SPELLINGS[relToP1][0] });
  if (relToP2) lines.push({ tag: '_MREL', value: RELATION_SPELLINGS[relToP2][0] });
  return lines;
}

/** Lists the lines that export writes under FAMC. */
export function listPedigreeLines(relations: Relations): RelationLine[] {
  const pedigree = formatPedigree(relations);
  const parentLines = listParentLines(relations);
  return pedigree ? [{ tag: 'PEDI', value: pedigree }, ...parentLines] : parentLines;
}

/** Returns the value of ADOP.FAMC.ADOP, or undefined when neither parent adopted the child. */
export function formatAdopter({ relToP1, relToP2 }: Relations): string | undefined {
  if (relToP1 === 'adopted') return relToP2 === 'adopted' ? 'BOTH' : 'HUSB';
  return relToP2 === 'adopted' ? 'WIFE' : undefined;
}

export function serializeRelations({ relToP1, relToP2 }: Relations): string {
  return `${relToP1} ${relToP2}`;
}
