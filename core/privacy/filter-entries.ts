import type { Citation, CitedEntry, Entry } from '../model/entry';
import type { EventOwner, LifeEvent } from '../model/event';
import type { FilterContext } from './filter-context';
import { filterImportedDetails, isDnaLabel, removeUnreadTags } from './filter-unread';

/** Blanks private names in the text `fields` of `target`. */
export function blankFields<Field extends string>(
  target: Partial<Record<NoInfer<Field>, string>>,
  fields: readonly Field[],
  { exclusions, blanker }: FilterContext,
): void {
  if (!exclusions.isRestricted) return;
  for (const field of fields) {
    const text = target[field];
    if (text !== undefined) target[field] = blanker.blankText(text);
  }
}

/**
 * Returns the items that are not hidden and that `isKept` accepts, each with its annotations filtered.
 * It reuses the array `items`, since it runs for every collection of an export.
 */
export function filterItems<Item extends Entry>(
  items: Item[],
  context: FilterContext,
  isKept?: (item: Item) => boolean,
): Item[] {
  let keptCount = 0;
  for (let index = 0; index < items.length; index++) {
    const item = items[index];
    if ((item.hiddenFromExport && !context.includeHidden) || (isKept && !isKept(item))) continue;
    filterAnnotations(item, context);
    items[keptCount++] = item;
  }
  return keptCount === items.length ? items : items.slice(0, keptCount);
}

function filterCitations(citations: Citation[], context: FilterContext): Citation[] {
  const keptCitations = filterItems(
    citations,
    context,
    ({ sourceId }) => !context.exclusions.isRemoved(sourceId),
  );
  for (const citation of keptCitations)
    blankFields(citation, ['sourceText', 'page', 'transcription'], context);
  return keptCitations;
}

/** Filters the notes, media links, citations and imported details of `entry`, at any depth. */
export function filterAnnotations(entry: CitedEntry, context: FilterContext): void {
  filterImportedDetails(entry, context);
  if (entry.notes) {
    entry.notes = filterItems(entry.notes, context);
    for (const note of entry.notes) blankFields(note, ['text'], context);
  }
  entry.media &&= filterItems(
    entry.media,
    context,
    ({ mediaId }) => !context.exclusions.isRemoved(mediaId),
  );
  entry.citations &&= filterCitations(entry.citations, context);
}

function isDnaFact({ customLabel, gedcomHints }: LifeEvent): boolean {
  return isDnaLabel(customLabel) || isDnaLabel(gedcomHints?.tag);
}

function filterEventDetails(event: LifeEvent, context: FilterContext): void {
  const { exclusions } = context;
  if (event.participants) {
    event.participants = filterItems(
      event.participants,
      context,
      ({ personId }) => !exclusions.isWithheld(personId),
    );
    for (const participant of event.participants)
      blankFields(participant, ['name', 'customRole'], context);
  }
  if (!exclusions.isRestricted) return;
  blankFields(event, ['customLabel', 'description', 'age', 'cause'], context);
  // Only an unreadable date or a date phrase is free text.
  if (event.date && (event.date.y === undefined || event.date.raw.includes('(')))
    event.date.raw = context.blanker.blankText(event.date.raw, 2);
  if (exclusions.isRemoved(event.placeId)) {
    event.placeId = undefined;
    removeUnreadTags(event, ['PLAC', 'MAP', 'ADDR']);
  }
}

export function filterEvents(owner: EventOwner, context: FilterContext): void {
  const events = filterItems(
    owner.events,
    context,
    (event) => context.includeDna || !isDnaFact(event),
  );
  for (const event of events) filterEventDetails(event, context);
  owner.events = events;
  owner.preferredEvents &&= owner.preferredEvents.filter(({ eventId }) =>
    events.some(({ id }) => id === eventId),
  );
}
