import { formatPersonName } from '../model/names';
import type { Person } from '../model/person';
import type { EditLabel } from '../store/changes';

type LabelName =
  | 'personAdded'
  | 'personEdited'
  | 'personDeleted'
  | 'personLinked'
  | 'homePersonSet'
  | 'familyEdited'
  | 'familyDeleted';

/** Creates the label of an edit that concerns `persons`. */
export function createEditLabel(labelName: LabelName, persons: Person[]): EditLabel {
  const name = persons.map(formatPersonName).filter(Boolean).join(' & ');
  return { textKey: `editing:${labelName}`, params: name ? { name } : { context: 'unnamed' } };
}
