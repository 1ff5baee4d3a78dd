export interface FactCell {
  text: string;
  /** The id of the name or event. */
  itemId?: string;
  citationCount?: number;
}

/** One fact of two records, side by side. */
export interface FactRow {
  /** The kind of fact and the right-hand item, such as `event/3`, or the kind alone, such as `sex`. */
  key: string;
  label: string;
  left?: FactCell;
  right?: FactCell;
  /** `same` facts fold into one, even where one side has more details. */
  status: 'same' | 'different' | 'leftOnly' | 'rightOnly';
  /** False for rows that only inform, such as those of relatives. */
  isSelectable: boolean;
}

function getRowKey(kind: string, left?: FactCell, right?: FactCell): string {
  if (right?.itemId) return `${kind}/${right.itemId}`;
  return left?.itemId ? `left/${kind}/${left.itemId}` : kind;
}

function getRowStatus(
  left: FactCell | undefined,
  right: FactCell | undefined,
  areEqual: boolean,
): FactRow['status'] {
  if (!left) return 'rightOnly';
  if (!right) return 'leftOnly';
  return areEqual ? 'same' : 'different';
}

export function createFactRow(
  kind: string,
  label: string,
  left: FactCell | undefined,
  right: FactCell | undefined,
  areEqual = left?.text === right?.text,
): FactRow {
  const status = getRowStatus(left, right, areEqual);
  return { key: getRowKey(kind, left, right), label, left, right, status, isSelectable: true };
}
