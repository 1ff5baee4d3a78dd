import type { Locale } from '../../i18n/locale';

/** Returns a subtitle such as "4 generations · 15 persons". */
export function describeExtent(
  { t }: Locale,
  generationCount: number,
  personCount: number,
): string {
  return `${t('charts:generationCount', { count: generationCount })} · ${t('charts:personCount', { count: personCount })}`;
}

/** Counts the generations of a list that is ordered by generation. */
export function countGenerations(relatives: readonly { generation: number }[]): number {
  return relatives[relatives.length - 1].generation;
}
