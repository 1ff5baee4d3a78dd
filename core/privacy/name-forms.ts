import type { PersonName } from '../model/person';
import { foldText } from '../text/fold';
import { isPlaceholderName } from '../text/placeholder-name';
import { decodeEntities } from './html-entities';
import { isSingleLetter, splitWords, startsInLowerCase } from './name-words';
import { hasRelationWord } from './relation-words';

/** How closely a form identifies the bearer of a name. */
export const FORM_RANKS = {
  /** "A. Berg" or "Maria Berg" for Anna Maria Berg. */
  partial: 0,
  /** "Anna Berg" or "Anna M. Berg". */
  everyday: 1,
  full: 2,
} as const;

/** One way of writing the given names, or the surname, of a person. */
export interface NameForm {
  wordKeys: string[];
  /** The concatenation of `wordKeys`. */
  key: string;
  rank: number;
}

/** A nickname inside the given names, as in `John "Jack"` or `John (Jack)`. */
const INLINE_NICKNAME = /["“„«(]([^"“”»)]+)["“”»)]/;

const UMLAUT = /[äöü]/gi;

/** Shorter words are particles, such as "De" and "Van", and do not stand for a name. */
const MIN_GIVEN_NAME_LENGTH = 3;
const MIN_SURNAME_LENGTH = 4;

/** Folds a given name. An initial gains a period, so that the joined keys of "A. L." and "Al" differ. */
export function getGivenKey(word: string): string {
  return foldText(word) + (isSingleLetter(word) ? '.' : '');
}

/** Returns `text` and, if it has umlauts, its spelling with "ae", "oe" and "ue". */
function listTransliterations(text: string): string[] {
  const transliteration = text.replace(UMLAUT, '$&e');
  return transliteration === text ? [text] : [text, transliteration];
}

/** A spelling that is listed under several ranks gets the highest. */
function createForms(
  getWordKey: (word: string) => string,
  spellingsByRank: Record<keyof typeof FORM_RANKS, string[]>,
): NameForm[] {
  const ranksBySpelling = new Map<string, number>();
  for (const rankName of ['partial', 'everyday', 'full'] as const) {
    for (const spelling of spellingsByRank[rankName])
      ranksBySpelling.set(spelling.trim(), FORM_RANKS[rankName]);
  }
  const forms: NameForm[] = [];
  for (const [spelling, rank] of ranksBySpelling) {
    for (const transliteration of listTransliterations(spelling)) {
      const wordKeys = splitWords(transliteration).map(getWordKey);
      if (wordKeys.length > 0) forms.push({ wordKeys, key: wordKeys.join(''), rank });
    }
  }
  return forms;
}

function joinInitials(names: string[]): string {
  return names.map((name) => name[0]).join(' ');
}

/** Removes the lower-case words, unless all of `words` are. */
function removeParticles(words: string[]): string[] {
  const capitalizedWords = words.filter((word) => !startsInLowerCase(word));
  return capitalizedWords.length > 0 ? capitalizedWords : words;
}

/** Lists each name in `given` alone, in pairs and as initials. Scripts without letters have no such forms. */
function listPartialSpellings(given: string): string[] {
  if (isPlaceholderName(given) || hasRelationWord(given) || !isSingleLetter(given[0])) return [];
  const names = removeParticles(splitWords(given));
  if (names.length === 0) return [];
  const [firstName, ...laterNames] = names;
  const callNames = names.filter((name) => name.length >= MIN_GIVEN_NAME_LENGTH);
  return [
    ...callNames.flatMap((name) => [name, name[0]]),
    firstName[0],
    joinInitials(names),
    ...laterNames.flatMap((name, previousIndex) => [
      `${names[previousIndex]} ${name}`,
      `${firstName} ${name}`,
      `${firstName} ${name[0]}`,
      `${firstName[0]} ${name}`,
      `${firstName[0]} ${name[0]}`,
    ]),
  ];
}

export function listGivenForms(name: PersonName): NameForm[] {
  const fullGiven = decodeEntities(name.given ?? '');
  const nickname = decodeEntities(name.nickname ?? INLINE_NICKNAME.exec(fullGiven)?.[1] ?? '');
  const given = fullGiven.replace(INLINE_NICKNAME, '').trim();
  const [firstName, ...middleNames] = given.split(/\s+/);
  return createForms(getGivenKey, {
    full: [fullGiven],
    everyday: [
      given,
      firstName,
      nickname,
      `${given} ${nickname}`,
      `${firstName} ${nickname}`,
      `${firstName} ${joinInitials(middleNames)}`,
    ],
    partial: [...listPartialSpellings(given), nickname.slice(0, 1)],
  });
}

export function listSurnameForms(name: PersonName): NameForm[] {
  const [prefix, surname, suffix] = [name.surnamePrefix, name.surname, name.suffix].map((part) =>
    decodeEntities(part ?? ''),
  );
  if (splitWords(surname).length === 0) return [];
  const surnames = surname.split(/[\s-]+/);
  const firstSurname = surnames[0].length >= MIN_SURNAME_LENGTH ? surnames[0] : surname;
  return createForms(foldText, {
    full: [`${prefix} ${surname}`, `${prefix} ${surname} ${suffix}`],
    everyday: [`${prefix} ${firstSurname}`],
    partial: [
      surname,
      ...removeParticles(surnames.filter(({ length }) => length >= MIN_SURNAME_LENGTH)),
    ],
  });
}

/** Lists the forms of a name that lacks the given names or the surname. */
export function listSinglePartForms(name: PersonName): NameForm[] {
  const spelling = [name.given, name.surnamePrefix, name.surname].join(' ');
  if (isPlaceholderName(spelling) || splitWords(spelling).length === 0) return [];
  const full = [spelling, `${spelling} ${name.suffix ?? ''}`].map(decodeEntities);
  return createForms(foldText, { full, everyday: [], partial: [] });
}
