import { foldText } from '../text/fold';

/** The folded words with which a name describes its bearer through another person, one language a line. */
const RELATION_WORDS = new Set(
  [
    'of mrs wife husband spouse partner widow widower son daughter dau child baby infant mother father brother sister',
    'frau ehefrau gattin mann ehemann gatte partnerin witwe witwer sohn tochter kind mutter vater bruder schwester',
    'mme madame femme epouse mari epoux conjoint conjointe veuve veuf fils fille enfant mere pere frere soeur',
    'sra senora mujer esposa marido esposo viuda vda viudo hijo hija madre padre hermano hermana',
    'signora moglie marito coniuge vedova vedovo figlio figlia fratello sorella',
    'senhora mulher viuva viuvo filho filha irmao',
    'mevrouw vrouw huisvrouw echtgenote man echtgenoot weduwe weduwnaar zoon dochter moeder broer zus',
  ].flatMap((words) => words.split(' ')),
);

export function hasRelationWord(text: string): boolean {
  return foldText(text)
    .split(/[^a-z]+/)
    .some((word) => RELATION_WORDS.has(word));
}
