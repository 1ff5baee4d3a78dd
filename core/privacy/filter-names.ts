import type { PersonName } from '../model/person';
import { foldText } from '../text/fold';
import type { FilterContext } from './filter-context';

const NAME_PARTS = ['prefix', 'given', 'nickname', 'surnamePrefix', 'surname', 'suffix'] as const;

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

function hasRelationWord(name: PersonName): boolean {
  return foldText(NAME_PARTS.map((part) => name[part]).join(' '))
    .split(/[^a-z]+/)
    .some((word) => RELATION_WORDS.has(word));
}

/**
 * Blanks the private text in a visible person's `name`, and the private name in one such as
 * "Wife of Tom Berg". "John Tom Berg" has no relation word, so it is that person's own name and stays.
 */
export function blankPersonName(name: PersonName, { exclusions, blanker }: FilterContext): void {
  if (!exclusions.isRestricted) return;
  for (const part of NAME_PARTS) name[part] &&= blanker.blankBracketedText(name[part]);
  if (!hasRelationWord(name)) return;
  for (const part of NAME_PARTS) name[part] &&= blanker.blankText(name[part], 2);

  // The private name can span several parts, as in "Wife of Tom /Berg/".
  const fullName = [name.given, name.surnamePrefix, name.surname].filter(Boolean).join(' ');
  const blankedName = blanker.blankText(fullName, 2);
  if (blankedName === fullName) return;
  name.given = blankedName;
  name.surnamePrefix = undefined;
  name.surname = undefined;
}
