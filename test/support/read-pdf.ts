/** Reads each page's size and text with pdf.js. Lines end with a line feed. */
export async function readPdfPages(bytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const [, , width, height] = page.view;
    pages.push({
      width,
      height,
      text: items.map(({ str, hasEOL }) => str + (hasEOL ? '\n' : '')).join(''),
    });
  }
  await document.destroy();
  return pages;
}
