import takeWhile from 'lodash/takeWhile';
import uniq from 'lodash/uniq';
import { getBirthName, getPrimaryName } from '../../model/names';
import type { Person, PersonName, Sex } from '../../model/person';

/** The wordings of one line of text, longest first. */
export type Wordings = string[];

/** What a chart prints about a person. It holds only the fields that the chart shows. */
export interface PersonLabel {
  id: string;
  sex: Sex;
  given: string;
  surname: string;
  suffix: string;
  years: string;
  birth?: Wordings;
  death?: Wordings;
  occupation?: string;
  portraitKey?: string;
  countryCode?: string;
  isSourced: boolean;
  isHidden: boolean;
}

function getInitial(word: string): string {
  return `${Array.from(word.replace(/^["'(]+(?=.)/, ''))[0]}.`;
}

/** Shortens given names in steps: middle names become initials, then go. A regnal number stays. */
export function getGivenWordings(given: string): Wordings {
  const [firstName, ...laterWords] = given.split(' ');
  // A lower-case word starts an epithet, as in "Anne of Cleves", which has no initials.
  const middleNames = takeWhile(laterWords, (word) => !/^[a-z]/.test(word));
  const isNumeral = (word: string): boolean => /^[IVX]+$/.test(word);
  return uniq([
    given,
    [firstName, ...middleNames.map((name) => (isNumeral(name) ? name : getInitial(name)))].join(
      ' ',
    ),
    [firstName, ...middleNames.filter(isNumeral)].join(' '),
  ]);
}

export function getSurnameWordings({ surname, suffix }: PersonLabel): Wordings {
  return surname && suffix ? [`${surname} ${suffix}`, surname] : [surname || suffix];
}

/** Shortens a whole name in steps, down to one initial and the surname. */
export function getNameWordings(label: PersonLabel): Wordings {
  const { given, surname } = label;
  if (!given) return getSurnameWordings(label);
  const wordings = getSurnameWordings(label).flatMap((lastPart) =>
    getGivenWordings(given).map((firstPart) => `${firstPart} ${lastPart}`.trim()),
  );
  return surname ? [...wordings, `${getInitial(given)} ${surname}`] : wordings;
}

/** Returns the first given name with the surname, or all given names when there is no surname. */
export function getShortName({ given, surname }: PersonLabel): string {
  return surname ? `${getGivenWordings(given).pop()} ${surname}`.trim() : given;
}

export function getChartName(person: Person, usesBirthNames: boolean): PersonName | undefined {
  return usesBirthNames ? getBirthName(person) : getPrimaryName(person);
}
