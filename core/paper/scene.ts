/**
 * The drawing model shared by charts and pages. Units are points (1/72 inch), the origin is top
 * left and y grows downward. Colours are `#RRGGBB`. Later shapes cover earlier ones.
 */

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Paint {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  dash?: number[];
  opacity?: number;
}

export type FontFamily = 'sans' | 'serif';

export interface Font {
  family: FontFamily;
  size: number;
  bold?: boolean;
  italic?: boolean;
}

export interface RectShape extends Rect, Paint {
  type: 'rect';
  radius?: number;
}

export interface CircleShape extends Paint {
  type: 'circle';
  x: number;
  y: number;
  radius: number;
}

export interface PathShape extends Paint {
  type: 'path';
  /** SVG path data. */
  d: string;
}

/** One line of text whose baseline passes through (`x`, `y`). */
export interface TextShape {
  type: 'text';
  x: number;
  y: number;
  text: string;
  font: Font;
  fill: string;
  anchor?: 'start' | 'middle' | 'end';
  /** Degrees clockwise around (`x`, `y`). */
  rotation?: number;
  opacity?: number;
  /** Points added to each space. */
  wordSpacing?: number;
  /** Points added after each character. */
  letterSpacing?: number;
}

export interface ImageShape extends Rect {
  type: 'image';
  /** The `fileKey` of a media record. */
  fileKey: string;
  /** `cover` crops a tall picture at the bottom only, so that a portrait keeps its head. */
  fit: 'cover' | 'contain';
  radius?: number;
}

/** Draws `shapes` scaled by `scale`, then moved by (`x`, `y`). `clip` is in the parent's coordinates. */
export interface GroupShape {
  type: 'group';
  shapes: Shape[];
  x?: number;
  y?: number;
  scale?: number;
  clip?: Rect;
}

export type Shape = RectShape | CircleShape | PathShape | TextShape | ImageShape | GroupShape;

/** A whole chart or one finished page. */
export interface Scene {
  width: number;
  height: number;
  background?: string;
  shapes: Shape[];
}
