import type { ColorMode } from '../../model/chart-doc';
import type { FontFamily } from '../../paper/scene';

export type BoxShape =
  'plaque' | 'rounded' | 'stripe' | 'leaf' | 'pill' | 'square' | 'ruled' | 'bevel';
export type ConnectorStyle = 'elbow' | 'rounded' | 'curve';
export type FrameStyle = 'none' | 'line' | 'double' | 'deco' | 'leaves' | 'band';

export interface ChartTemplate {
  id: string;
  fontFamily: FontFamily;
  titleStyle: 'plain' | 'bold' | 'italic' | 'capitals';
  background: string;
  /** The colour of a box before it is tinted. */
  surface: string;
  text: string;
  /** Frames, ornaments and boxes that have no colour of their own. */
  accent: string;
  line: string;
  lineWidth: number;
  boxShape: BoxShape;
  /** How strongly a box takes its colour, from 0 to 1. */
  tint: number;
  outlineWidth: number;
  connector: ConnectorStyle;
  frame: FrameStyle;
  colorMode: ColorMode;
  showsPortraits: boolean;
  /** The first two are cool and the next two warm: they colour the father's and the mother's lines. */
  palette: string[];
}

const EARTH_PALETTE = [
  '#4F7CA3',
  '#5E9478',
  '#B5584F',
  '#C9973B',
  '#85689E',
  '#3F8F96',
  '#B8703F',
  '#8A8F45',
  '#B0628A',
  '#64708A',
];
const JEWEL_PALETTE = [
  '#5899DC',
  '#3FB8A5',
  '#E16FA3',
  '#E0A23C',
  '#A58BE6',
  '#6CC5E0',
  '#E8825A',
  '#9CC25B',
  '#D98AD9',
  '#9FB0C8',
];
const CLEAR_PALETTE = [
  '#2563C9',
  '#0B8577',
  '#D13A5B',
  '#C96A06',
  '#7A4FD0',
  '#0B7FAB',
  '#B8431F',
  '#4D8419',
  '#B53A9B',
  '#53627A',
];

