import { getDayRange } from '../dates/day-range';
import { compactItem } from '../editing/form-values';
import { setHomePerson } from '../editing/person-edit';
import { WorkingSet } from '../editing/working-set';
import type { Locale } from '../i18n/locale';
import { UserError } from '../i18n/user-error';
import { getDayGap } from '../matching/weigh-vitals';
import { foldEntry } from '../merging/fold-entries';
import { foldPerson } from '../merging/fold-person';
import type { Citation } from '../model/entry';
import { getPreferredEvent, type LifeEvent, type Participant } from '../model/event';
import { getDisplayName } from '../model/names';
import type { Person } from '../model/person';
import { PlaceResolver } from '../places/place-resolver';
import { createReferencedRecords } from '../records/new-records';
import type { Edit } from '../store/changes';
import type { Tree } from '../store/tree';
import {
  formatRowName,
  getPrincipalRows,
  listRowDetails,
  type HouseholdForm,
  type HouseholdRow,
} from './household-form';
import { HouseholdLinker, type CiteEntry } from './household-linker';
import { PRINCIPAL_ROLES, ROLE_DEFINITIONS } from './roles';
import { getParentRows, listRowLinks } from './row-links';
import { buildRowPerson, type RowContext } from './row-person';
import { parseStatedAge } from './stated-age';

interface EditContext extends RowContext {
  records: WorkingSet;
  places: PlaceResolver;
  placeId?: string;
  /** The id of each row's matched or new person, by row id. */
  personIds: Record<string, string>;
}

function assertValidRows(form: HouseholdForm): void {
  const { recordType, rows } = form;
  const principalCount = getPrincipalRows(form).length;
  // A servant or a lodger may be entered without the head of the household.
  const isPartialCensus = recordType === 'census' && principalCount === 0 && rows.length > 0;
  if (principalCount !== PRINCIPAL_ROLES[recordType].length && !isPartialCensus)
    throw new UserError(`intake:errors.principals.${recordType}`);
  const matchedIds = rows.flatMap(({ personId }) => personId ?? []);
  if (new Set(matchedIds).size < matchedIds.length)
    throw new UserError('intake:errors.matchedTwice');
  const links = listRowLinks(rows);
  const child = rows.find((row) => getParentRows(row, links).length > 2);
  if (child) throw new UserError('intake:errors.tooManyParents', { name: formatRowName(child) });
}

function createCitation({ form, ids }: EditContext, transcription?: string): Citation {
  const { sourceId, page, mediaId } = form;
  const media = mediaId ? [{ id: mediaId, mediaId }] : [];
  return compactItem({ id: ids.createItemId(), sourceId, page, media, transcription });
}

function listParticipants({ form, ids, locale, personIds }: EditContext): Participant[] {
  return form.rows.flatMap((row) => {
    const role = ROLE_DEFINITIONS[row.role].participantRole;
    if (!role) return [];
    const customRole = row.role === 'informant' ? locale.t('intake:role.informant') : undefined;
    return compactItem({ id: ids.createItemId(), role, customRole, personId: personIds[row.id] });
  });
}

/** Builds the census, baptism, marriage or burial itself, as an event of `row` or of the couple. */
function buildRecordEvent(context: EditContext, row?: HouseholdRow): LifeEvent {
  const { form, ids, locale, placeId } = context;
  const isCensus = form.recordType === 'census';
  return compactItem({
    id: ids.createItemId(),
    type: form.recordType,
    date: form.date,
    placeId,
    age: parseStatedAge(row?.age)?.text,
    description:
      isCensus && row && row.role !== 'other' ? locale.t(`intake:role.${row.role}`) : undefined,
    participants: isCensus ? [] : listParticipants(context),
    citations: [createCitation(context)],
  });
}

