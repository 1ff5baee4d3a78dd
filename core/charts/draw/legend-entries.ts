import type { Paint } from '../../paper/scene';
import type { ChartContext, LegendEntry } from '../chart';
import { createCenteredRect, formatPath, NON_BIRTH_DASH } from './paths';

export function createSwatchEntry(label: string, { fill, stroke }: Paint): LegendEntry {
  return {
    label,
    drawSymbol: (center) => [
      {
        type: 'rect',
        ...createCenteredRect(center, 16, 10),
        radius: 2,
        fill,
        stroke,
        strokeWidth: 1,
      },
    ],
  };
}

export function createLineEntry(label: string, stroke: string, dash?: number[]): LegendEntry {
  return {
    label,
    drawSymbol: ({ x, y }) => [
      { type: 'path', d: formatPath`M${x - 9} ${y}h18`, stroke, strokeWidth: 1.2, dash },
    ],
  };
}

/** Explains dashed links when any of `links` is not by birth. */
export function explainDashedLinks(
  { locale, style }: ChartContext,
  links: readonly { relation?: string }[],
): LegendEntry[] {
  const hasDashedLink = links.some(({ relation = 'birth' }) => relation !== 'birth');
  return hasDashedLink
    ? [createLineEntry(locale.t('charts:legend.nonBirth'), style.line, NON_BIRTH_DASH)]
    : [];
}
