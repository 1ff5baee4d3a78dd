import { PDFName, type PDFDict, type PDFDocument, type PDFRef } from 'pdf-lib';
import { parseColorChannels } from '../color-channels';
import type { Job } from '../../jobs/job';
import type { FontFaceId, ReadFont } from '../font-faces';
import type { RasterizeText, RasterText, ReadImage } from '../printing';
import type { Font, Scene } from '../scene';
import { measureImageSizes } from '../scene-resources';
import { PdfFont } from './pdf-font';
import { embedPixels } from './pdf-pixels';

export interface EmbeddedImage {
  name: string;
  /** The `maxSize` that the picture was read at. */
  size: number;
  aspectRatio: number;
}

export type EmbeddedText = Omit<RasterText, 'pixels'> & { name: string };

/** The fonts, pictures, colours and opacities that all pages of one PDF share. */
export class PdfResources {
  readonly ref: PDFRef;
  readonly images = new Map<string, EmbeddedImage>();
  private readonly fonts: Partial<Record<FontFaceId, PdfFont>> = {};
  private readonly rasterTexts = new Map<string, EmbeddedText>();
  private readonly colors = new Map<string, string>();
  private readonly dictionaries: Record<'Font' | 'XObject' | 'ExtGState', PDFDict>;

  constructor(
    private readonly document: PDFDocument,
    private readonly rasterizeText: RasterizeText | undefined,
  ) {
    const { context } = document;
    this.dictionaries = {
      Font: context.obj({}),
      XObject: context.obj({}),
      ExtGState: context.obj({}),
    };
    this.ref = context.register(context.obj(this.dictionaries));
  }

  /** The font's resource name is its `faceId`. */
  getFont(faceId: FontFaceId): PdfFont {
    return (this.fonts[faceId] ??= new PdfFont(faceId));
  }

  /** Returns the operands of `rg` and `RG` for a `#RRGGBB` colour. */
  formatColor(color: string): string {
    let operands = this.colors.get(color);
    if (!operands) {
      const channels = parseColorChannels(color);
      operands = channels.map((channel) => (channel / 255).toFixed(3)).join(' ');
      this.colors.set(color, operands);
    }
    return operands;
  }

  /** Returns the operator that sets `opacity`. */
  formatOpacity(opacity: number): string {
    const percent = Math.round(opacity * 100);
    const name = PDFName.of(`opacity${percent}`);
    const states = this.dictionaries.ExtGState;
    if (!states.has(name))
      states.set(name, this.document.context.obj({ ca: percent / 100, CA: percent / 100 }));
    return `${name.asString()} gs`;
  }

  /** Embeds the pictures of `scene` that no earlier page has embedded at a sufficient size. */
  async embedImages(scene: Scene, readImage: ReadImage, job: Job): Promise<void> {
    const sizes = Array.from(measureImageSizes([scene]));
    for (const [index, [fileKey, size]] of sizes.entries()) {
      if ((this.images.get(fileKey)?.size ?? 0) >= size) continue;
      const picture = await readImage(fileKey, size);
      if (!picture) continue;
      // pdf-lib reads a JPEG from the start of its buffer, so a view into a larger one is copied.
      const image = await (picture.mimeType === 'image/png'
        ? this.document.embedPng(picture.bytes)
        : this.document.embedJpg(new Uint8Array(picture.bytes)));
      await image.embed();
      const name = this.registerImage(image.ref);
      this.images.set(fileKey, { name, size, aspectRatio: image.width / image.height });
      await job.reportProgress(index / sizes.length);
    }
  }

  /** Returns undefined on a platform that cannot rasterize text. */
  async embedRasterText(text: string, font: Font, fill: string): Promise<EmbeddedText | undefined> {
    const key = JSON.stringify([text, font, fill]);
    if (this.rasterizeText && !this.rasterTexts.has(key)) {
      const { pixels, ...size } = await this.rasterizeText(text, font, fill);
      const name = this.registerImage(embedPixels(this.document.context, pixels));
      this.rasterTexts.set(key, { name, ...size });
    }
    return this.rasterTexts.get(key);
  }

  /** Call it after the last page, when the used glyphs are known. */
  async embedFonts(readFont: ReadFont, job: Job): Promise<void> {
    for (const font of Object.values(this.fonts)) {
      const ref = font.embedSubset(this.document.context, await readFont(font.faceId));
      this.dictionaries.Font.set(PDFName.of(font.faceId), ref);
      await job.reportProgress(1);
    }
  }

  private registerImage(ref: PDFRef): string {
    const name = `image${ref.objectNumber}`;
    this.dictionaries.XObject.set(PDFName.of(name), ref);
    return name;
  }
}
