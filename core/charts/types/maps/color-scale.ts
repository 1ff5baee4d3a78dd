import findLastIndex from 'lodash/findLastIndex';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import type { ChartContext, LegendEntry } from '../../chart';
import { createSwatchEntry } from '../../draw/legend-entries';
import { mixColors } from '../../style/colors';
import { getMapColors } from './markers';

export interface ColorScale {
  getColor(value: number): string;
  legend: LegendEntry[];
}

const CLASS_COUNT = 5;
const LIFESPAN_CLASSES = [0, 40, 55, 65, 75];

/** Counts are very uneven, so their classes grow geometrically. Returns the lowest count of each. */
function getCountClasses(maxCount: number): number[] {
  return uniq(
    range(CLASS_COUNT).map((index) =>
      Number(Math.round(maxCount ** (index / CLASS_COUNT)).toPrecision(1)),
    ),
  );
}

export function createColorScale(
  { settings, style, locale }: ChartContext,
  maxCount: number,
): ColorScale {
  const isLifespan = settings.measure === 'lifespan';
  const minimums = isLifespan ? LIFESPAN_CLASSES : getCountClasses(maxCount);
  const { marker, border } = getMapColors(style);
  const [palest, strongest] = [
    mixColors(style.surface, marker, 0.28),
    mixColors(marker, style.text, 0.25),
  ];
  const colors = minimums.map((_, index) =>
    mixColors(palest, strongest, minimums.length > 1 ? index / (minimums.length - 1) : 0.5),
  );
  return {
    getColor: (value) => colors[findLastIndex(minimums, (minimum) => Math.round(value) >= minimum)],
    legend: minimums.map((minimum, index) => {
      const span =
        index === minimums.length - 1
          ? `${minimum}+`
          : uniq([minimum, minimums[index + 1] - 1]).join('–');
      return createSwatchEntry(isLifespan ? locale.t('charts:maps.years', { span }) : span, {
        fill: colors[index],
        stroke: border,
      });
    }),
  };
}
