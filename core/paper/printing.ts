import type { Job } from '../jobs/job';
import type { EncodedPicture } from '../media/pictures';
import type { ReadFont } from './font-faces';
import type { Font, Scene } from './scene';

export type PaperImage = EncodedPicture;

/** Returns the picture at up to `maxSize` pixels a side, or undefined when this device cannot read it. */
export type ReadImage = (fileKey: string, maxSize: number) => Promise<PaperImage | undefined>;

/** Four bytes a pixel: red, green, blue and alpha. */
export interface RgbaPixels {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

/** A run of text as a picture. Lengths are in points. */
export interface RasterText {
  pixels: RgbaPixels;
  width: number;
  ascent: number;
  descent: number;
}

/** Draws text in a script that the bundled fonts lack, with the fonts of the system. */
export type RasterizeText = (text: string, font: Font, fill: string) => Promise<RasterText>;

/** Returns a PNG with one pixel for each unit of `scene`. */
export type RasterizeScene = (scene: Scene) => Promise<Uint8Array>;

/** An array of pages, or an object that builds each page when it is reached. Writers iterate once. */
export type PageSequence = (Iterable<Scene> | AsyncIterable<Scene>) & { length: number };

export interface Bookmark {
  title: string;
  pageIndex: number;
}

export interface PdfOptions {
  title: string;
  author?: string;
  /** A BCP 47 tag, for screen readers. */
  language?: string;
  bookmarks?: Bookmark[];
  readImage: ReadImage;
}

/** Turns finished pages into a file. Phones, the browser and Node each have an implementation. */
export interface Printing {
  readFont: ReadFont;
  writePdf(pages: PageSequence, options: PdfOptions, job: Job): Promise<Uint8Array>;
}
