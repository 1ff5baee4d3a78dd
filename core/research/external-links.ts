import { formatPersonName } from '../model/names';
import type { ExternalLink, Person } from '../model/person';
import { updateRecord, type Edit, type EditLabel } from '../store/changes';
import type { Tree } from '../store/tree';
import type { RecordsProvider } from './remote-records';

export function getExternalLink(
  person: Person,
  provider: RecordsProvider,
): ExternalLink | undefined {
  return person.externalLinks?.find((link) => link.provider === provider.id);
}

/** Returns the ids of the tree's linked persons by external id. It scans the tree inside SQLite. */
export async function loadLinkedPersonIds(
  tree: Tree,
  provider: RecordsProvider,
): Promise<Map<string, string>> {
  const personIds = new Map<string, string>();
  for await (const page of tree.readPagesWithText(['"externalLinks"'])) {
    for (const person of page.filter((record) => record.kind === 'person')) {
      for (const link of person.externalLinks ?? []) {
        if (link.provider === provider.id) personIds.set(link.externalId, person.id);
      }
    }
  }
  return personIds;
}

export function createResearchLabel(
  labelName: 'merged' | 'downloaded' | 'unlinked',
  person: Person,
  provider: RecordsProvider,
): EditLabel {
  const name = formatPersonName(person);
  return {
    textKey: `research:edits.${labelName}`,
    params: { provider: provider.name, ...(name ? { name } : { context: 'unnamed' }) },
  };
}

/** The merged facts and their citations stay. */
export function buildUnlinkEdit(person: Person, provider: RecordsProvider): Edit {
  const externalLinks = person.externalLinks?.filter((link) => link.provider !== provider.id);
  return {
    label: createResearchLabel('unlinked', person, provider),
    changes: [updateRecord(person, { ...person, externalLinks })],
  };
}
