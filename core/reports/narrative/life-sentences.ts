import groupBy from 'lodash/groupBy';
import lowerFirst from 'lodash/lowerFirst';
import uniq from 'lodash/uniq';
import { formatDate } from '../../dates/format-date';
import { PERSON_EVENT_TYPES, type EventType, type LifeEvent } from '../../model/event';
import type { Person } from '../../model/person';
import { buildTimeline } from '../../profile/timeline';
import type { Inline } from '../document';
import { appendParenthesis, joinRichText } from '../rich-text';
import { writeDatePhrase } from './date-phrase';
import type { Narrator } from './narrator';

/** Told elsewhere, or of no interest in prose. Identity numbers also do not belong in a book. */
const OMITTED_TYPES = new Set<EventType>([
  'birth',
  'stillbirth',
  'baptism',
  'christening',
  'death',
  'burial',
  'cremation',
  'nationalId',
  'socialSecurityNumber',
  'childCount',
  'marriageCount',
]);

/** Each has a template `event.<type>`. */
const NARRATED_TYPES = new Set<EventType>(
  PERSON_EVENT_TYPES.filter((type) => !OMITTED_TYPES.has(type) && type !== 'residence'),
);

/** Tells "Farmer" from "Retired", "Farming" and "Mayor of York", which cannot follow "worked as a". */
function isTradeName(text: string): boolean {
  const rest = text.slice(1);
  return (
    text.split(' ').length <= 3 &&
    rest === rest.toLowerCase() &&
    !/[\d,;:.(/?]|(ing|ed|none|unknown)$/i.test(text)
  );
}

/** Events that read well in one sentence share a key. The key `other` collects those without a sentence. */
function getSentenceKey({ context }: Narrator, event: LifeEvent): string {
  const { id, type, description } = event;
  if (type === 'occupation' && description) return `occupation ${description.toLowerCase()}`;
  if (type === 'residence' && context.records.getPlace(event))
    return description ? `residence ${id}` : `residence ${event.placeId}`;
  const hasSentence =
    NARRATED_TYPES.has(type) || ((type === 'religion' || type === 'title') && description);
  return hasSentence ? `${type} ${id}` : 'other';
}

function listDates({ sentences }: Narrator, events: LifeEvent[]): Inline[] {
  return sentences.joinList(uniq(events.map(({ date }) => writeDatePhrase(sentences, date))));
}

/** Tells of a lasting state. It is in the present tense when the person is living and no date ends it. */
function narrateState(
  narrator: Narrator,
  person: Person,
  key: string,
  events: LifeEvent[],
  value?: string,
): void {
  const [event] = events;
  const isCurrent = events.every(({ date }) => !date);
  const values = {
    ...narrator.describeCircumstances(event),
    date: listDates(narrator, events),
    value,
  };
  const hasOnePlace = events.every(({ placeId }) => placeId === event.placeId);
  const shownValues = hasOnePlace ? values : { ...values, place: undefined };
  narrator.addSentenceAbout(
    person,
    isCurrent ? narrator.selectTense(key, person.id) : `${key}.past`,
    events.length === 1 ? narrator.varyOpening(person, shownValues, event) : shownValues,
    { cited: events, details: value ? undefined : event.description },
  );
}

/** Lists events that have no sentence of their own, such as custom ones, with all that they record. */
export function narrateOtherEvents(narrator: Narrator, events: LifeEvent[]): void {
  const { records, locale } = narrator.context;
  const items = events.map((event) => {
    const { placeName } = narrator.describeCircumstances(event);
    const item = narrator.sentences.fillTemplate('otherEvent', {
      label: records.getEventLabel(event),
      value: event.description?.replace(/\.$/, ''),
    });
    return appendParenthesis(item, joinRichText([formatDate(event.date, locale), placeName], ', '));
  });
  if (items.length > 0)
    narrator.addSentence(
      narrator.sentences.fillTemplate('otherEvents', { list: joinRichText(items, '; ') }),
      { cited: events },
    );
}

function narrateEvents(narrator: Narrator, person: Person, events: LifeEvent[]): void {
  const [event] = events;
  const { type, description = '' } = event;
  if (type === 'occupation' && isTradeName(description)) {
    const trade = narrator.sentences.grammar.capitalizesNouns
      ? description
      : lowerFirst(description);
    narrateState(narrator, person, 'trade', events, trade);
  } else if (type === 'occupation' || type === 'religion' || type === 'title') {
    narrateState(narrator, person, `fact.${type}`, events, description);
  } else if (type === 'residence') {
    narrateState(narrator, person, 'residence', events);
  } else {
    const values = narrator.describeCircumstances(event);
    const startsWithSubject = type !== 'probate';
    narrator.addSentenceAbout(
      person,
      `event.${type}`,
      startsWithSubject ? narrator.varyOpening(person, values, event) : values,
      { cited: events, details: description },
    );
  }
}

/** Tells of the events between birth and death, in the order of the person's life. */
export function narrateLife(narrator: Narrator, person: Person): void {
  const isNarrated = ({ type }: LifeEvent): boolean =>
    !OMITTED_TYPES.has(type) && type !== 'probate';
  if (!person.events.some(isNarrated)) return;
  const events = buildTimeline(person, [])
    .map(({ event }) => event)
    .filter(isNarrated);
  const { other = [], ...groups } = groupBy(events, (event) => getSentenceKey(narrator, event));
  for (const group of Object.values(groups)) narrateEvents(narrator, person, group);
  narrateOtherEvents(
    narrator,
    other.filter(({ date, placeId, description }) => date ?? placeId ?? description),
  );
}

export function narrateProbate(narrator: Narrator, person: Person): void {
  for (const event of person.events)
    if (event.type === 'probate') narrateEvents(narrator, person, [event]);
}
