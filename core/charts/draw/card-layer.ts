import type { PageSize } from '../../paper/page-sizes';
import type { Rect } from '../../paper/scene';
import type { ChartContext, ChartElement, LegendEntry } from '../chart';
import { getLabel, type ChartLabels } from '../data/load-labels';
import type { BoxColors } from '../style/chart-style';
import { ColorScheme, type Lineage } from '../style/color-scheme';
import { mixColors } from '../style/colors';
import { drawBoxOutline } from './box-outline';
import { createSwatchEntry } from './legend-entries';
import type { Point } from './paths';
import { drawCardContent, getCardSize, type CardFormat } from './person-card';
import { listDetails } from './person-text';
import { createTag } from './text';

export interface CardRequest extends Point {
  personId: string;
  lineage: Lineage;
  /** The union whose marriage the card shows. */
  familyId?: string;
  /** Shown in a tag on the top edge. */
  number?: number;
  /** Shown in a tag on the bottom edge. */
  marker?: string;
  isEmphasized?: boolean;
  /** A partner who married into a line or generation has a paler shade of its colour. */
  isPartner?: boolean;
}

const NO_NUDGE: Point = { x: 0, y: 0 };
const PALE_PARTNER_MODES = ['line', 'generation', 'single'];

/** Collects the person cards of a chart. */
export class CardLayer {
  readonly size: PageSize;

  readonly elements: ChartElement[] = [];
  private readonly colorScheme: ColorScheme;
  private readonly appearanceCounts = new Map<string, number>();
  private readonly partnerColors = new Map<string, BoxColors>();
  private readonly nudges: Map<string, Point>;

  constructor(
    private readonly context: ChartContext,
    private readonly labels: ChartLabels,
    private readonly format: CardFormat,
  ) {
    this.size = getCardSize(context, format);
    this.colorScheme = new ColorScheme(context, labels.persons);
    this.nudges = new Map(
      Object.entries(context.settings.nudges).map(([boxKey, [x, y]]) => [boxKey, { x, y }]),
    );
  }

  get personCount(): number {
    return this.appearanceCounts.size;
  }

  /** Adds a card with its top left corner at the requested point. Returns its box after the user's nudge. */
  addCard({
    personId,
    x,
    y,
    lineage,
    familyId = '',
    number,
    marker,
    isEmphasized,
    isPartner,
  }: CardRequest): Rect {
    const { context, labels, format } = this;
    const { style, settings, locale } = context;
    const { width, height } = this.size;
    const appearanceCount = this.appearanceCounts.get(personId) ?? 0;
    this.appearanceCounts.set(personId, appearanceCount + 1);
    const boxKey = appearanceCount === 0 ? personId : `${personId}#${appearanceCount}`;
    const nudge = this.nudges.get(boxKey) ?? NO_NUDGE;
    const label = getLabel(labels, personId);
    const color = this.colorScheme.getColor(label, lineage);
    const isPale = isPartner && PALE_PARTNER_MODES.includes(settings.colorMode);
    const colors = isPale ? this.getPartnerColors(color) : style.getBoxColors(color);
    const outline = isEmphasized
      ? { boxShape: style.boxShape, outlineWidth: style.outlineWidth + 1.3 }
      : style;
    const card: ChartElement = {
      x: x + nudge.x,
      y: y + nudge.y,
      width,
      height,
      overviewColor: colors.stroke,
      target: { kind: 'person', personId, boxKey },
      drawShapes: () => drawBoxOutline(card, colors, outline),
      drawDetails: () =>
        drawCardContent(context, card, format, {
          label,
          colors,
          details: listDetails(label, settings.fields, labels.marriages.get(familyId)),
        }),
    };
    this.elements.push(card);
    if (number !== undefined) this.addTag(String(number), card.x + 18, card.y - 1, colors.stroke);
    if (label.isHidden)
      this.addTag(locale.t('charts:hidden'), card.x + width - 24, card.y - 1, colors.stroke);
    if (marker) this.addTag(marker, card.x + width / 2, card.y + height + 1, colors.stroke);
    return card;
  }

  getLegend(): LegendEntry[] {
    const [partnerColors] = this.partnerColors.values();
    const partnerEntries = partnerColors
      ? [createSwatchEntry(this.context.locale.t('charts:legend.partner'), partnerColors)]
      : [];
    return [...this.colorScheme.getLegend(), ...partnerEntries];
  }

  private getPartnerColors(color: string): BoxColors {
    const { style } = this.context;
    const colors =
      this.partnerColors.get(color) ?? style.getBoxColors(mixColors(color, style.surface, 0.55));
    this.partnerColors.set(color, colors);
    return colors;
  }

  private addTag(text: string, x: number, y: number, stroke: string): void {
    this.elements.push(createTag(text, { x, y }, this.context.style, stroke));
  }
}
