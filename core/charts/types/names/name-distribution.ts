import { measureText } from '../../../paper/measure-text';
import type { ChartContext, ChartDefinition, ChartElement } from '../../chart';
import { formatPeriod } from '../../data/years';
import { fitLine, placeLine } from '../../draw/text';
import { mixColors } from '../../style/colors';
import { countNames, type NameFrequency } from './count-names';
import { drawNameCloud } from './name-cloud';

const MAX_NAME_WIDTH = 190;
const BAR_WIDTH = 340;
const FIGURES_WIDTH = 84;
const BAR_HEIGHT = 15;
const ROW_HEIGHT = 23;

function drawBars(
  { style, settings, locale }: ChartContext,
  frequencies: NameFrequency[],
  totalCount: number,
): ChartElement[] {
  const countFormat = new Intl.NumberFormat(locale.language);
  const shareFormat = new Intl.NumberFormat(locale.language, {
    style: 'percent',
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const color = settings.boxColor || style.colorMode === 'single' ? style.accent : style.palette[0];
  return frequencies.map(({ name, personIds }, index) => {
    const fraction = personIds.length / frequencies[0].personIds.length;
    const [width, y] = [fraction * BAR_WIDTH, (index + 0.5) * ROW_HEIGHT];
    const nameLine = fitLine([name], style.getFont(11.5), style.text, MAX_NAME_WIDTH);
    const count = {
      text: countFormat.format(personIds.length),
      font: style.getFont(10, { bold: true }),
      fill: style.text,
    };
    const share = {
      text: shareFormat.format(personIds.length / totalCount),
      font: style.getFont(9),
      fill: style.mutedText,
    };
    const x = -10 - measureText(nameLine.text, nameLine.font);
    return {
      x,
      y: y - ROW_HEIGHT / 2,
      width: BAR_WIDTH + FIGURES_WIDTH - x,
      height: ROW_HEIGHT,
      target: { kind: 'personList', title: name, personIds },
      drawShapes: () => [
        {
          type: 'rect',
          x: 0,
          y: y - BAR_HEIGHT / 2,
          width,
          height: BAR_HEIGHT,
          radius: 1.5,
          fill: mixColors(style.background, color, 0.45 + 0.5 * fraction),
        },
      ],
      drawDetails: () => [
        placeLine(nameLine, { x: -10, y }, 'end'),
        placeLine(count, { x: width + 6, y }, 'start'),
        placeLine(share, { x: width + 12 + measureText(count.text, count.font), y }, 'start'),
      ],
    };
  });
}

export const nameDistributionChart: ChartDefinition = {
  type: 'name-distribution',
  defaultGenerations: 1,
  requiredOptions: ['namePart', 'nameDisplay'],
  otherOptions: ['nameCount', 'sex', 'groupsSpellings', 'period'],
  personDisplay: 'none',
  skipsGraph: true,
  async drawChart(context) {
    const { settings, locale } = context;
    const { t } = locale;
    const { frequencies, usedCount, omittedCount, yearRange } = await countNames(context);
    const shown = frequencies.slice(0, settings.nameCount);
    const subtitleParts = [
      t('charts:names.shown', { shownCount: shown.length, count: frequencies.length }),
      settings.sex !== 'all' && t(`model:sex.${settings.sex}`),
      settings.period && t('charts:names.born', { period: formatPeriod(settings.period, locale) }),
    ];
    return {
      elements:
        settings.nameDisplay === 'cloud'
          ? await drawNameCloud(context, shown)
          : drawBars(context, shown, usedCount),
      subtitle: subtitleParts.filter(Boolean).join(' · '),
      legend: [],
      notes: [t('charts:names.note', { usedCount, omittedCount })],
      yearRange,
    };
  },
};
