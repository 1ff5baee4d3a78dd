import clamp from 'lodash/clamp';
import range from 'lodash/range';
import type { YearRange } from '../../../model/chart-doc';
import { measureText } from '../../../paper/measure-text';
import type { ChartContext, ChartElement } from '../../chart';
import { formatYearNumber } from '../../data/years';
import { formatPath } from '../../draw/paths';
import { createTextElement, placeLine } from '../../draw/text';

const HISTORY_PERIODS: Record<string, YearRange> = {
  vikingAge: [793, 1066],
  crusades: [1096, 1291],
  blackDeath: [1346, 1353],
  reformation: [1517, 1555],
  thirtyYearsWar: [1618, 1648],
  sevenYearsWar: [1756, 1763],
  americanRevolution: [1775, 1783],
  frenchRevolution: [1789, 1799],
  napoleonicWars: [1803, 1815],
  irishFamine: [1845, 1852],
  americanCivilWar: [1861, 1865],
  firstWorldWar: [1914, 1918],
  greatDepression: [1929, 1933],
  secondWorldWar: [1939, 1945],
};

const TARGET_WIDTH = 760;
const MIN_TICK_DISTANCE = 56;
const TICK_STEPS = [5, 10, 20, 25, 50, 100];

/** Maps years to x, from a round year at x = 0. */
export class YearAxis {
  private readonly unitsPerYear: number;
  private readonly ticks: number[];

  /** The axis grows with the chart's `height`, so that a long timeline does not become a thin strip. */
  constructor(
    [from, to]: YearRange,
    private readonly height: number,
  ) {
    this.unitsPerYear = clamp(Math.max(TARGET_WIDTH, height * 0.55) / (to - from), 0.8, 12);
    const step = TICK_STEPS.find((years) => years * this.unitsPerYear >= MIN_TICK_DISTANCE) ?? 100;
    this.ticks = range(Math.floor(from / step) * step, to + step, step);
  }

  getX = (year: number): number => (year - this.ticks[0]) * this.unitsPerYear;

  /** Draws a rule at each round year, labelled above and below the chart. */
  createRules({ style, locale }: ChartContext): ChartElement[] {
    const { height } = this;
    return this.ticks.flatMap((year): ChartElement[] => {
      const x = this.getX(year);
      const label = {
        text: formatYearNumber(year, locale),
        font: style.getFont(10),
        fill: style.mutedText,
      };
      return [
        {
          x,
          y: -4,
          width: 1,
          height: height + 8,
          isDecoration: true,
          drawShapes: () => [
            {
              type: 'path',
              d: formatPath`M${x} -4v${height + 8}`,
              stroke: style.faintLine,
              strokeWidth: 0.5,
            },
          ],
        },
        ...[-14, height + 14].map((y) => createTextElement(placeLine(label, { x, y }))),
      ];
    });
  }

  /** Shades the historical periods within the axis. Their names stand above it, stacked where they would collide. */
  createHistoryBands({ style, locale }: ChartContext): ChartElement[] {
    const labelEnds: number[] = [];
    return Object.entries(HISTORY_PERIODS).flatMap(([key, [from, to]]): ChartElement[] => {
      const x = Math.max(0, this.getX(from));
      const width = this.getX(Math.min(to + 1, this.ticks[this.ticks.length - 1])) - x;
      if (width <= 0) return [];
      const label = {
        text: locale.t(`charts:history.${key}`),
        font: style.getFont(8, { italic: true }),
        fill: style.mutedText,
      };
      const level = [...labelEnds, -Infinity].findIndex((end) => end < x);
      labelEnds[level] = x + measureText(label.text, label.font) + 8;
      const y = -40 - level * 12;
      const bounds = { x, y, width, height: this.height - y };
      return [
        {
          ...bounds,
          isDecoration: true,
          drawShapes: () => [{ type: 'rect', ...bounds, fill: style.accent, opacity: 0.13 }],
        },
        createTextElement(placeLine(label, { x: x + 2, y: y + 7 }, 'start')),
      ];
    });
  }
}
