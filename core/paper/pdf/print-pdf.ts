import { PDFDocument } from 'pdf-lib';
import type { Job } from '../../jobs/job';
import type { PageSize } from '../page-sizes';
import type { PageSequence } from '../printing';
import type { Scene } from '../scene';
import { visitShapes } from '../scene-resources';
import { writePrintHtml } from '../svg';
import { normalizeLine, splitByCoverage } from '../text-runs';
import {
  appendPage,
  appendPages,
  createDocument,
  saveDocument,
  type PdfWriterOptions,
} from './write-pdf';

const MAX_BATCH_PAGE_COUNT = 24;

export interface PrintPdfOptions extends PdfWriterOptions {
  /** Prints `html` on pages of `size` with the system's print engine, and returns the PDF. */
  printHtml(html: string, size: PageSize): Promise<Uint8Array>;
}

/** A print engine takes one page size a call and reports no progress, so batches are uniform and short. */
async function* splitIntoBatches(pages: PageSequence, job: Job): AsyncGenerator<Scene[]> {
  let batch: Scene[] = [];
  let printedCount = 0;
  for await (const page of pages) {
    const first = batch[0] ?? page;
    if (
      batch.length === MAX_BATCH_PAGE_COUNT ||
      first.width !== page.width ||
      first.height !== page.height
    ) {
      yield batch;
      printedCount += batch.length;
      batch = [];
    }
    batch.push(page);
    await job.reportProgress(printedCount / pages.length);
  }
  if (batch.length > 0) yield batch;
}

function needsSystemFont({ shapes }: Scene): boolean {
  let isNeeded = false;
  visitShapes(shapes, (shape) => {
    if (shape.type !== 'text') return;
    isNeeded ||= splitByCoverage(normalizeLine(shape.text), shape.font).some(
      (run) => run.needsSystemFont,
    );
  });
  return isNeeded;
}

async function printBatch(
  batch: readonly Scene[],
  options: PrintPdfOptions,
  job: Job,
): Promise<PDFDocument> {
  const size = { width: Math.round(batch[0].width), height: Math.round(batch[0].height) };
  return PDFDocument.load(await options.printHtml(await writePrintHtml(batch, options, job), size));
}

async function copyPages(
  target: PDFDocument,
  source: PDFDocument,
  pageIndices: number[],
): Promise<void> {
  for (const page of await target.copyPages(source, pageIndices)) appendPage(target, page);
}

/**
 * Prints `pages` in batches and joins the results. A batch that the engine paginates differently is
 * drawn by pdf-lib instead, or printed page by page when its text needs the fonts of the system.
 */
export async function printPdf(
  pages: PageSequence,
  options: PrintPdfOptions,
  job: Job,
): Promise<Uint8Array> {
  const document = await createDocument(job);
  let start = 0;
  for await (const batch of splitIntoBatches(pages, job)) {
    const batchJob = job.createSubJob(start / pages.length, (start + batch.length) / pages.length);
    const printed = await printBatch(batch, options, batchJob);
    if (printed.getPageCount() === batch.length) {
      await copyPages(document, printed, printed.getPageIndices());
    } else if (batch.some(needsSystemFont)) {
      for (const page of batch)
        await copyPages(document, await printBatch([page], options, batchJob), [0]);
    } else {
      await appendPages(document, batch, options, batchJob);
    }
    start += batch.length;
    await batchJob.reportProgress(1);
  }
  return saveDocument(document, options);
}
