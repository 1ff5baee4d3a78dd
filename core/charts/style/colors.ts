import { parseColorChannels } from '../../paper/color-channels';

const MIN_CONTRAST = 4.5;
const WHITE = '#FFFFFF';
const BLACK = '#000000';

export function isHexColor(value: unknown): value is string {
  return typeof value === 'string' && /^#[0-9a-f]{6}$/i.test(value);
}

/** Returns the colour that lies `fraction` (0 to 1) of the way from `from` to `to`. */
export function mixColors(from: string, to: string, fraction: number): string {
  const toChannels = parseColorChannels(to);
  const digits = parseColorChannels(from).map((channel, index) =>
    Math.round(channel + (toChannels[index] - channel) * fraction)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('')}`.toUpperCase();
}

function getLuminance(color: string): number {
  const [red, green, blue] = parseColorChannels(color).map((channel) =>
    channel <= 10 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function getContrast(a: string, b: string): number {
  const ratio = (getLuminance(a) + 0.05) / (getLuminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Returns the first of `candidates` that is readable on `background`, or else white or black. */
export function pickReadableColor(candidates: string[], background: string): string {
  return (
    [...candidates, WHITE].find((color) => getContrast(color, background) >= MIN_CONTRAST) ?? BLACK
  );
}
