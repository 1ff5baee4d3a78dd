import once from 'lodash/once';
import { getAllLocales } from '../../i18n/all-locales';
import { getPartnerIds, type Family } from '../../model/family';
import { formatName } from '../../model/names';
import type { Person, PersonName } from '../../model/person';
import type { Tree } from '../../store/tree';
import { foldText } from '../../text/fold';
import { isWithheldName } from '../../text/placeholder-name';

/** The persons of a file whom its export reduced to a placeholder. */
export interface MaskedPersons {
  ids: ReadonlySet<string>;
  /** Those whose union with a named person has details, which would be lost without them. */
  requiredIds: ReadonlySet<string>;
}

/** Ours in each language, and the one that other programs write besides "Living". */
const listPlaceholderNames = once((): string[] => [
  ...getAllLocales().map(({ t }) => foldText(t('privacy:living'))),
  'private',
]);

function hasDetails({ events, notes, citations, media }: Person | Family): boolean {
  return [events, notes, citations, media].some((items) => items?.length);
}

/** Other programs replace only the given names: "Living /Smith/". */
function isMaskedName(name: PersonName): boolean {
  return (
    isWithheldName(name.given ?? '') || listPlaceholderNames().includes(foldText(formatName(name)))
  );
}

function isMasked(person: Person): boolean {
  return person.names.every(isMaskedName) && !hasDetails(person);
}

export async function findMaskedPersons(stagingTree: Tree): Promise<MaskedPersons> {
  const names = await stagingTree.names.findNames(listPlaceholderNames());
  const persons = await stagingTree.getRecords(
    'person',
    names.map(({ id }) => id),
  );
  const ids = new Set([...persons.values()].filter(isMasked).map(({ id }) => id));
  const unions = await stagingTree.queries.getFamilies([...ids], ['partner']);
  const requiredIds = unions
    .filter(hasDetails)
    .map(getPartnerIds)
    .filter((partnerIds) => partnerIds.some((id) => !ids.has(id)))
    .flatMap((partnerIds) => partnerIds.filter((id) => ids.has(id)));
  return { ids, requiredIds: new Set(requiredIds) };
}
