import sortBy from 'lodash/sortBy';
import { getSortDay, MAX_DAY, MIN_DAY } from '../dates/day-range';
import { formatDate } from '../dates/format-date';
import { formatLifeYears } from '../dates/format-years';
import type { Locale } from '../i18n/locale';
import {
  areEqualEvents,
  areEqualNames,
  isSingularEvent,
  normalizeText,
} from '../merging/equal-facts';
import type { CitedEntry } from '../model/entry';
import { getPreferredEvent, type LifeEvent } from '../model/event';
import { getEventLabel } from '../model/event-label';
import { formatName, getDisplayName, getPrimaryName } from '../model/names';
import type { Person, PersonName } from '../model/person';
import { formatPlaceName } from '../places/place-names';
import { createFactRow, type FactCell, type FactRow } from './fact-row';
import { RELATIVE_KINDS } from './match-profile';
import type { MatchSubject } from './match-subject';

type ItemPair<Item> = [left: Item | undefined, right: Item | undefined];

const NO_BREAK_SPACE = '\u00a0';

/** Pairs the items by each of `tests` in turn. Every item occurs once. */
function pairItems<Item>(
  left: Item[],
  right: Item[],
  tests: ((a: Item, b: Item) => boolean)[],
): ItemPair<Item>[] {
  const unpaired = [...right];
  const counterparts = new Map<Item, Item>();
  for (const isPair of tests) {
    for (const item of left.filter((leftItem) => !counterparts.has(leftItem))) {
      const index = unpaired.findIndex((other) => isPair(item, other));
      if (index >= 0) counterparts.set(item, unpaired.splice(index, 1)[0]);
    }
  }
  return [
    ...left.map((item): ItemPair<Item> => [item, counterparts.get(item)]),
    ...unpaired.map((item): ItemPair<Item> => [undefined, item]),
  ];
}

function createCell(item: CitedEntry, lines: (string | undefined)[]): FactCell {
  return {
    itemId: item.id,
    text: lines.filter(Boolean).join('\n'),
    citationCount: item.citations?.length,
  };
}

function compareNames(left: Person, right: Person, { t }: Locale): FactRow[] {
  const listNames = (person: Person): PersonName[] =>
    sortBy(person.names, (name) => name !== getPrimaryName(person));
  const describeName = (name: PersonName | undefined): FactCell | undefined =>
    name &&
    createCell(name, [[name.prefix, formatName(name)].filter(Boolean).join(' '), name.nickname]);
  const arePrimary = (a: PersonName, b: PersonName): boolean =>
    a === getPrimaryName(left) && b === getPrimaryName(right);
  return pairItems(listNames(left), listNames(right), [areEqualNames, arePrimary]).map(([a, b]) =>
    createFactRow(
      'name',
      t('matching:facts.name'),
      describeName(a),
      describeName(b),
      a && b && areEqualNames(a, b),
    ),
  );
}

/** Returns the events, preferred ones first, with place names in place of ids. */
function listComparableEvents({
  person,
  placeNames,
}: MatchSubject): (LifeEvent & { placeName?: string })[] {
  return sortBy(person.events, (event) => event !== getPreferredEvent(person, event.type)).map(
    (event) => {
      const placeName = event.placeId && placeNames[event.placeId];
      return { ...event, placeName, placeId: normalizeText(placeName) };
    },
  );
}

function getLifeOrder(event: LifeEvent | undefined): number {
  if (event?.type === 'birth') return MIN_DAY;
  if (event?.type === 'death') return MAX_DAY + 1;
  if (event?.type === 'burial' || event?.type === 'cremation') return MAX_DAY + 2;
  return getSortDay(event?.date) ?? MAX_DAY;
}

function compareEvents(left: MatchSubject, right: MatchSubject, locale: Locale): FactRow[] {
  const describeEvent = (
    event: (LifeEvent & { placeName?: string }) | undefined,
  ): FactCell | undefined => {
    if (!event) return undefined;
    const lines = [
      event.description,
      formatDate(event.date, locale),
      event.placeName && formatPlaceName(event.placeName),
      event.age,
      event.cause,
    ];
    return createCell(event, lines.some(Boolean) ? lines : [locale.t('matching:facts.noDetails')]);
  };
  const areAlternatives = (a: LifeEvent, b: LifeEvent): boolean =>
    a.type === b.type && isSingularEvent(a.type);
  const pairs = pairItems(listComparableEvents(left), listComparableEvents(right), [
    areEqualEvents,
    areAlternatives,
  ]);
  return sortBy(pairs, ([a, b]) => getLifeOrder(a ?? b)).map(([a, b]) => {
    const label = getEventLabel((a ?? b) as LifeEvent, locale.t);
    return createFactRow(
      'event',
      label,
      describeEvent(a),
      describeEvent(b),
      a && b && areEqualEvents(a, b),
    );
  });
}

function describeRelatives(relatives: Person[] | undefined, locale: Locale): FactCell | undefined {
  const lines = (relatives ?? []).map((relative) => {
    const name = getDisplayName(relative, locale.t);
    const years = formatLifeYears(relative, locale);
    return years ? `${name} (${years.replace(/ /g, NO_BREAK_SPACE)})` : name;
  });
  return lines.length > 0 ? { text: lines.join('\n') } : undefined;
}

/** Lines up the names, sex, events and relatives of two persons for a side-by-side view. */
export function comparePersons(left: MatchSubject, right: MatchSubject, locale: Locale): FactRow[] {
  const { t } = locale;
  const describeSex = ({ sex }: Person): FactCell | undefined =>
    sex === 'u' ? undefined : { text: t(`model:sex.${sex}`) };
  const rows = [
    ...compareNames(left.person, right.person, locale),
    createFactRow(
      'sex',
      t('matching:facts.sex'),
      describeSex(left.person),
      describeSex(right.person),
    ),
    ...compareEvents(left, right, locale),
    ...RELATIVE_KINDS.map((kind) => ({
      ...createFactRow(
        kind,
        t(`matching:facts.${kind}`),
        describeRelatives(left[kind], locale),
        describeRelatives(right[kind], locale),
      ),
      isSelectable: false,
    })),
  ];
  return rows.filter((row) => row.left || row.right);
}

/** Returns the right-hand person of a comparison with only the names, sex and events of `selectedKeys`. */
export function pickFacts(right: Person, selectedKeys: ReadonlySet<string>): Person {
  return {
    ...right,
    sex: selectedKeys.has('sex') ? right.sex : 'u',
    names: right.names.filter(({ id }) => selectedKeys.has(`name/${id}`)),
    events: right.events.filter(({ id }) => selectedKeys.has(`event/${id}`)),
  };
}
