import { toBase64 } from '@exodus/bytes/base64.js';
import escape from 'lodash/escape';
import type { Job } from '../jobs/job';
import { getFontFaceId, type FontFaceId, type ReadFont } from './font-faces';
import type { PaperImage } from './printing';
import type { GroupShape, ImageShape, Paint, Rect, Scene, Shape, TextShape } from './scene';
import { roundLength } from './scene-resources';
import { normalizeLine } from './text-runs';
import { findGlyphId, readFontTables, subsetFont } from './truetype';

/** The fonts' own names, so that a drawing program can use installed copies. */
const FAMILY_NAMES = { sans: 'Inter', serif: 'EB Garamond' };
const GENERIC_FAMILIES = { sans: 'sans-serif', serif: 'serif' };

function formatAttribute(name: string, value: string | number | undefined): string {
  if (value === undefined) return '';
  return ` ${name}="${typeof value === 'number' ? roundLength(value) : escape(value)}"`;
}

function formatRect({ x, y, width, height }: Rect, radius?: number): string {
  const cornerRadius = radius ? Math.min(radius, width / 2, height / 2) : undefined;
  return `x="${roundLength(x)}" y="${roundLength(y)}" width="${roundLength(width)}" height="${roundLength(height)}"${formatAttribute('rx', cornerRadius)}`;
}

function formatPaint({ fill = 'none', stroke, strokeWidth, dash, opacity }: Paint): string {
  return (
    formatAttribute('fill', fill) +
    formatAttribute('stroke', stroke) +
    formatAttribute('stroke-width', strokeWidth) +
    formatAttribute('stroke-dasharray', dash?.join(' ')) +
    formatAttribute('opacity', opacity)
  );
}

/** Writes the scenes of one file as SVG elements, and then the subsets of the fonts that they used. */
export class SvgWriter {
  private readonly charactersByFace = new Map<FontFaceId, Set<string>>();
  private clipCount = 0;

  constructor(private readonly images: ReadonlyMap<string, PaperImage>) {}

  /** Returns the content of an `svg` element whose view box is the size of `scene`. */
  async writeScene({ width, height, background, shapes }: Scene, job: Job): Promise<string> {
    const backdrop = background
      ? this.writeShape({ type: 'rect', x: 0, y: 0, width, height, fill: background })
      : '';
    return `${backdrop}<g stroke-linejoin="round">${await this.writeShapes(shapes, job)}</g>`;
  }

  /** Returns the `@font-face` rules and text classes for all that was written so far. */
  async writeFontStyles(readFont: ReadFont, job: Job): Promise<string> {
    const rules = ['text{white-space:pre;text-rendering:geometricPrecision}'];
    for (const [faceId, characters] of this.charactersByFace) {
      const tables = readFontTables(await readFont(faceId));
      // A text shaper may build an accented letter from its parts.
      const composed = Array.from(characters).join('');
      const glyphIds = Array.from(composed + composed.normalize('NFD'), (character) =>
        findGlyphId(tables, character.charCodeAt(0)),
      );
      const source = `url(data:font/ttf;base64,${toBase64(subsetFont(tables, glyphIds, 'web'))})`;
      const family = faceId.startsWith('serif') ? 'serif' : 'sans';
      const weight = faceId.includes('bold') ? 600 : 400;
      const style = faceId.includes('italic') ? 'italic' : 'normal';
      const face = `font-weight:${weight};font-style:${style};font-family:'${FAMILY_NAMES[family]}'`;
      rules.push(
        `@font-face{${face};src:${source}}`,
        `.${faceId}{${face},${GENERIC_FAMILIES[family]}}`,
      );
      await job.reportProgress(1);
    }
    return rules.join('\n');
  }

  private async writeShapes(shapes: readonly Shape[], job: Job): Promise<string> {
    const elements: string[] = [];
    for (const [index, shape] of shapes.entries()) {
      if (shape.type === 'group') {
        const groupJob = job.createSubJob(index / shapes.length, (index + 1) / shapes.length);
        elements.push(await this.writeGroup(shape, groupJob));
      } else {
        elements.push(this.writeShape(shape));
      }
      if (job.shouldYield()) await job.reportProgress(index / shapes.length);
    }
    return elements.join('\n');
  }

  private async writeGroup(
    { shapes, x = 0, y = 0, scale = 1, clip }: GroupShape,
    job: Job,
  ): Promise<string> {
    const transform = `translate(${roundLength(x)} ${roundLength(y)}) scale(${scale})`;
    const group = `<g transform="${transform}">${await this.writeShapes(shapes, job)}</g>`;
    return clip ? this.clipElement(group, clip) : group;
  }

  private writeShape(shape: Exclude<Shape, GroupShape>): string {
    switch (shape.type) {
      case 'rect':
        return `<rect ${formatRect(shape, shape.radius)}${formatPaint(shape)}/>`;
      case 'circle':
        return `<circle cx="${roundLength(shape.x)}" cy="${roundLength(shape.y)}" r="${roundLength(shape.radius)}"${formatPaint(shape)}/>`;
      case 'path':
        return `<path${formatAttribute('d', shape.d)}${formatPaint(shape)}/>`;
      case 'text':
        return this.writeText(shape);
      case 'image':
        return this.writeImage(shape);
    }
  }

  private writeText(shape: TextShape): string {
    const text = normalizeLine(shape.text);
    const faceId = getFontFaceId(shape.font);
    const characters = this.charactersByFace.get(faceId) ?? new Set();
    this.charactersByFace.set(faceId, characters);
    for (const character of text) characters.add(character);

    const x = roundLength(shape.x);
    const y = roundLength(shape.y);
    const attributes =
      formatAttribute('font-size', shape.font.size) +
      formatAttribute('fill', shape.fill) +
      formatAttribute('text-anchor', shape.anchor) +
      formatAttribute('opacity', shape.opacity) +
      formatAttribute('word-spacing', shape.wordSpacing) +
      formatAttribute('letter-spacing', shape.letterSpacing) +
      (shape.rotation ? ` transform="rotate(${roundLength(shape.rotation)} ${x} ${y})"` : '');
    return `<text class="${faceId}" x="${x}" y="${y}"${attributes}>${escape(text)}</text>`;
  }

  private writeImage(shape: ImageShape): string {
    const image = this.images.get(shape.fileKey);
    if (!image) return '';
    const aspect = shape.fit === 'cover' ? 'xMidYMin slice' : 'xMidYMid meet';
    const source = `data:${image.mimeType};base64,${toBase64(image.bytes)}`;
    const element = `<image ${formatRect(shape)} preserveAspectRatio="${aspect}" xlink:href="${source}"/>`;
    return this.clipElement(element, shape, shape.radius);
  }

  private clipElement(element: string, clip: Rect, radius?: number): string {
    const id = `clip${this.clipCount++}`;
    return `<clipPath id="${id}"><rect ${formatRect(clip, radius)}/></clipPath><g clip-path="url(#${id})">${element}</g>`;
  }
}
