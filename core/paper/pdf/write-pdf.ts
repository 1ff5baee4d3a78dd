import { PDFDocument, PDFHexString, PDFName, PDFNull, PDFPage } from 'pdf-lib';
import type { Job } from '../../jobs/job';
import type { ReadFont } from '../font-faces';
import type { Bookmark, PageSequence, PdfOptions, RasterizeText } from '../printing';
import { writePageContent } from './pdf-content';
import { PdfResources } from './pdf-resources';

export interface PdfWriterOptions extends PdfOptions {
  readFont: ReadFont;
  rasterizeText?: RasterizeText;
}

/** Yields first, because loading pdf-lib has used up the time slice of a program's first PDF. */
export async function createDocument(job: Job): Promise<PDFDocument> {
  await job.reportProgress(0);
  return PDFDocument.create();
}

/** `PDFDocument.addPage` walks all earlier pages, so its cost grows with the square of their number. */
export function appendPage({ catalog }: PDFDocument, page: PDFPage): void {
  page.node.set(PDFName.Parent, catalog.get(PDFName.of('Pages')) ?? PDFNull);
  catalog.Pages().pushLeafNode(page.ref);
}

/** Draws `pages` at the end of `document`. */
export async function appendPages(
  document: PDFDocument,
  pages: PageSequence,
  options: PdfWriterOptions,
  job: Job,
): Promise<void> {
  const resources = new PdfResources(document, options.rasterizeText);
  const { context } = document;
  let index = 0;
  for await (const scene of pages) {
    const pageJob = job.createSubJob(index / pages.length, ++index / pages.length);
    await resources.embedImages(scene, options.readImage, pageJob.createSubJob(0, 0.2));
    const content = await writePageContent(scene, resources, pageJob.createSubJob(0.2, 1));
    const page = PDFPage.create(document);
    page.setSize(scene.width, scene.height);
    appendPage(document, page);
    const { node } = page;
    node.set(PDFName.Resources, resources.ref);
    node.set(
      PDFName.Contents,
      context.register(context.stream(content, { Filter: 'FlateDecode' })),
    );
    await pageJob.reportProgress(1);
  }
  await resources.embedFonts(options.readFont, job);
}

function addOutline(document: PDFDocument, bookmarks: readonly Bookmark[]): void {
  const { context } = document;
  const itemRefs = bookmarks.map(() => context.nextRef());
  const outlineRef = context.register(
    context.obj({
      Type: 'Outlines',
      First: itemRefs[0],
      Last: itemRefs[itemRefs.length - 1],
      Count: itemRefs.length,
    }),
  );
  bookmarks.forEach(({ title, pageIndex }, index) => {
    const item = context.obj({
      Title: PDFHexString.fromText(title),
      Parent: outlineRef,
      Prev: itemRefs[index - 1],
      Next: itemRefs[index + 1],
      Dest: [document.catalog.Pages().Kids().get(pageIndex), 'Fit'],
    });
    context.assign(itemRefs[index], item);
  });
  document.catalog.set(PDFName.of('Outlines'), outlineRef);
}

/** Adds the metadata and bookmarks of `options` and returns the finished file. */
export function saveDocument(
  document: PDFDocument,
  { title, author, language, bookmarks }: PdfOptions,
): Promise<Uint8Array> {
  document.setTitle(title, { showInWindowTitleBar: true });
  document.setCreator('Kinbough');
  if (author) document.setAuthor(author);
  if (language) document.setLanguage(language);
  if (bookmarks?.length) addOutline(document, bookmarks);
  return document.save({ useObjectStreams: false, addDefaultPage: false, objectsPerTick: 500 });
}

/** Load this module with `import()`: pdf-lib is large. */
export async function writePdf(
  pages: PageSequence,
  options: PdfWriterOptions,
  job: Job,
): Promise<Uint8Array> {
  const document = await createDocument(job);
  await appendPages(document, pages, options, job);
  return saveDocument(document, options);
}
