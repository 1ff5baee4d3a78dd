import type { ParentLine } from '../graph/parent-line';
import type { Orientation, PageSizeId } from '../paper/page-sizes';
import type { FontFamily } from '../paper/scene';
import type { RecordBase } from './entry';
import type { Sex } from './person';

export const CHART_LAYOUT_VERSION = 1;

export const COLOR_MODES = ['line', 'generation', 'sex', 'country', 'sourcing', 'single'] as const;
export type ColorMode = (typeof COLOR_MODES)[number];

export const BOX_FIELDS = ['years', 'birth', 'marriage', 'death', 'places', 'occupation'] as const;
export type BoxField = (typeof BOX_FIELDS)[number];

/** Both years are inclusive. */
export type YearRange = [from: number, to: number];

/** The point that faces the viewer, and the magnification: 1 shows a whole hemisphere. */
export interface GlobeView {
  lng: number;
  lat: number;
  zoom: number;
}

/** What a chart shows. Each chart type reads only the options that its definition lists. */
export interface ChartOptions {
  /** The second person of a relationship chart. */
  otherPersonId?: string;
  /** Puts a double ahnentafel in couple mode. */
  partnerId?: string;
  descendantGenerations?: number;
  line: ParentLine;
  showsSiblings: boolean;
  showsAuntsAndUncles: boolean;
  showsEmptySlots: boolean;
  expandsRepeats: boolean;
  generationsPerSheet: 'auto' | 4 | 5 | 'all';
  /** How many routes a relationship chart draws. It lists the others in a note. */
  routeCount: number;
  sweep: 180 | 270 | 360;
  scope: 'family' | 'ancestors' | 'descendants' | 'person' | 'everyone';
  showsHistory: boolean;
  namePart: 'surname' | 'given';
  nameDisplay: 'bars' | 'cloud';
  nameCount: number;
  groupsSpellings: boolean;
  sex: Sex | 'all';
  period?: YearRange;
  eventKind: 'all' | 'births' | 'marriages' | 'deaths' | 'residences';
  arcs: 'lives' | 'generations' | 'none';
  globeView?: GlobeView;
  measure: 'births' | 'marriages' | 'deaths' | 'surname' | 'lifespan';
  surname?: string;
  mapDisplay: 'circles' | 'countries';
  showsOutliers: boolean;
}

/** How a chart looks. An absent colour or font is the template's. */
export interface ChartAppearance {
  colorMode: ColorMode;
  backgroundColor?: string;
  boxColor?: string;
  lineColor?: string;
  textColor?: string;
  fontFamily?: FontFamily;
  textSize: 'small' | 'medium' | 'large';
  fields: BoxField[];
  showsPortraits: boolean;
  usesBirthNames: boolean;
  /** An absent title or subtitle is generated. */
  title?: string;
  subtitle?: string;
  showsTitle: boolean;
  showsLegend: boolean;
  showsCrest: boolean;
  showsFrame: boolean;
  /** How far the user moved each box, by box key. */
  nudges: Record<string, [dx: number, dy: number]>;
}

export interface ChartPaper {
  /** `auto` is the smallest A size on which the text stays legible. */
  pageSize: PageSizeId | 'auto';
  orientation: Orientation | 'auto';
  customWidthMm: number;
  customHeightMm: number;
  /** `auto` splits only a chart that would be illegible on one sheet. */
  split: 'auto' | 'single' | 'manual';
  /** With a manual split: the number of sheets along the chart's longer side. */
  sheetsAcross: number;
}

export type ChartSettings = ChartOptions & ChartAppearance & ChartPaper;

/** An inserted picture or text. Its centre and width are fractions of the poster's size. */
export interface ChartItem {
  id: string;
  mediaId?: string;
  /** A viewer cannot add media records, so their own picture is a file on their device. */
  localFileKey?: string;
  text?: string;
  x: number;
  y: number;
  width: number;
}

export interface ChartDoc extends RecordBase<'chart'> {
  type: string;
  rootPersonId?: string;
  generations: number;
  templateId: string;
  /** Only what the user changed. The chart type and the template supply the rest. */
  layout: Partial<ChartSettings> & { version?: number };
  items?: ChartItem[];
  /** The number of sheets when the chart was last saved. */
  pages: number;
}
