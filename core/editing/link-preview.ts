import { UserError } from '../i18n/user-error';
import { getMemberIds, type Family } from '../model/family';
import type { Person } from '../model/person';
import type { Tree } from '../store/tree';
import type { RelativeKind } from './link-relatives';
import { applyRelative, type RelativeLink, type RelativeValues } from './relative-form';
import { WorkingSet } from './working-set';

export interface LinkPreview extends RelativeLink {
  kind: RelativeKind;
  personId: string;
  /** `family` before the link; absent for a new family. */
  previousFamily?: Family;
  /** The members of `family` and of the candidates. */
  persons: Map<string, Person>;
}

/** Tries the links of `relatives` in order without saving. Returns each one's outcome or refusal, by its id. */
export async function previewLinks(
  tree: Tree,
  person: Person,
  relatives: RelativeValues[],
): Promise<Map<string, LinkPreview | UserError>> {
  const records = new WorkingSet(tree);
  records.createRecord(person);
  const previews = new Map<string, LinkPreview | UserError>();
  for (const values of relatives) {
    try {
      const link = await applyRelative(records, person.id, values);
      previews.set(values.id, {
        ...link,
        kind: values.kind,
        personId: person.id,
        previousFamily: link.candidates.find(({ id }) => id === link.family.id),
        persons: await records.getRecords(
          'person',
          [link.family, ...link.candidates].flatMap(getMemberIds),
        ),
      });
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      previews.set(values.id, error);
    }
  }
  return previews;
}
