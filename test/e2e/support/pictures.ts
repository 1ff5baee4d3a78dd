/** Draws a JPEG in the page, as a file for a file chooser. */
export async function createPhoto(page, name, { width = 900, height = 600, hue = 30 } = {}) {
  const base64 = await page.evaluate(
    ([width, height, hue]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      context.fillStyle = `hsl(${hue} 40% 75%)`;
      context.fillRect(0, 0, width, height);
      context.fillStyle = `hsl(${hue} 40% 25%)`;
      context.arc(width / 2, height * 0.4, height / 5, 0, 2 * Math.PI);
      context.moveTo(width / 2, height);
      context.arc(width / 2, height, height / 2.7, 0, 2 * Math.PI);
      context.fill();
      return canvas.toDataURL('image/jpeg').split(',')[1];
    },
    [width, height, hue],
  );
  return { name, mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
}
