import once from 'lodash/once';
import { getAllLocales } from '../i18n/all-locales';
import { SEXES, type PersonName, type Sex } from '../model/person';
import { foldText } from '../text/fold';

type NameParts = Pick<PersonName, 'given' | 'surname' | 'suffix'>;

const SEX_WORDS: Record<Sex, string> = {
  m: 'm h male man boy mannlich maennlich mann homme masculin hombre varon masculino maschio maschile uomo homem',
  f: 'f w female woman girl weiblich frau femme feminin mujer femenino femmina femminile donna mulher feminino',
  x: 'x d other divers autre otro altro outro non-binary nonbinary intersex',
  u: 'u ? unknown unbekannt inconnu desconocido sconosciuto desconhecido',
};
const NEGATIVE_WORDS = new Set('0 n no non nein nao false falsch faux falso'.split(' '));
/** Case matters for "NA" and "NULL", since Na and Null are surnames. */
const EMPTY_MARK = /^(?:[-–—.]+|#?[Nn]\/[Aa]|NA|NULL|null|NaN|[Nn]one|NONE)$/;
const SUFFIX = /,? (Jr\.?|Sr\.?|Jnr|Snr|II|III|IV)$/;
const SURNAME_PARTICLES = new Set(
  'van von zu ten ter de del della di da das do dos du le la'.split(' '),
);

/** Tells whether `cell` is empty, or holds what people and programs write for "no value". */
export function isEmptyCell(cell: string | undefined): boolean {
  return !cell || (cell.length < 5 && EMPTY_MARK.test(cell));
}

/** Any mark other than a plain "no" counts, since that is the reading that leaks nothing. */
export function isTicked(cell: string): boolean {
  return cell !== '' && !NEGATIVE_WORDS.has(foldText(cell));
}

const getSexesByWord = once(
  (): Map<string, Sex> =>
    new Map(
      SEXES.flatMap((sex) =>
        [
          ...SEX_WORDS[sex].split(' '),
          ...getAllLocales().map(({ t }) => t(`model:sex.${sex}`)),
        ].map((word) => [foldText(word), sex] as const),
      ),
    ),
);

/** Returns a parser for the column that holds `cells`. Beside "H" and without "F", "M" is mujer or mulher. */
export function createSexParser(cells: Iterable<string>): (cell: string) => Sex | undefined {
  const words = new Set(Array.from(new Set(cells), foldText));
  const isIberian = words.has('h') && !words.has('f');
  return (cell) => {
    const word = foldText(cell).replace(/\.$/, '');
    return word === 'm' && isIberian ? 'f' : getSexesByWord().get(word);
  };
}

/** Splits "Smith, John", "John /Smith/" or "John Smith". In the last form the surname is the last word, with its particles. */
export function splitFullName(fullName: string): NameParts {
  const suffix = SUFFIX.exec(fullName)?.[1];
  const text = fullName.replace(SUFFIX, '');
  const slashed = /^([^/]*)\/([^/]*)\/$/.exec(text);
  if (slashed) return { given: slashed[1], surname: slashed[2], suffix };
  const commaIndex = text.indexOf(',');
  if (commaIndex >= 0)
    return { given: text.slice(commaIndex + 1), surname: text.slice(0, commaIndex), suffix };
  const words = text.split(/\s+/);
  const particleIndex = words.findIndex(
    (word, index) => index > 0 && SURNAME_PARTICLES.has(word.toLowerCase()),
  );
  const surnameIndex = particleIndex > 0 ? particleIndex : Math.max(1, words.length - 1);
  return {
    given: words.slice(0, surnameIndex).join(' '),
    surname: words.slice(surnameIndex).join(' '),
    suffix,
  };
}
