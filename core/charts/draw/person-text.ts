import { wrapText } from '../../paper/measure-text';
import type { Font } from '../../paper/scene';
import type { BoxField } from '../../model/chart-doc';
import {
  getGivenWordings,
  getNameWordings,
  getSurnameWordings,
  type PersonLabel,
  type Wordings,
} from '../data/person-label';
import { fitLine, MIN_SHRINK, type TextLine } from './text';

/** Returns the number of lines that `fields` take below the name. */
export function countDetailLines(fields: readonly BoxField[]): number {
  return fields.filter((field) => field !== 'places').length;
}

/** Lists the lines below the name that have something to say. */
export function listDetails(
  label: PersonLabel,
  fields: readonly BoxField[],
  marriage?: Wordings,
): Wordings[] {
  const { years, birth, death, occupation } = label;
  return [
    fields.includes('years') && years ? [years] : undefined,
    birth,
    marriage,
    death,
    occupation ? [occupation] : undefined,
  ].filter((wordings) => wordings !== undefined);
}

/** Fits the name on one line, or on two with the given names above the surname. */
export function fitName(
  label: PersonLabel,
  lineCount: 1 | 2,
  font: Font,
  fill: string,
  maxWidth: number,
): TextLine[] {
  if (lineCount === 1) return [fitLine(getNameWordings(label), font, fill, maxWidth)];
  const { given } = label;
  const surnames = getSurnameWordings(label);
  const [surname] = surnames;
  if (given && surname)
    return [
      fitLine(getGivenWordings(given), font, fill, maxWidth),
      fitLine(surnames, font, fill, maxWidth),
    ];
  const name = given || surname;
  const lines = wrapText(name, font, maxWidth);
  // A name too long for two lines also shrinks its first line, so that less of it is truncated.
  const [firstLine, ...rest] =
    lines.length > 2 ? wrapText(name, font, maxWidth / MIN_SHRINK) : lines;
  const remainder = name.slice(firstLine.length).trim();
  return [firstLine, ...(rest.length > 0 ? [remainder] : [])].map((text) =>
    fitLine([text], font, fill, maxWidth),
  );
}
