import uniq from 'lodash/uniq';
import type { Sex } from '../../model/person';

/** The wordings of one line of text, longest first. */
export type Wordings = string[];

/** What a chart prints about a person. It holds only the fields that the chart shows. */
export interface PersonLabel {
  id: string;
  sex: Sex;
  given: string;
  surname: string;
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

export function getFullName({ given, surname }: PersonLabel): string {
  return `${given} ${surname}`.trim();
}

/** Shortens given names in steps: middle names become initials, then go. */
export function getGivenWordings(given: string): Wordings {
  const [firstName, ...middleNames] = given.split(' ');
  return uniq([given, [firstName, ...middleNames.map(getInitial)].join(' '), firstName]);
}

/** Shortens a whole name in steps, down to one initial and the surname. */
export function getNameWordings({ given, surname }: PersonLabel): Wordings {
  if (!given) return [surname];
  if (!surname) return getGivenWordings(given);
  return [...getGivenWordings(given), getInitial(given)].map((wording) => `${wording} ${surname}`);
}
