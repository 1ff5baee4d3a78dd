import type { TreeGraph } from '../../graph/tree-graph';
import type { CitedEntry } from '../../model/entry';
import type { LifeEvent } from '../../model/event';
import { formatName, getBirthName } from '../../model/names';
import type { Person } from '../../model/person';
import { isLiving } from '../../privacy/living';
import type { Inline, RichText } from '../document';
import type { ReportContext } from '../report-type';
import { toPlainText } from '../rich-text';
import { writeDatePhrase } from './date-phrase';
import { PlaceWriter } from './place-phrase';
import { finishSentence, SentenceWriter, type TemplateValues } from './sentence-writer';

/** Longer descriptions become a sentence of their own instead of a parenthesis. */
const MAX_PARENTHESIS_LENGTH = 60;
/** Census fields that some programs store as a description: "Age: 41; Marital Status: Married". */
const FIELD_LIST = /^[^:;.]{1,40}: [^:]*; [^:;.]{1,40}: /;

export interface SentenceExtras {
  /** The entries whose citations follow the sentence. */
  cited?: (CitedEntry | undefined)[];
  /** The user's own words about the event. A list of fields is not prose, and is left out. */
  details?: string;
}

/** Collects the sentences of one paragraph, and tracks who and what has been mentioned. */
export class Narrator {
  readonly sentences: SentenceWriter;
  readonly places: PlaceWriter;
  private paragraph: Inline[] = [];
  /** The person whom a pronoun would refer to. */
  private topicId?: string;
  private lastStartedWithDate = false;
  /** The full name that the next sentence takes as its subject. */
  private pendingName?: RichText;
  private pendingCited: (CitedEntry | undefined)[] = [];

  constructor(
    readonly context: ReportContext,
    readonly graph: TreeGraph,
  ) {
    this.sentences = new SentenceWriter(context.locale);
    this.places = new PlaceWriter(this.sentences);
  }

  isLiving(personId: string): boolean {
    return isLiving(this.graph, personId, this.context.today);
  }

  /** Returns the key of the present-tense template when all of `personIds` are living. */
  selectTense(key: string, ...personIds: string[]): string {
    return `${key}.${personIds.every((id) => this.isLiving(id)) ? 'present' : 'past'}`;
  }

  getFullName(personId: string | undefined): Inline {
    const person = this.context.records.getPerson(personId);
    if (!person || formatName(getBirthName(person))) return this.context.records.getName(personId);
    return this.sentences.fillPlainTemplate('unnamed', {}, { context: person.sex });
  }

  /** Makes `fullName` the subject of the first sentence about `person`, whichever fact that tells. */
  introducePerson(person: Person, fullName: RichText): void {
    this.topicId = undefined;
    this.lastStartedWithDate = false;
    this.pendingName = fullName;
    this.pendingCited = [person, getBirthName(person)];
  }

  /** Counts the characters of the paragraph so far. */
  getParagraphLength(): number {
    return toPlainText(this.paragraph).length;
  }

  /** Returns a pronoun while `person` remains the topic, and otherwise the first given name. */
  referTo(person: Person): RichText {
    const { pendingName } = this;
    this.pendingName = undefined;
    const pronoun =
      this.topicId === person.id ? this.sentences.grammar.pronouns[person.sex] : undefined;
    this.topicId = person.id;
    return pendingName ?? pronoun ?? this.getShortName(person);
  }

  private getShortName(person: Person): Inline {
    const [firstName] = getBirthName(person)?.given?.split(' ') ?? [];
    const isUsable = firstName?.length > 2 && !/[.?_("]/.test(firstName);
    if (isUsable) return { text: firstName };
    if (formatName(getBirthName(person))) return this.getFullName(person.id);
    return this.sentences.fillPlainTemplate('unnamedSubject', {}, { context: person.sex });
  }

  /** Sets the person whom the next pronoun refers to. Without one, the next sentence uses a name. */
  setTopic(personId?: string): void {
    this.topicId = personId;
  }

  /** Returns the `date`, `place` and `placeName` of `event`, or `there` when `previousEvent` had the same place. */
  describeCircumstances(event: LifeEvent | undefined, previousEvent?: LifeEvent): TemplateValues {
    const date = writeDatePhrase(this.sentences, event?.date);
    const place = this.context.records.getPlace(event);
    if (typeof place === 'string') return { date };
    if (place.placeId === previousEvent?.placeId)
      return { date, there: this.sentences.fillTemplate('there') };
    return { date, ...this.places.mentionPlace(place) };
  }

  /** Moves the date to the front of every other sentence about one `person`, so that they do not all start alike. */
  varyOpening(
    person: Person,
    values: TemplateValues,
    event: LifeEvent | undefined,
  ): TemplateValues {
    this.lastStartedWithDate =
      event?.date?.y !== undefined && this.topicId === person.id && !this.lastStartedWithDate;
    return this.lastStartedWithDate
      ? { ...values, date: undefined, leadingDate: values.date }
      : values;
  }

  /** Adds the sentence of the template `key`, whose subject is `person` unless `values` names another. */
  addSentenceAbout(
    person: Person,
    key: string,
    values: TemplateValues,
    extras?: SentenceExtras,
  ): void {
    const subject = this.referTo(person);
    this.addSentence(
      this.sentences.fillTemplate(key, { subject, ...values }, { context: person.sex }),
      extras,
    );
  }

  addSentence(text: RichText, { cited = [], details = '' }: SentenceExtras = {}): void {
    this.flushPendingName();
    const description = FIELD_LIST.test(details) ? '' : details.replace(/\s+/g, ' ').trim();
    const isParenthesis =
      description && description.length <= MAX_PARENTHESIS_LENGTH && !/[.!?]$/.test(description);
    if (this.paragraph.length > 0) this.paragraph.push(' ');
    this.paragraph.push(...finishSentence([text, isParenthesis ? ` (${description})` : []].flat()));
    if (description && !isParenthesis) this.paragraph.push(' ', ...finishSentence([description]));
    this.paragraph.push(
      ...this.context.notes.citeEntries(...this.pendingCited.splice(0), ...cited),
    );
  }

  /** Returns the sentences so far and starts a new paragraph. */
  takeParagraph(): Inline[] {
    this.flushPendingName();
    const { paragraph } = this;
    this.paragraph = [];
    return paragraph;
  }

  /** Writes the name alone when no sentence took it as its subject. */
  private flushPendingName(): void {
    const { pendingName } = this;
    this.pendingName = undefined;
    if (pendingName) this.addSentence(pendingName);
  }
}
