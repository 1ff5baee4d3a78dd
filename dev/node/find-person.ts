import type { Person } from '@kinbough/core/model/person';
import type { Tree } from '@kinbough/core/store/tree';

/** Returns the person whose id in the imported file was `importedId`. */
export async function findImportedPerson(
  tree: Tree,
  importedId: string | undefined,
): Promise<Person> {
  if (!importedId) throw new Error('This job needs the id of a person, such as I1.');
  const records = await tree.queries.findReferrers(importedId);
  const person = records
    .filter((record) => record.kind === 'person')
    .find((record) => record.importedId === importedId);
  if (!person) throw new Error(`The file has no person with the id ${importedId}.`);
  return person;
}

/** Returns a function that maps any of `personIds` to the person's id in the imported file. */
export async function loadImportedIds(
  tree: Tree,
  personIds: Iterable<string>,
): Promise<(personId: string) => string> {
  const persons = await tree.getRecords('person', personIds);
  return (personId) => persons.get(personId)?.importedId ?? personId;
}
