import type { ChildRelation, FamilyType } from '../model/family';
import type { Sex } from '../model/person';

interface StepEnds {
  fromId: string;
  toId: string;
  /** The sex of `toId`, whom the step's term names. */
  sex: Sex;
}

/** A route along parent links: up from `fromId` to the common ancestors, then down to `toId`. */
export interface Lineage extends StepEnds {
  type: 'lineage';
  up: number;
  down: number;
  /**
   * One person or a couple. In a direct line it is the elder of the two ends. It is empty when the
   * route runs through siblings whose parents are not recorded.
   */
  ancestorIds: string[];
  /** `fromId` and its ancestors below `ancestorIds`, youngest first. Its length is `up`. */
  fromPath: string[];
  /** `toId` and its ancestors below `ancestorIds`, youngest first. Its length is `down`. */
  toPath: string[];
  /** `birth` only when every link of the route is a birth link. */
  relation: ChildRelation;
  /** True only when the other parents are known to differ. */
  isHalf: boolean;
}

export interface Partnership extends StepEnds {
  type: 'partnership';
  familyId: string;
  familyType: FamilyType;
  isDissolved: boolean;
  /** Either partner's children from after this union, who are not stepchildren of the other. */
  laterChildIds: string[];
}

export type KinshipStep = Lineage | Partnership;

/** One way in which two persons are related: one step, a chain of several, or none for oneself. */
export interface Kinship {
  steps: KinshipStep[];
}

/** Counts the parent and partner links of `kinship`. */
export function getKinshipDistance({ steps }: Kinship): number {
  return steps.reduce((sum, step) => sum + (step.type === 'lineage' ? step.up + step.down : 1), 0);
}
