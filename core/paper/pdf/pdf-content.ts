import { concatBytes } from '@noble/hashes/utils.js';
import { Zlib } from 'fflate';
import type { Job } from '../../jobs/job';
import type {
  CircleShape,
  GroupShape,
  ImageShape,
  Paint,
  PathShape,
  RectShape,
  Scene,
  Shape,
  TextShape,
} from '../scene';
import { roundLength } from '../scene-resources';
import { normalizeLine, splitByCoverage } from '../text-runs';
import { traceRect, traceSvgPath } from './pdf-paths';
import type { PdfResources } from './pdf-resources';
import { drawMixedText, drawText, formatTextState } from './pdf-text';

/** Operators are compressed in steps of this many characters, so that a poster never blocks the thread. */
const COMPRESSION_STEP_SIZE = 48_000;

function paintPath(
  path: string,
  { fill, stroke, strokeWidth = 1, dash, opacity }: Paint,
  resources: PdfResources,
): string {
  const hasStroke = stroke !== undefined && strokeWidth > 0;
  if (!path || (!fill && !hasStroke)) return '';
  const operators = ['q'];
  if (opacity !== undefined) operators.push(resources.formatOpacity(opacity));
  if (fill) operators.push(`${resources.formatColor(fill)} rg`);
  if (hasStroke)
    operators.push(`${resources.formatColor(stroke)} RG ${roundLength(strokeWidth)} w`);
  if (dash) operators.push(`[${dash.map(roundLength).join(' ')}] 0 d`);
  const strokeOperator = fill ? 'B' : 'S';
  operators.push(path, hasStroke ? strokeOperator : 'f', 'Q');
  return operators.join(' ');
}

function traceShape(shape: RectShape | CircleShape | PathShape): string {
  if (shape.type === 'path') return traceSvgPath(shape.d);
  if (shape.type === 'rect') return traceRect(shape, shape.radius);
  const { x, y, radius } = shape;
  return traceRect({ x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius }, radius);
}

function drawImage(shape: ImageShape, resources: PdfResources): string {
  const image = resources.images.get(shape.fileKey);
  if (!image) return '';
  const chooseWidth = shape.fit === 'cover' ? Math.max : Math.min;
  const width = chooseWidth(shape.width, shape.height * image.aspectRatio);
  const height = width / image.aspectRatio;
  const left = shape.x + (shape.width - width) / 2;
  const bottom = shape.y + (shape.fit === 'cover' ? height : (shape.height + height) / 2);
  const matrix = [width, 0, 0, -height, left, bottom].map(roundLength).join(' ');
  return `q ${traceRect(shape, shape.radius)} W n ${matrix} cm/${image.name} Do Q`;
}

function openGroup({ x = 0, y = 0, scale = 1, clip }: GroupShape): string {
  const factor = scale.toFixed(8);
  return `q ${clip ? `${traceRect(clip)} W n` : ''} ${factor} 0 0 ${factor} ${roundLength(x)} ${roundLength(y)} cm`;
}

async function drawShapes(
  shapes: readonly Shape[],
  resources: PdfResources,
  emit: (operators: string) => void,
  job: Job,
): Promise<void> {
  // All other shapes restore the graphics state, so the font and colour last from text to text.
  let lastText: TextShape | undefined;
  for (let index = 0; index < shapes.length; index++) {
    const shape = shapes[index];
    if (shape.type === 'text') {
      if (shape.font !== lastText?.font || shape.fill !== lastText.fill)
        emit(formatTextState(shape, resources));
      lastText = shape;
      const text = normalizeLine(shape.text);
      const runs = splitByCoverage(text, shape.font);
      const isMixed = runs.length > 1 || runs[0].needsSystemFont;
      emit(
        isMixed ? await drawMixedText(runs, shape, resources) : drawText(text, shape, resources),
      );
    } else if (shape.type === 'group') {
      emit(openGroup(shape));
      const groupJob = job.createSubJob(index / shapes.length, (index + 1) / shapes.length);
      await drawShapes(shape.shapes, resources, emit, groupJob);
      emit('Q');
    } else if (shape.type === 'image') {
      emit(drawImage(shape, resources));
    } else {
      emit(paintPath(traceShape(shape), shape, resources));
    }
    if (job.shouldYield()) await job.reportProgress(index / shapes.length);
  }
}

/** Returns the deflated content stream of a page. pdf-lib's drawing methods are far too slow for a book. */
export async function writePageContent(
  { width, height, background, shapes }: Scene,
  resources: PdfResources,
  job: Job,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const compressor = new Zlib({ level: 1, mem: 2 }, (chunk) => chunks.push(chunk));
  const encoder = new TextEncoder();
  let pending = `1 0 0 -1 0 ${roundLength(height)} cm 1 j`;

  function emit(operators: string): void {
    pending += `\n${operators}`;
    if (pending.length < COMPRESSION_STEP_SIZE) return;
    compressor.push(encoder.encode(pending));
    pending = '';
  }

  emit(paintPath(traceRect({ x: 0, y: 0, width, height }), { fill: background }, resources));
  await drawShapes(shapes, resources, emit, job);
  compressor.push(encoder.encode(pending), true);
  return concatBytes(...chunks);
}
