import type { ColorMode } from '../../model/chart-doc';
import type { FontFamily } from '../../paper/scene';

type BoxShape = 'plaque' | 'rounded' | 'stripe' | 'leaf' | 'pill' | 'square' | 'ruled' | 'bevel';
type ConnectorStyle = 'elbow' | 'rounded' | 'curve';
type FrameStyle = 'none' | 'line' | 'double' | 'deco' | 'leaves' | 'band';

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
