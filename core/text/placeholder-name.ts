import { foldText } from './fold';

/** What researchers enter for an unknown or withheld name, folded and without punctuation. */
const PLACEHOLDERS = new Set(
  'nn n unk unknown unnamed noname nomennescio fnu lnu mnu private living stillborn infant baby daughter unbekannt inconnu inconnue desconocido desconocida desconhecido desconhecida sconosciuto sconosciuta'.split(
    ' ',
  ),
);
/** These can be real surnames. */
const GIVEN_NAME_PLACEHOLDER = /^(son|dau|child|boy|girl)\.?$/i;
const WITHHELD_NAME = /^[<[(]?(living|private)[>\])]?$/i;
const NON_LETTERS = /[ -@[-`{-~…–—]/g;

/** Tells whether `name` is empty or only stands for a missing name, such as "N.N." or "???". */
export function isPlaceholderName(name: string): boolean {
  const letters = foldText(name).replace(NON_LETTERS, '');
  return letters === '' || PLACEHOLDERS.has(letters);
}

/** Tells whether `name` is what exports write for a living person, such as "Living" or "<Private>". */
export function isWithheldName(name: string): boolean {
  return WITHHELD_NAME.test(name);
}

/** Like `isPlaceholderName`, and also true for the words entered for an unnamed child, such as "Son". */
export function isPlaceholderGivenName(name: string): boolean {
  return isPlaceholderName(name) || GIVEN_NAME_PLACEHOLDER.test(name);
}
