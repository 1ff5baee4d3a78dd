import type { PersonName } from '../model/person';
import { foldText } from '../text/fold';
import { decodeEntities, findEncodedOffset } from './html-entities';

/** A run of letters, a run of digits, or one character of a script that is written without spaces. */
const WORD =
  /[A-Za-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u02af\u02c0-\u1fff]+|\d+|[\u3040-\ud7af\uf900-\ufaff]/g;

/** An escaped space, comma or quote, the name of a query parameter, or an HTML tag without attributes. */
const ENCODED_SEPARATOR = /%2[02C]|&[\w.]+=|<\/?(?:[biup]|br|em|strong|span)\/?>/gi;

/** A nickname inside the given names, as in `John "Jack"` or `John (Jack)`. */
const INLINE_NICKNAME = /["“„«(]([^"“”»)]+)["“”»)]/;

const UMLAUT = /[äöü]/gi;

/** The first of several surnames, unless it is as short as a particle such as "Van". */
const FIRST_SURNAME = /^[^\s-]{4,}(?=[\s-])/;

/** Shorter one-word names are initials or placeholders such as "NN". */
const MIN_KEY_LENGTH = 3;

export interface NameMatch {
  key: string;
  start: number;
  end: number;
}

interface Word {
  folded: string;
  start: number;
  end: number;
}

/** Replaces each separator of a URL or of HTML with as many spaces, which keeps the offsets. */
function decodeSpaces(text: string): string {
  return text.replace(ENCODED_SEPARATOR, (separator) => ' '.repeat(separator.length));
}

function splitWords(text: string): Word[] {
  const spacedText = decodeSpaces(text);
  let end = 0;
  return (spacedText.match(WORD) ?? []).map((word) => {
    const start = spacedText.indexOf(word, end);
    end = start + word.length;
    return { folded: foldText(word), start, end };
  });
}

function isLowerCase(character: string): boolean {
  return character !== character.toUpperCase();
}

/** Returns `text` and, if it has umlauts, its spelling with "ae", "oe" and "ue". */
function listTransliterations(text: string): string[] {
  const transliteration = text.replace(UMLAUT, '$&e');
  return transliteration === text ? [text] : [text, transliteration];
}

function createKeys(spellings: (string | undefined)[][]): string[] {
  return [...new Set(spellings.map((parts) => parts.filter(Boolean).join(' ')))]
    .map(decodeEntities)
    .flatMap(listTransliterations)
    .map((text) => foldText((text.match(WORD) ?? []).join(' ')))
    .filter((key) => key.length >= MIN_KEY_LENGTH);
}

/** Returns the keys of a complete name in both orders. A key is folded words joined by spaces. */
export function getFullNameKeys({ given, surnamePrefix, surname, suffix }: PersonName): string[] {
  if (!given && !surname) return [];
  return createKeys([
    [given, surnamePrefix, surname],
    [surnamePrefix, surname, given],
    ...(suffix ? [[given, surnamePrefix, surname, suffix]] : []),
  ]);
}

/** Returns the keys of everyday forms, which shorten the given names or the surnames or add the nickname. */
function getShortNameKeys(name: PersonName): string[] {
  const { surnamePrefix, surname } = name;
  if (!surname) return [];
  const nickname = name.nickname ?? name.given?.match(INLINE_NICKNAME)?.[1];
  const given = name.given?.replace(INLINE_NICKNAME, '').trim() ?? '';
  const [firstName, ...middleNames] = given.split(/\s+/);
  const initials = middleNames.map((middleName) => middleName[0]).join(' ');
  const firstSurname = FIRST_SURNAME.exec(surname)?.[0] ?? surname;
  const spellings = [firstName, nickname].filter(Boolean).flatMap((shortName) => [
    [shortName, surnamePrefix, surname],
    [shortName, surnamePrefix, firstSurname],
    [surnamePrefix, surname, shortName],
  ]);
  if (given) {
    spellings.push(
      [given, surnamePrefix, surname],
      [given, surnamePrefix, firstSurname],
      [given, nickname, surnamePrefix, surname],
      [firstName, nickname, surnamePrefix, surname],
      [firstName, initials, surnamePrefix, surname],
    );
  }
  return createKeys(spellings);
}

/** Finds names in free text, ignoring case, accents, HTML escaping and the punctuation between words. */
export class NameMatcher {
  private readonly keys = new Set<string>();
  /** Every leading word sequence of every key, the keys included. */
  private readonly keyPrefixes = new Set<string>();
  /** Maps "annaberg", as in a file name or an e-mail address, to the key "anna berg". */
  private readonly keysByJoinedForm = new Map<string, string>();

  /** The words with which a match can start: first words and joined forms. */
  private readonly firstWords = new Set<string>();

  addName(name: PersonName): void {
    for (const key of [...getFullNameKeys(name), ...getShortNameKeys(name)]) {
      if (this.keys.has(key)) continue;
      this.keys.add(key);
      const words = key.split(' ');
      this.keysByJoinedForm.set(words.join(''), key);
      this.firstWords.add(words[0]).add(words.join(''));
      words.forEach((_, index) => this.keyPrefixes.add(words.slice(0, index + 1).join(' ')));
    }
  }

  /** Returns every occurrence, ordered by `start`. Occurrences can overlap. */
  findMatches(text: string): NameMatch[] {
    if (this.keys.size === 0) return [];
    return this.findDecodedMatches(decodeEntities(text)).map(({ key, start, end }) => ({
      key,
      start: findEncodedOffset(text, start),
      end: findEncodedOffset(text, end),
    }));
  }

  private findDecodedMatches(text: string): NameMatch[] {
    const matches: NameMatch[] = [];
    if (!this.hasFirstWord(text)) return matches;
    const words = splitWords(text);
    words.forEach(({ folded, start, end }, firstIndex) => {
      const joinedKey = this.keysByJoinedForm.get(folded);
      // A person recorded as "Son" or "Unknown" must not blank the ordinary word.
      if (joinedKey && (joinedKey !== folded || !isLowerCase(text[start])))
        matches.push({ key: joinedKey, start, end });
      let key = folded;
      for (let index = firstIndex + 1; index < words.length && this.keyPrefixes.has(key); index++) {
        key += ` ${words[index].folded}`;
        // German and Dutch write the possessive as a bare "s".
        const nameKey = this.keys.has(key) ? key : key.replace(/s$/, '');
        if (this.keys.has(nameKey)) matches.push({ key: nameKey, start, end: words[index].end });
      }
    });
    return matches;
  }

  /** Rules out most texts without locating their words. */
  private hasFirstWord(text: string): boolean {
    return (decodeSpaces(text).match(WORD) ?? []).some((word) =>
      this.firstWords.has(foldText(word)),
    );
  }
}
