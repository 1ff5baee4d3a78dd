import { formatDate } from '../../dates/format-date';
import { formatLifeYears, formatVitalDate, getYear } from '../../dates/format-years';
import type { Locale } from '../../i18n/locale';
import { UserError } from '../../i18n/user-error';
import type { Job } from '../../jobs/job';
import type { LifeEvent } from '../../model/event';
import { getEventLabel } from '../../model/event-label';
import { getPartnerIds, type Family } from '../../model/family';
import { formatName, formatSurname, getBirthName } from '../../model/names';
import type { Person } from '../../model/person';
import { getPlaceNameInYear, type Place } from '../../model/place';
import { formatPlaceName } from '../../places/place-names';
import { readRecordsInPages, type TreeReader } from '../../store/tree-reader';
import { foldText } from '../../text/fold';
import { normalizeName } from '../../text/normalize-name';
import { isPlaceholderName } from '../../text/placeholder-name';
import type { Inline, RichText, Span } from '../document';
import { appendParenthesis, joinRichText } from '../rich-text';

/** Sorts after every letter, so that persons without a surname come last. */
const LAST_CHARACTER = '\uffff';

export function getNameSortKey(person: Person): string {
  const name = getBirthName(person);
  const surname = name?.surname ?? '';
  return foldText(`${isPlaceholderName(surname) ? LAST_CHARACTER : surname}  ${name?.given ?? ''}`);
}

/** Formats "Surname, Given names". The result is empty for an unnamed person. */
export function formatSurnameFirst(person: Person): string {
  const name = getBirthName(person);
  const givenNames = [name?.given, name?.suffix].filter(Boolean).join(' ');
  return normalizeName([formatSurname(name), givenNames].filter(Boolean).join(', '));
}

/** The records that one report has read, and their wording. Reports name persons by birth name. */
export class ReportRecords {
  readonly persons = new Map<string, Person>();
  readonly families = new Map<string, Family>();
  readonly places = new Map<string, Place>();
  /** Translates a key without parameters. */
  readonly getLabel: (key: string) => string;
  private readonly names = new Map<string, Span>();
  private readonly placeSpans = new Map<string, Span>();

  constructor(
    private readonly reader: TreeReader,
    private readonly locale: Locale,
  ) {
    this.getLabel = locale.t;
  }

  async loadPersons(ids: Iterable<string>, job: Job): Promise<void> {
    const missingIds = Array.from(new Set(ids)).filter((id) => !this.persons.has(id));
    for await (const page of readRecordsInPages(this.reader, 'person', missingIds, job)) {
      for (const person of page) {
        this.persons.set(person.id, person);
        this.addName(person);
      }
    }
  }

  async loadFamilies(ids: Iterable<string>, job: Job): Promise<void> {
    for await (const page of readRecordsInPages(this.reader, 'family', Array.from(ids), job)) {
      for (const family of page) this.families.set(family.id, family);
    }
  }

  /** Loads the places of the loaded persons and families. */
  async loadUsedPlaces(job: Job): Promise<void> {
    const ids = new Set<string>();
    for (const owners of [this.persons, this.families]) {
      for (const { events } of owners.values()) {
        for (const { placeId } of events) if (placeId) ids.add(placeId);
      }
    }
    for await (const page of readRecordsInPages(this.reader, 'place', Array.from(ids), job)) {
      for (const place of page) this.places.set(place.id, place);
    }
  }

  async loadAllPlaces(job: Job): Promise<void> {
    for await (const page of this.reader.readPages('place')) {
      for (const place of page) this.places.set(place.id, place);
      await job.reportProgress(0);
    }
  }

  /** Keeps only the name of `person`, for lists that cannot hold every record. */
  addName(person: Person): void {
    const text = formatName(getBirthName(person)) || this.getLabel('model:unnamed');
    this.names.set(person.id, { text, personId: person.id });
  }

  /** @throws UserError when no person is chosen, or when the person is deleted or hidden from export. */
  requirePerson(personId: string | undefined): Person {
    const person = this.getPerson(personId);
    if (!person)
      throw new UserError(personId ? 'reports:errors.personMissing' : 'reports:errors.noPerson');
    return person;
  }

  getPerson(personId: string | undefined): Person | undefined {
    return personId === undefined ? undefined : this.persons.get(personId);
  }

  /** Returns '' for a person who is absent. */
  getName(personId: string | undefined): Inline {
    return this.names.get(personId ?? '') ?? '';
  }

  getNames(personIds: readonly string[], separator = ' & '): Inline[] {
    return joinRichText(
      personIds.map((id) => this.getName(id)),
      separator,
    );
  }

  /** Returns the name of a person, or the names of a family's partners. */
  getOwnerNames(owner: Person | Family): RichText {
    return owner.kind === 'person' ? this.getName(owner.id) : this.getNames(getPartnerIds(owner));
  }

  getNameWithYears(personId: string | undefined): Inline[] {
    const person = this.getPerson(personId);
    return appendParenthesis(
      this.getName(personId),
      person && formatLifeYears(person, this.locale),
    );
  }

  /** Returns the place of `event` under the name that it had at the time. */
  getPlace(event: Pick<LifeEvent, 'placeId' | 'date'> | undefined): Inline {
    const place = this.places.get(event?.placeId ?? '');
    if (!place) return '';
    const name = place.altNames ? getPlaceNameInYear(place, getYear(event?.date)) : place.name;
    const key = name === place.name ? place.id : place.id + name;
    const span = this.placeSpans.get(key) ?? {
      text: formatPlaceName(name),
      placeId: place.id,
    };
    this.placeSpans.set(key, span);
    return span.text && span;
  }

  getEventLabel(event: Pick<LifeEvent, 'type' | 'customLabel'>): string {
    return getEventLabel(event, this.getLabel);
  }

  /** Formats the full date of a birth or death, labelling a baptism or burial that substitutes. */
  getVitalDate(event: LifeEvent | undefined): string {
    return formatVitalDate(event, this.locale, formatDate);
  }

  getDateAndPlace(event: LifeEvent | undefined): Inline[] {
    return joinRichText([formatDate(event?.date, this.locale), this.getPlace(event)], ', ');
  }
}
