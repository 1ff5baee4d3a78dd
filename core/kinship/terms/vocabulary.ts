import type { Lineage } from '../kinship';

export type Gender = 'm' | 'f' | 'neutral';

export type Forms = readonly [masculine: string, feminine: string, neutral?: string];

export type LineageShape = Pick<Lineage, 'up' | 'down' | 'relation' | 'isHalf'>;

/** A tie through a partnership that has its own noun. */
export type Affinity =
  | 'spouse'
  | 'formerSpouse'
  | 'partner'
  | 'formerPartner'
  | 'parentInLaw'
  | 'childInLaw'
  | 'siblingInLaw'
  | 'stepParent'
  | 'stepChild';

interface NounPosition {
  /** The noun owns the next one in a chain, as "wife" does in "wife's uncle". */
  isPossessor: boolean;
  /** The noun takes "your". */
  hasPossessive: boolean;
}

/** One language's system of kinship terms. Systems differ in structure, so they are code, not texts. */
export interface KinshipVocabulary {
  samePerson: string;
  /** Joins the masculine and feminine terms for a person of other or unknown sex. */
  or: string;
  hasNeutralForms?: boolean;
  isPossessorFirst?: boolean;
  affinities: Record<Affinity, Forms>;
  nameLineage(shape: LineageShape, gender: Gender): string;
  inflectNoun(noun: string, gender: Gender, position: NounPosition): string;
}

export function selectForm([masculine, feminine, neutral]: Forms, gender: Gender): string {
  if (gender === 'neutral') return neutral ?? masculine;
  return gender === 'f' ? feminine : masculine;
}

/** Returns the forms of a Spanish, Portuguese or Italian word that ends in -o or -a. */
export function declineStem(stem: string): Forms {
  return [`${stem}o`, `${stem}a`];
}