export const CHART_TEMPLATES: ChartTemplate[] = [
  {
    id: 'heirloom',
    fontFamily: 'serif',
    titleStyle: 'plain',
    background: '#FAF5E8',
    surface: '#FFFDF7',
    text: '#2E2519',
    accent: '#A5843F',
    line: '#8C7A58',
    lineWidth: 0.9,
    boxShape: 'plaque',
    tint: 0.2,
    outlineWidth: 0.9,
    connector: 'rounded',
    frame: 'double',
    colorMode: 'line',
    showsPortraits: false,
    palette: EARTH_PALETTE,
  },
  {
    id: 'navyGold',
    fontFamily: 'serif',
    titleStyle: 'capitals',
    background: '#0A1628',
    surface: '#14263F',
    text: '#FBF3D9',
    accent: '#D4AF37',
    line: '#D4AF37',
    lineWidth: 0.8,
    boxShape: 'bevel',
    tint: 0.03,
    outlineWidth: 0.9,
    connector: 'elbow',
    frame: 'deco',
    colorMode: 'single',
    showsPortraits: false,
    palette: JEWEL_PALETTE,
  },
  {
    id: 'modern',
    fontFamily: 'sans',
    titleStyle: 'bold',
    background: '#FFFFFF',
    surface: '#FFFFFF',
    text: '#16202E',
    accent: '#3B4A61',
    line: '#9AA6B6',
    lineWidth: 1.1,
    boxShape: 'stripe',
    tint: 0.11,
    outlineWidth: 0,
    connector: 'rounded',
    frame: 'none',
    colorMode: 'generation',
    showsPortraits: false,
    palette: CLEAR_PALETTE,
  },
  {
    id: 'botanical',
    fontFamily: 'serif',
    titleStyle: 'italic',
    background: '#F3F5EA',
    surface: '#FCFDF6',
    text: '#22301F',
    accent: '#5C7F4A',
    line: '#86694A',
    lineWidth: 1.4,
    boxShape: 'leaf',
    tint: 0.3,
    outlineWidth: 0.6,
    connector: 'curve',
    frame: 'leaves',
    colorMode: 'line',
    showsPortraits: false,
    palette: [
      '#4C8C84',
      '#6B9B4E',
      '#C07A5A',
      '#C2A63E',
      '#8E7BA8',
      '#5F8FB0',
      '#9C7B4F',
      '#97A860',
      '#BC7C8E',
      '#74857A',
    ],
  },
  {
    id: 'portraits',
    fontFamily: 'serif',
    titleStyle: 'capitals',
    background: '#ECE7E0',
    surface: '#FFFFFF',
    text: '#2B2622',
    accent: '#7D3C3C',
    line: '#8E847A',
    lineWidth: 1,
    boxShape: 'rounded',
    tint: 0.04,
    outlineWidth: 0.7,
    connector: 'rounded',
    frame: 'line',
    colorMode: 'line',
    showsPortraits: true,
    palette: EARTH_PALETTE,
  },
  {
    id: 'pastel',
    fontFamily: 'sans',
    titleStyle: 'plain',
    background: '#FFFFFF',
    surface: '#FFFFFF',
    text: '#1F2937',
    accent: '#8A94A3',
    line: '#7C8AA0',
    lineWidth: 1.2,
    boxShape: 'rounded',
    tint: 0.42,
    outlineWidth: 1.1,
    connector: 'elbow',
    frame: 'line',
    colorMode: 'sex',
    showsPortraits: false,
    palette: [
      '#5DB0F5',
      '#62C9A5',
      '#EE6FAC',
      '#F5BE4F',
      '#A98FEA',
      '#5CCFDD',
      '#F5946B',
      '#AFCF5E',
      '#DD8FE3',
      '#9BAAC0',
    ],
  },
  {
    id: 'reunion',
    fontFamily: 'sans',
    titleStyle: 'bold',
    background: '#FFF8EE',
    surface: '#FFFFFF',
    text: '#2A2140',
    accent: '#4A3B78',
    line: '#B3A5BE',
    lineWidth: 1.8,
    boxShape: 'pill',
    tint: 1,
    outlineWidth: 0,
    connector: 'curve',
    frame: 'band',
    colorMode: 'line',
    showsPortraits: false,
    palette: [
      '#2563C9',
      '#0A7D70',
      '#CC3556',
      '#B05A00',
      '#7A4FD0',
      '#0B76A0',
      '#B8431F',
      '#467A15',
      '#B53A9B',
      '#53627A',
    ],
  },
  {
    id: 'blueprint',
    fontFamily: 'sans',
    titleStyle: 'capitals',
    background: '#17467F',
    surface: '#17467F',
    text: '#FFFFFF',
    accent: '#CFE4FF',
    line: '#CFE4FF',
    lineWidth: 0.7,
    boxShape: 'square',
    tint: 0.08,
    outlineWidth: 0.8,
    connector: 'elbow',
    frame: 'line',
    colorMode: 'single',
    showsPortraits: false,
    palette: [
      '#9CCBFF',
      '#8FE8D0',
      '#FFB3CB',
      '#FFDD8F',
      '#CDB8FF',
      '#8FE3F5',
      '#FFBE9C',
      '#CDEB94',
      '#F2B3F2',
      '#D5DEEA',
    ],
  },
  {
    id: 'ink',
    fontFamily: 'serif',
    titleStyle: 'italic',
    background: '#FFFFFF',
    surface: '#FFFFFF',
    text: '#111111',
    accent: '#222222',
    line: '#444444',
    lineWidth: 0.6,
    boxShape: 'ruled',
    tint: 0,
    outlineWidth: 0.7,
    connector: 'elbow',
    frame: 'double',
    colorMode: 'single',
    showsPortraits: false,
    palette: EARTH_PALETTE,
  },
];

/** Returns the default template for an id that this version does not know. */
export function getChartTemplate(templateId: string): ChartTemplate {
  return CHART_TEMPLATES.find(({ id }) => id === templateId) ?? CHART_TEMPLATES[0];
}

/** The colours that the editor offers for backgrounds, boxes, lines and text, by name. */
export const COLOR_SWATCHES = {
  white: '#FFFFFF',
  ivory: '#FAF5E8',
  sand: '#EADFC8',
  paleGreen: '#E6EFE0',
  paleBlue: '#E3EDF7',
  palePink: '#F9E8E8',
  gold: '#D4AF37',
  orange: '#C96A06',
  red: '#B23A3A',
  purple: '#75559B',
  blue: '#2F6DB5',
  green: '#47805A',
  grey: '#7C8794',
  brown: '#6B4A2F',
  burgundy: '#4E1622',
  darkGreen: '#14352A',
  navy: '#0A1628',
  black: '#111111',
};
