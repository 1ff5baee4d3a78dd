import type { Descendant } from '../../../graph/descendants';
import type { Numbering } from '../../params';

const ROMAN_NUMERALS: [number, string][] = [
  [1000, 'M'],
  [900, 'CM'],
  [500, 'D'],
  [400, 'CD'],
  [100, 'C'],
  [90, 'XC'],
  [50, 'L'],
  [40, 'XL'],
  [10, 'X'],
  [9, 'IX'],
  [5, 'V'],
  [4, 'IV'],
  [1, 'I'],
];
const HENRY_RADIX = 36;
const LETTER_COUNT = 26;

export interface DescendantNumber {
  /** What heads the person's entry and what cross-references cite. Register leaves some persons without. */
  number: string;
  /** What precedes the person in a list of children. */
  childLabel: string;
}

function formatRoman(number: number): string {
  const numeral = ROMAN_NUMERALS.find(([value]) => value <= number);
  return numeral ? numeral[1] + formatRoman(number - numeral[0]) : '';
}

/** Returns a to z, then aa, bb and so on. */
function formatGenerationLetter(generation: number): string {
  const letter = String.fromCharCode(97 + ((generation - 1) % LETTER_COUNT));
  return letter.repeat(Math.ceil(generation / LETTER_COUNT));
}

/** Tells whether the person is written up in an entry of their own: the root, and those with listed children. */
export function hasOwnEntry({ parent, unions }: Descendant): boolean {
  return !parent || unions.some(({ children }) => children.length > 0);
}

/** Numbers `descendants`, which must be in generation order. */
export function numberDescendants(
  descendants: readonly Descendant[],
  numbering: Numbering,
): Map<Descendant, DescendantNumber> {
  const numbers = new Map<Descendant, DescendantNumber>();
  const countsByGeneration: number[] = [];
  let runningNumber = 0;

  function getNumber(descendant: Descendant): string {
    const { generation, rank, parent, repeatOf } = descendant;
    const parentNumber = (parent && numbers.get(parent)?.number) ?? '';
    switch (numbering) {
      case 'generation':
        return String(generation);
      case 'daboville':
        return parent ? `${parentNumber}.${rank}` : '1';
      case 'henry':
        return (
          parentNumber +
          (rank < HENRY_RADIX ? rank.toString(HENRY_RADIX).toUpperCase() : `(${rank})`)
        );
      case 'modifiedHenry':
        return parentNumber + (rank < 10 ? rank : `(${rank})`);
      case 'deVilliers':
        return `${generation > 2 ? `${parentNumber}.` : ''}${formatGenerationLetter(generation)}${parent ? rank : ''}`;
      case 'meurgey':
        countsByGeneration[generation] = (countsByGeneration[generation] ?? 0) + 1;
        return parent ? `${formatRoman(generation)}-${countsByGeneration[generation]}` : 'I';
      case 'register':
        return hasOwnEntry(descendant) ? String(++runningNumber) : '';
      case 'ngsq':
        return repeatOf ? '' : String(++runningNumber);
    }
  }

  for (const descendant of descendants) {
    const number = getNumber(descendant);
    const hasRomanRank = descendant.parent && (numbering === 'register' || numbering === 'ngsq');
    const continuationMark = numbering === 'ngsq' && hasOwnEntry(descendant) ? '+' : '';
    const romanRank = `${formatRoman(descendant.rank).toLowerCase()}.`;
    const childLabel = hasRomanRank
      ? [continuationMark, number, romanRank].filter(Boolean).join('   ')
      : number;
    numbers.set(descendant, { number, childLabel });
  }
  return numbers;
}
