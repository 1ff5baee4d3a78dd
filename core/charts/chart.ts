import type { Locale } from '../i18n/locale';
import type { Job } from '../jobs/job';
import type {
  ChartDoc,
  ChartOptions,
  ChartSettings,
  GlobeView,
  YearRange,
} from '../model/chart-doc';
import type { PageSetup, PageSize } from '../paper/page-sizes';
import type { Rect, Shape } from '../paper/scene';
import type { GeoData } from '../places/geo-data';
import type { TreeReader } from '../store/tree-reader';
import type { ChartCache } from './chart-cache';
import type { Point } from './draw/paths';
import type { ChartStyle } from './style/chart-style';

/** What a tap on an element means. */
export type ChartTarget =
  /** Only a box with a `boxKey` can be nudged. `box` replaces the bounds of a non-rectangular element. */
  | { kind: 'person'; personId: string; boxKey?: string; box?: Rect }
  | { kind: 'missingParent'; childId: string; sex: 'm' | 'f'; familyId?: string }
  | { kind: 'personList'; title: string; personIds: string[] }
  | { kind: 'item'; itemId: string };

/** A part of a chart with its bounds. Shapes are made on demand, so a huge chart holds none. */
export interface ChartElement extends Rect {
  drawShapes?: () => Shape[];
  /** Small text and pictures, which a distant view omits. They cover the element's shapes. */
  drawDetails?: () => Shape[];
  /** The colour that represents the element when it is only a few pixels wide. */
  overviewColor?: string;
  /** A sheet that holds only decorations is empty. */
  isDecoration?: boolean;
  /** Background, frame, header and inserted items stay visible at any distance. */
  isPosterPart?: boolean;
  target?: ChartTarget;
  /** Refines hit testing within the bounds. */
  containsPoint?: (point: Point) => boolean;
}

export interface LegendEntry {
  label: string;
  /** Draws the symbol around `center`, at most 20 wide and 12 high. */
  drawSymbol(center: Point): Shape[];
}

/** A part of a chart that has its own frame and sheet. */
export interface ChartPanel {
  bounds: Rect;
  subtitle: string;
}

/** Lets the editor redraw the globe during a gesture without building the chart again. */
export interface Globe {
  element: ChartElement;
  view: GlobeView;
  drawDraft(view: GlobeView): Shape[];
}

/** What the editor needs to know about a chart's data. */
export interface ChartFacts {
  /** The years that the `period` option can choose from. */
  yearRange?: YearRange;
  /** The places in use that have no coordinates of their own. */
  unlocatedPlaceCount?: number;
  globe?: Globe;
}

/** The content of a chart, before it gets a frame, a title and sheets. */
export interface Drawing extends ChartFacts {
  /** Later elements cover earlier ones. */
  elements: ChartElement[];
  subtitle: string;
  legend: LegendEntry[];
  /** Sentences printed below the legend. */
  notes?: string[];
  panels?: ChartPanel[];
  /** Set when some text is smaller than the detail lines of a box. */
  smallestTextSize?: number;
}

export interface Sheet {
  /** The part of the chart that the sheet shows. */
  bounds: Rect;
  /** Both count from 0. */
  row: number;
  column: number;
  elements: ChartElement[];
}

export interface Paper {
  setup: PageSetup;
  size: PageSize;
  /** Points on paper for each unit of the chart. */
  scale: number;
  /** The sheets overlap and are joined into one poster. */
  isTiled: boolean;
  isLegible: boolean;
}

export interface Chart extends ChartFacts {
  title: string;
  bounds: Rect;
  background: string;
  elements: ChartElement[];
  paper: Paper;
  sheets: Sheet[];
}

/** What a chart type draws from. */
export interface ChartContext {
  reader: TreeReader;
  doc: ChartDoc;
  /** Exists in `reader` whenever the chart needs a root. */
  rootId: string;
  settings: ChartSettings;
  style: ChartStyle;
  /** The file of the tree's crest, when the chart shows one. */
  crestKey?: string;
  locale: Locale;
  geoData: GeoData;
  /** A Julian day number. */
  today: number;
  /** Empty slots invite the user to add a parent. */
  isEditable: boolean;
  cache: ChartCache;
  job: Job;
}

export type ChartOptionKey = keyof ChartOptions | 'rootPersonId' | 'generations';

export interface ChartDefinition {
  type: string;
  defaultGenerations: number;
  defaults?: Partial<ChartSettings>;
  /** What the gallery asks for before it opens the editor. */
  requiredOptions: ChartOptionKey[];
  otherOptions: ChartOptionKey[];
  /** Decides which colour and box settings apply. Only `cards` have portraits. */
  personDisplay: 'cards' | 'labels' | 'bars' | 'none';
  /** The symbols cannot be read without the legend. */
  requiresLegend?: boolean;
  /** The chart follows no family links, so the tree's graph is not loaded for it. */
  skipsGraph?: boolean;
  drawChart(context: ChartContext): Promise<Drawing>;
}