/** Gives a birth that agrees with the known one its date, so that the two fold instead of becoming alternatives. */
function alignBirth(event: LifeEvent, person: Person): LifeEvent {
  const knownBirth = getPreferredEvent(person, 'birth');
  if (event.type !== 'birth' || !knownBirth) return event;
  const [days, knownDays] = [event.date, knownBirth.date].map(getDayRange);
  const datesAgree = !days || !knownBirth.date || (knownDays && getDayGap(days, knownDays) === 0);
  const placeId = knownBirth.placeId ?? event.placeId;
  if (!datesAgree || (event.placeId ?? placeId) !== placeId) return event;
  return {
    ...knownBirth,
    date: knownBirth.date ?? event.date,
    placeId,
    citations: event.citations,
  };
}

async function savePerson(row: HouseholdRow, context: EditContext): Promise<void> {
  const { form, locale, records, places, personIds } = context;
  const person = buildRowPerson(row, await places.resolvePlace(row.birthplace), context);
  for (const item of [...person.names, ...person.events])
    item.citations = [createCitation(context)];
  const transcription = [formatRowName(row), ...listRowDetails(row, locale.t)].filter(Boolean);
  person.citations = [createCitation(context, transcription.join('; '))];
  if (form.recordType === 'census' || row.role === 'baptised' || row.role === 'deceased')
    person.events.push(buildRecordEvent(context, row));

  if (!row.personId) {
    records.createRecord({ ...person, id: personIds[row.id] });
    return;
  }
  const knownPerson = await records.requireRecord('person', row.personId);
  const events = person.events.map((event) => alignBirth(event, knownPerson));
  records.updateRecord(knownPerson, foldPerson(knownPerson, { ...person, events }));
}

/** Links couples first, so that children join their unions, and siblings last, so that they share those parents. */
async function saveLinks(context: EditContext): Promise<void> {
  const { form, records, personIds } = context;
  const citeEntry: CiteEntry = (entry) =>
    foldEntry(entry, { ...entry, citations: [createCitation(context)] }, entry.id);
  const linker = new HouseholdLinker(records, citeEntry);
  const getIds = (rows: HouseholdRow[]): string[] => rows.map(({ id }) => personIds[id]);
  const links = listRowLinks(form.rows);

  if (form.recordType === 'marriage')
    await linker.linkCouple(getIds(getPrincipalRows(form)), 'married', [buildRecordEvent(context)]);
  for (const { rule, row, target } of links)
    if (rule.kind === 'partner') await linker.linkCouple(getIds([target, row]), rule.familyType);
  for (const child of form.rows) {
    const parentIds = getIds(getParentRows(child, links));
    const relation = links.find(({ row }) => row === child)?.rule.relation;
    if (parentIds.length > 0) await linker.linkChild(personIds[child.id], parentIds, relation);
  }
  for (const { rule, row, target } of links)
    if (rule.kind === 'sibling') await linker.linkSibling(personIds[row.id], personIds[target.id]);
}

/** Builds the one edit that saves a form which `householdSchema` accepts: persons, links, events and citations. */
export async function buildHouseholdEdit(
  tree: Tree,
  form: HouseholdForm,
  locale: Locale,
): Promise<Edit> {
  assertValidRows(form);
  const { ids } = tree;
  const records = new WorkingSet(tree);
  const places = new PlaceResolver(tree);
  const personIds = Object.fromEntries(
    form.rows.map((row) => [row.id, row.personId ?? ids.createUuid()]),
  );
  const placeId = await places.resolvePlace(form.place);
  const context: EditContext = { form, ids, locale, records, places, placeId, personIds };
  for (const row of form.rows) await savePerson(row, context);
  await saveLinks(context);

  const principalId = personIds[(getPrincipalRows(form)[0] ?? form.rows[0]).id];
  if ((await tree.countRecords('person')) === 0) await setHomePerson(records, principalId);
  const name = getDisplayName(await records.requireRecord('person', principalId), locale.t);
  return {
    label: { textKey: `intake:saved.${form.recordType}`, params: { name } },
    changes: [
      ...records.getChanges(),
      ...places.changes,
      ...createReferencedRecords(form.newRecords, [createCitation(context)]),
    ],
  };
}
