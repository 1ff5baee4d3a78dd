import escape from 'lodash/escape';
import type { Job } from '../jobs/job';
import type { ReadFont } from './font-faces';
import type { ReadImage } from './printing';
import type { Scene } from './scene';
import { loadSceneImages, roundLength } from './scene-resources';
import { SvgWriter } from './svg-writer';
import { normalizeLine } from './text-runs';

export interface SvgOptions {
  title: string;
  readFont: ReadFont;
  readImage: ReadImage;
}

/** Returns a standalone SVG file with its fonts and pictures embedded. */
export async function writeSvg(
  scene: Scene,
  { title, readFont, readImage }: SvgOptions,
  job: Job,
): Promise<string> {
  const writer = new SvgWriter(await loadSceneImages([scene], readImage, job.createSubJob(0, 0.3)));
  const content = await writer.writeScene(scene, job.createSubJob(0.3, 1));
  const width = roundLength(scene.width);
  const height = roundLength(scene.height);
  return `<?xml version="1.0" encoding="UTF-8"?>
<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="${width}pt" height="${height}pt" viewBox="0 0 ${width} ${height}">
<title>${escape(normalizeLine(title))}</title>
<style>${await writer.writeFontStyles(readFont, job)}</style>
${content}
</svg>
`;
}

/** Returns the HTML that a phone prints: one SVG a page. All `pages` must have the size of the first. */
export async function writePrintHtml(
  pages: readonly Scene[],
  { title, readFont, readImage }: SvgOptions,
  job: Job,
): Promise<string> {
  const writer = new SvgWriter(await loadSceneImages(pages, readImage, job));
  const width = roundLength(pages[0].width);
  const height = roundLength(pages[0].height);
  const sections: string[] = [];
  for (const page of pages) {
    const content = await writer.writeScene(page, job.createSubJob(1, 1));
    // One point less than the page keeps rounding from spilling onto an extra page.
    sections.push(`<section><svg viewBox="0 0 ${width} ${height - 1}">${content}</svg></section>`);
  }
  // iOS and Android scale CSS units differently in print, so the SVG takes its size from the page.
  return `<!DOCTYPE html>
<html><head><meta charset="utf-8"><title>${escape(normalizeLine(title))}</title>
<style>
@page{size:${width}pt ${height}pt;margin:0}
html,body{margin:0;-webkit-print-color-adjust:exact;print-color-adjust:exact;-webkit-text-size-adjust:none}
section{overflow:hidden;page-break-inside:avoid}
section+section{page-break-before:always}
svg{display:block;width:100%;height:auto}
${await writer.writeFontStyles(readFont, job)}
</style></head><body>${sections.join('')}</body></html>`;
}
