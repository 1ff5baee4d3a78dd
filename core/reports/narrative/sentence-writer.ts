import upperFirst from 'lodash/upperFirst';
import { contractWords } from '../../i18n/contractions';
import type { Locale } from '../../i18n/locale';
import type { Inline, RichText } from '../document';
import { hasText, toInlines, toPlainText } from '../rich-text';
import { GRAMMARS, type Grammar } from './grammar';

export type TemplateValues = Record<string, RichText | undefined>;

export interface TemplateVariant {
  context?: string;
  count?: number;
}

/** Literal text at even indices, and the names of values at odd ones. */
interface Segment {
  tokens: string[];
  isOptional: boolean;
}

const MAX_SPELLED_NUMBER = 12;

function parseTemplate(template: string): Segment[] {
  return template.split(/\[(.*?)\]/).map((segment, index) => ({
    tokens: segment.split(/\{\{(\w+)\}\}/),
    isOptional: index % 2 === 1,
  }));
}

/**
 * Fills the templates of the `narrative` namespace with rich text. A part in square brackets is
 * dropped when a value in it is missing, so one template covers every combination of known facts.
 */
export class SentenceWriter {
  readonly grammar: Grammar;
  private readonly templates = new Map<string, Segment[]>();

  constructor(readonly locale: Locale) {
    this.grammar = GRAMMARS[locale.language];
  }

  /** A `leadingDate` among `values` opens the sentence, whose template must start with its subject. */
  fillTemplate(key: string, values: TemplateValues = {}, variant: TemplateVariant = {}): Inline[] {
    const inlines: Inline[] = [];
    for (const { tokens, isOptional } of this.getTemplate(
      key,
      variant,
      values.leadingDate !== undefined,
    )) {
      if (isOptional && tokens.some((name, index) => index % 2 === 1 && !hasText(values[name])))
        continue;
      for (let index = 0; index < tokens.length; index++) {
        if (index % 2 === 0) appendLiteral(inlines, tokens[index]);
        else this.appendValue(inlines, values[tokens[index]]);
      }
    }
    return inlines;
  }

  fillPlainTemplate(key: string, values?: TemplateValues, variant?: TemplateVariant): string {
    return toPlainText(this.fillTemplate(key, values, variant));
  }

  /** Writes "A, B and C", omitting empty `items`. French repeats the "de" of a `genitive` list. */
  joinList(items: readonly (RichText | undefined)[], context?: 'genitive'): Inline[] {
    const texts = items.filter(hasText);
    if (texts.length < 2) return texts.flat();
    const first = texts
      .slice(0, -1)
      .flatMap((text, index) => (index > 0 ? [', ', text].flat() : text));
    return this.fillTemplate('list', { first, last: texts[texts.length - 1] }, { context });
  }

  /** `context` is the gender of the counted noun. */
  spellNumber(number: number, context?: string): string {
    const isSpelled = number >= 2 && number <= MAX_SPELLED_NUMBER;
    return isSpelled ? this.fillPlainTemplate(`number.${number}`, {}, { context }) : String(number);
  }

  nameGeneration(generation: number): string {
    const key = generation <= MAX_SPELLED_NUMBER ? generation : 'later';
    return this.fillPlainTemplate(`generation.${key}`, { number: String(generation) });
  }

  private getTemplate(
    key: string,
    { context, count }: TemplateVariant,
    startsWithDate: boolean,
  ): Segment[] {
    const cacheKey = `${key} ${context} ${count} ${startsWithDate}`;
    let segments = this.templates.get(cacheKey);
    if (!segments) {
      // i18next leaves the placeholders for which it receives no value.
      const template = this.locale.t(`narrative:${key}`, { context, count });
      segments = parseTemplate(
        startsWithDate
          ? template.replace(/^\{\{subject\}\} ([^\s[]+)/, this.grammar.dateFirst)
          : template,
      );
      this.templates.set(cacheKey, segments);
    }
    return segments;
  }

  private appendValue(inlines: Inline[], value: RichText | undefined): void {
    if (!hasText(value)) return;
    const valueInlines = toInlines(value);
    const last = inlines[inlines.length - 1];
    if (typeof last === 'string')
      inlines[inlines.length - 1] = contractWords(
        last,
        toPlainText(valueInlines[0]),
        this.locale.language,
      );
    for (const inline of valueInlines) {
      if (typeof inline === 'string') appendLiteral(inlines, inline);
      else inlines.push(inline);
    }
  }
}

/** Merges `text` into a preceding string, without the space that an omitted subject leaves. */
function appendLiteral(inlines: Inline[], text: string): void {
  const last = inlines[inlines.length - 1];
  if (typeof last === 'string')
    inlines[inlines.length - 1] = last + (last.endsWith(' ') ? text.trimStart() : text);
  else if (text) inlines.push(last ? text : text.trimStart());
}

/** Adds the capital and the full stop. A name keeps its own spelling, and "Jr." needs no second stop. */
export function finishSentence(inlines: readonly Inline[]): Inline[] {
  if (inlines.length === 0) return [];
  const [first, ...others] = inlines;
  const sentence = [typeof first === 'string' ? upperFirst(first) : first, ...others];
  if (!/[.!?]["”’]?$/.test(toPlainText(sentence[sentence.length - 1])))
    appendLiteral(sentence, '.');
  return sentence;
}
