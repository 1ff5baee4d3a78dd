/** Returns the left, bottom, right and top of the baselines of `items`. */
function getTextBounds(items) {
  const visibleItems = items.filter(({ str }) => str.trim());
  const xs = visibleItems.flatMap(({ transform: [, skew, , , x], width }) => [
    x,
    skew ? x : x + width,
  ]);
  const ys = visibleItems.map(({ transform }) => transform[5]);
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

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
      textBounds: getTextBounds(items),
      text: items.map(({ str, hasEOL }) => str + (hasEOL ? '\n' : '')).join(''),
    });
  }
  await document.destroy();
  return pages;
}
