import { foldText } from './fold';

/** What researchers enter for an unknown or withheld name, folded and without punctuation. */
const PLACEHOLDERS = new Set(
  'nn n unk unknown unnamed noname nomennescio fnu lnu mnu private living stillborn infant baby daughter unbekannt inconnu inconnue desconocido desconocida desconhecido desconhecida sconosciuto sconosciuta'.split(
    ' ',
  ),
);
const NON_LETTERS = /[ -@[-`{-~…–—]/g;

/** Tells whether `name` is empty or only stands for a missing name, such as "N.N." or "???". */
export function isPlaceholderName(name: string): boolean {
  const letters = foldText(name).replace(NON_LETTERS, '');
  return letters === '' || PLACEHOLDERS.has(letters);
}
