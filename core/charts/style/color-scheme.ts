import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import { SEXES } from '../../model/person';
import { getCountryName } from '../../places/countries';
import type { ChartContext, LegendEntry } from '../chart';
import { getNameWordings, getShortName, type PersonLabel } from '../data/person-label';
import { createSwatchEntry } from '../draw/legend-entries';
import { mixColors } from './colors';

/** A branch of the family, named after the grandparent or child that heads it. */
export interface FamilyLine {
  /** A fraction blends two neighbouring lines, as for a parent, and has no legend entry. */
  index: number;
  headId?: string;
}

/** Where a person stands in a chart. */
export interface Lineage {
  /** The root is 1. */
  generation: number;
  line?: FamilyLine;
}

const MAX_LEGEND_ENTRY_COUNT = 12;
const MAX_LEGEND_NAME_LENGTH = 30;

/** Keeps middle names and a suffix where they fit, since they tell namesakes apart. */
function getLegendName(label: PersonLabel): string {
  const [fullName] = getNameWordings(label);
  return fullName.length <= MAX_LEGEND_NAME_LENGTH ? fullName : getShortName(label);
}

/** Colours persons by the chart's colour mode, and lists the colours that it handed out. */
export class ColorScheme {
  private readonly entriesByRank = new Map<number, LegendEntry>();
  private readonly countryCodes: string[] = [];

  constructor(
    private readonly context: ChartContext,
    private readonly labels: ReadonlyMap<string, PersonLabel>,
  ) {
    if (context.settings.colorMode !== 'country') return;
    const counts = countBy(
      Array.from(labels.values(), (label) => label.countryCode).filter(Boolean),
    );
    this.countryCodes = sortBy(Object.keys(counts), (code) => -counts[code]).slice(
      0,
      context.style.palette.length - 1,
    );
  }

  getColor(label: PersonLabel, { generation, line }: Lineage): string {
    const { settings, style, locale } = this.context;
    const { palette } = style;
    const { t } = locale;
    switch (settings.colorMode) {
      case 'sex': {
        const color = { m: palette[0], f: palette[2], x: palette[1], u: palette[9] }[label.sex];
        return this.recordColor(SEXES.indexOf(label.sex), color, () => t(`model:sex.${label.sex}`));
      }
      case 'generation':
        return this.recordColor(generation, this.getPaletteColor(generation - 1), () =>
          t('charts:legend.generation', { number: generation }),
        );
      case 'sourcing':
        return label.isSourced
          ? this.recordColor(0, palette[1], () => t('charts:legend.sourced'))
          : this.recordColor(1, palette[2], () => t('charts:legend.unsourced'));
      case 'country':
        return this.getCountryColor(label.countryCode ?? '');
      case 'line':
        return line ? this.getLineColor(line) : style.accent;
      default:
        return style.accent;
    }
  }

  /** Returns no entries when there are too many to tell apart. */
  getLegend(): LegendEntry[] {
    if (this.entriesByRank.size > MAX_LEGEND_ENTRY_COUNT) return [];
    return sortBy([...this.entriesByRank], ([rank]) => rank).map(([, entry]) => entry);
  }

  private getPaletteColor(index: number): string {
    const { palette } = this.context.style;
    return palette[index % palette.length];
  }

  private getCountryColor(countryCode: string): string {
    const { locale, style } = this.context;
    const index = this.countryCodes.indexOf(countryCode);
    const rank = index === -1 ? style.palette.length - 1 : index;
    return this.recordColor(rank, style.palette[rank], () =>
      index === -1
        ? locale.t('charts:legend.otherCountry')
        : getCountryName(countryCode, locale.language),
    );
  }

  private getLineColor({ index, headId = '' }: FamilyLine): string {
    const color = this.getPaletteColor(Math.floor(index));
    if (!Number.isInteger(index))
      return mixColors(color, this.getPaletteColor(Math.ceil(index)), 0.5);
    const head = this.labels.get(headId);
    if (!head) return color;
    return this.recordColor(index, color, () =>
      this.context.locale.t('charts:legend.line', { name: getLegendName(head) }),
    );
  }

  private recordColor(rank: number, color: string, getLabel: () => string): string {
    if (!this.entriesByRank.has(rank))
      this.entriesByRank.set(
        rank,
        createSwatchEntry(getLabel(), this.context.style.getBoxColors(color)),
      );
    return color;
  }
}
