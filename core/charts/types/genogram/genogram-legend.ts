import type { ChartContext, LegendEntry } from '../../chart';
import { createLineEntry } from '../../draw/legend-entries';
import { formatPath, NON_BIRTH_DASH } from '../../draw/paths';
import { placeLine } from '../../draw/text';
import { drawSlashes, drawSymbol, type SymbolTraits } from './symbols';
import { DROP_DASHES } from './union-lines';

/** Explains every symbol, because other programs give the same shapes other meanings. */
export function createGenogramLegend({ style, locale }: ChartContext): LegendEntry[] {
  const getLabel = (key: string): string => locale.t(`charts:genogram.${key}`);
  const createSymbolEntry = (key: string, traits: SymbolTraits, size = 11): LegendEntry => ({
    label: getLabel(key),
    drawSymbol: (center) => [
      ...drawSymbol(traits, center, size, { fill: style.surface, stroke: style.text }),
      ...(traits.sex === 'u'
        ? [placeLine({ text: '?', font: style.getFont(7), fill: style.text }, center)]
        : []),
    ],
  });
  const createSlashEntry = (key: string, slashCount: number): LegendEntry => {
    const { label, drawSymbol: drawLine } = createLineEntry(getLabel(key), style.line);
    return {
      label,
      drawSymbol: (center) => [...drawLine(center), ...drawSlashes(center, slashCount, style.text)],
    };
  };
  return [
    createSymbolEntry('male', { sex: 'm' }),
    createSymbolEntry('female', { sex: 'f' }),
    createSymbolEntry('otherSex', { sex: 'x' }),
    createSymbolEntry('unknownSex', { sex: 'u' }),
    createSymbolEntry('focus', { sex: 'm', isFocus: true }),
    createSymbolEntry('dead', { sex: 'm', isDead: true }),
    createSymbolEntry('stillborn', { sex: 'm', isDead: true }, 6),
    createSlashEntry('married', 0),
    createLineEntry(getLabel('unmarried'), style.line, NON_BIRTH_DASH),
    createSlashEntry('separated', 1),
    createSlashEntry('divorced', 2),
    ...(['adopted', 'foster', 'step'] as const).map((relation): LegendEntry => ({
      label: getLabel(relation),
      drawSymbol: ({ x, y }) => [
        {
          type: 'path',
          d: formatPath`M${x + 4} ${y - 6}v12`,
          stroke: style.line,
          strokeWidth: 1.2,
          dash: DROP_DASHES[relation],
        },
      ],
    })),
    {
      label: getLabel('twins'),
      drawSymbol: ({ x, y }) => [
        {
          type: 'path',
          d: formatPath`M${x - 6} ${y + 5}l6 -10l6 10`,
          stroke: style.line,
          strokeWidth: 1.2,
        },
      ],
    },
  ];
}
