import pick from 'lodash/pick';
import type { JsonObject } from '../model/json';
import { ORIENTATIONS, type Orientation, type StandardPageSizeId } from '../paper/page-sizes';
import type { FontFamily } from '../paper/scene';
import { readSettings, type SettingSpec } from './settings-spec';

const FONT_FAMILIES: FontFamily[] = ['serif', 'sans'];
const TITLE_STYLES = ['left', 'centered', 'ornamented'] as const;
const TABLE_STYLES = ['rules', 'stripes', 'grid'] as const;
const PAGE_SIZES: StandardPageSizeId[] = ['a4', 'letter', 'a5', 'legal', 'a3', 'tabloid'];

export interface ReportStyle {
  bodyFont: FontFamily;
  headingFont: FontFamily;
  /** In points. */
  fontSize: number;
  /** The size of a section heading as a percentage of `fontSize`. */
  headingPercent: number;
  /** The line height as a percentage of `fontSize`. */
  linePercent: number;
  isJustified: boolean;
  textColor: string;
  accentColor: string;
  titleStyle: (typeof TITLE_STYLES)[number];
  tableStyle: (typeof TABLE_STYLES)[number];
  pageSize: StandardPageSizeId;
  orientation: Orientation;
  marginMm: number;
  hasHeader: boolean;
  /** When empty, the header shows the title. */
  headerText: string;
  footerText: string;
  hasPageNumbers: boolean;
}

export const STYLE_SPECS: Record<keyof ReportStyle, SettingSpec> = {
  bodyFont: { kind: 'choice', values: FONT_FAMILIES },
  headingFont: { kind: 'choice', values: FONT_FAMILIES },
  fontSize: { kind: 'number', min: 7, max: 20, step: 0.5 },
  headingPercent: { kind: 'number', min: 100, max: 200, step: 5 },
  linePercent: { kind: 'number', min: 110, max: 200, step: 5 },
  isJustified: { kind: 'switch' },
  textColor: { kind: 'color' },
  accentColor: { kind: 'color' },
  titleStyle: { kind: 'choice', values: TITLE_STYLES },
  tableStyle: { kind: 'choice', values: TABLE_STYLES },
  pageSize: { kind: 'choice', values: PAGE_SIZES },
  orientation: { kind: 'choice', values: ORIENTATIONS },
  marginMm: { kind: 'number', min: 10, max: 36, step: 2 },
  hasHeader: { kind: 'switch' },
  headerText: { kind: 'text' },
  footerText: { kind: 'text' },
  hasPageNumbers: { kind: 'switch' },
};

const CLASSIC: ReportStyle = {
  bodyFont: 'serif',
  headingFont: 'serif',
  fontSize: 12,
  headingPercent: 140,
  linePercent: 135,
  isJustified: true,
  textColor: '#1C1A17',
  accentColor: '#7B2D26',
  titleStyle: 'centered',
  tableStyle: 'rules',
  pageSize: 'a4',
  orientation: 'portrait',
  marginMm: 24,
  hasHeader: true,
  headerText: '',
  footerText: '',
  hasPageNumbers: true,
};

const MODERN: ReportStyle = {
  ...CLASSIC,
  bodyFont: 'sans',
  headingFont: 'sans',
  fontSize: 10,
  linePercent: 150,
  isJustified: false,
  textColor: '#16202E',
  accentColor: '#1F4E8C',
  titleStyle: 'left',
  tableStyle: 'stripes',
  marginMm: 20,
};

const STYLE_TEMPLATES = {
  classic: CLASSIC,
  modern: MODERN,
  heirloom: {
    ...CLASSIC,
    fontSize: 12.5,
    linePercent: 140,
    textColor: '#2B2118',
    accentColor: '#80621A',
    titleStyle: 'ornamented',
    marginMm: 26,
  },
  archive: {
    ...MODERN,
    fontSize: 9,
    linePercent: 135,
    textColor: '#000000',
    accentColor: '#000000',
    tableStyle: 'grid',
    marginMm: 16,
  },
  largePrint: {
    ...MODERN,
    headingFont: 'serif',
    fontSize: 15,
    textColor: '#000000',
    accentColor: '#1E5238',
    tableStyle: 'rules',
    marginMm: 18,
  },
} satisfies Record<string, ReportStyle>;

export type StyleId = keyof typeof STYLE_TEMPLATES;

export const STYLE_IDS = Object.keys(STYLE_TEMPLATES) as StyleId[];

/** The style fields of a report or a book. */
export interface StyleChoice {
  styleId?: string;
  styleOverrides?: JsonObject;
}

export function getStyleId({ styleId }: StyleChoice): StyleId {
  return STYLE_IDS.find((id) => id === styleId) ?? 'classic';
}

export function resolveStyle(choice: StyleChoice): ReportStyle {
  return readSettings<ReportStyle>(
    STYLE_SPECS,
    STYLE_TEMPLATES[getStyleId(choice)],
    choice.styleOverrides,
  );
}

/** Switches the template. Of the user's changes, only the paper and their own words carry over. */
export function switchTemplate<Styled extends StyleChoice>(
  styled: Styled,
  styleId: StyleId,
): Styled {
  return {
    ...styled,
    styleId,
    styleOverrides: pick(
      styled.styleOverrides,
      'pageSize',
      'orientation',
      'headerText',
      'footerText',
    ),
  };
}
