export type RowProblemKind =
  | 'noName'
  | 'extraCells'
  | 'unreadableDate'
  | 'shortYear'
  | 'futureDate'
  | 'invalidDay'
  | 'notADate'
  | 'unreadableSex'
  | 'duplicateId'
  | 'unknownRelative'
  | 'ambiguousRelative'
  | 'impossibleRelative'
  | 'sameParents'
  | 'ownAncestor';

/** Its message is the text `intake:problems.<kind>` with the parameters `text` and `rows`. */
export interface RowProblem {
  kind: RowProblemKind;
  /** The row's number. */
  line: number;
  /** The cell concerned. */
  text: string;
  /** The numbers of the other rows concerned, as a list to show. */
  rows?: string;
  personId?: string;
}
