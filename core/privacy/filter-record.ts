import { decodePercentEscapes } from '../gedcom/media-paths';
import { getPreferredEvent } from '../model/event';
import type { Family } from '../model/family';
import type { Person } from '../model/person';
import type { Place } from '../model/place';
import type { RecordKind, RecordOfKind, TreeRecord, UnreadRecord } from '../model/record';
import type { TreeSettings } from '../model/tree-settings';
import type { FilterContext } from './filter-context';
import { blankFields, filterAnnotations, filterEvents, filterItems } from './filter-entries';
import { removeExcludedPartners } from './filter-links';
import { blankPersonName } from './filter-names';
import {
  isPrivateNode,
  pointsToWithheldRecord,
  removeUnreadPointers,
  removeUnreadTags,
} from './filter-unread';

const EXPORTED_KINDS = [
  'settings',
  'person',
  'family',
  'place',
  'source',
  'media',
  'todo',
  'unread',
] as const;
const EXPORTED_KIND_SET = new Set<RecordKind>(EXPORTED_KINDS);

type ExportedRecord = RecordOfKind<(typeof EXPORTED_KINDS)[number]>;

function hasExportedKind(record: TreeRecord): record is ExportedRecord {
  return EXPORTED_KIND_SET.has(record.kind);
}

function filterPerson(person: Person, context: FilterContext): Person {
  const { exclusions, livingName } = context;
  if (exclusions.isMasked(person.id))
    return {
      kind: 'person',
      id: person.id,
      sex: 'u',
      names: [{ id: 'living', given: livingName }],
      events: [],
    };

  const hadPortraitLink = hasPortraitLink(person);
  filterAnnotations(person, context);
  filterEvents(person, context);
  for (const familyId of exclusions.hiddenParentFamilyIds.get(person.id) ?? []) {
    for (const entry of [person, ...person.events]) removeUnreadPointers(entry, familyId);
  }
  person.names = filterItems(person.names, context);
  for (const name of person.names) blankPersonName(name, context);
  if (!person.names.some(({ id }) => id === person.primaryNameId))
    person.primaryNameId &&= undefined;
  if (exclusions.isRemoved(person.portraitMediaId) || (hadPortraitLink && !hasPortraitLink(person)))
    person.portraitMediaId = undefined;
  person.dnaTests &&= context.includeDna ? filterItems(person.dnaTests, context) : undefined;
  for (const test of person.dnaTests ?? []) blankFields(test, ['matchName', 'lab'], context);
  return person;
}

function hasPortraitLink({ media, portraitMediaId }: Person): boolean {
  return media?.some(({ mediaId }) => mediaId === portraitMediaId) ?? false;
}

function filterFamily(storedFamily: Family, context: FilterContext): Family {
  const { exclusions } = context;
  const { kind, id, partner1Id, partner2Id, children } = storedFamily;
  const family: Family = exclusions.hasPrivateUnion(storedFamily)
    ? { kind, id, partner1Id, partner2Id, children, type: 'unknown', events: [] }
    : storedFamily;

  const hadMarriage = getPreferredEvent(family, 'marriage') !== undefined;
  filterAnnotations(family, context);
  filterEvents(family, context);
  if (hadMarriage && !getPreferredEvent(family, 'marriage')) family.type = 'unknown';
  family.children = filterItems(
    children,
    context,
    ({ childId }) => !exclusions.isRemoved(childId),
  ).map((link) =>
    exclusions.isMasked(link.childId)
      ? { id: link.id, childId: link.childId, order: link.order }
      : link,
  );
  // These structures hold a partner's details, such as the age at marriage.
  for (const [tag, partnerId] of [
    ['HUSB', partner1Id],
    ['WIFE', partner2Id],
  ] as const) {
    if (!exclusions.isRemoved(partnerId)) continue;
    for (const entry of [family, ...family.events]) removeUnreadTags(entry, [tag]);
  }
  removeExcludedPartners(family, exclusions);
  return family;
}

function filterPlace(place: Place, context: FilterContext): void {
  place.altNames &&= filterItems(place.altNames, context);
  for (const entry of [place, ...(place.altNames ?? [])])
    entry.name = context.blanker.blankPlaceName(entry.name);
}

/** Blanks private names in a path or URL, also where they are percent-encoded. */
function blankAddress(address: string, { blanker }: FilterContext): string {
  const decoded = decodePercentEscapes(address);
  const blanked = blanker.blankText(decoded);
  return blanked === decoded ? address : blanked;
}

function filterSettings(settings: TreeSettings, context: FilterContext): void {
  const { exclusions, blanker } = context;
  blankFields(settings, ['name', 'authorNote'], context);
  if (settings.authorName && blanker.blankText(settings.authorName) !== settings.authorName) {
    // The author's note and the submitter record hold this person's contact details.
    settings.authorName = undefined;
    settings.authorNote = undefined;
    removeUnreadTags(settings, ['SUBM']);
  }
  if (!context.includeHidden) delete settings.gedcomHints?.privacyBrackets;
  if (exclusions.isRemoved(settings.homePersonId)) settings.homePersonId = undefined;
  if (exclusions.isRemoved(settings.crestMediaId)) settings.crestMediaId = undefined;
}

function isPrivateUnreadRecord(
  { tag, importedId, unread = [] }: UnreadRecord,
  context: FilterContext,
): boolean {
  if (isPrivateNode({ tag, children: unread }, context)) return true;
  // A record without an xref, such as GenoPro's PEDIGREELINK, only describes what it points to.
  return importedId === undefined && unread.some((node) => pointsToWithheldRecord(node, context));
}

/**
 * Returns what may leave the device of `record`, or undefined when nothing may. It modifies
 * `record`, which must be a fresh copy from the store.
 */
export function filterRecord(record: TreeRecord, context: FilterContext): TreeRecord | undefined {
  // The plausibility report leaves out dismissed warnings. No writer prints a dismissal.
  if (record.kind === 'dismissal') return record;
  if (!hasExportedKind(record) || context.exclusions.isRemoved(record.id)) return undefined;
  if (record.hiddenFromExport && !context.includeHidden) return undefined;
  switch (record.kind) {
    case 'person':
      return filterPerson(record, context);
    case 'family':
      return filterFamily(record, context);
    case 'place':
      filterPlace(record, context);
      break;
    case 'settings':
      filterSettings(record, context);
      break;
    case 'source':
      blankFields(record, ['title', 'author', 'repository', 'publication', 'text'], context);
      record.url &&= blankAddress(record.url, context);
      break;
    case 'media':
      blankFields(record, ['caption'], context);
      record.originalPath &&= blankAddress(record.originalPath, context);
      break;
    case 'todo':
      if (context.exclusions.isWithheld(record.personId)) return undefined;
      blankFields(record, ['title'], context);
      break;
    case 'unread':
      if (!context.includeUnread || isPrivateUnreadRecord(record, context)) return undefined;
      blankFields(record, ['value'], context);
      break;
  }
  filterAnnotations(record, context);
  return record;
}
