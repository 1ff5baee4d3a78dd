/** Returns the red, green and blue (0 to 255) of a `#RRGGBB` colour. */
export function parseColorChannels(color: string): number[] {
  const value = parseInt(color.slice(1, 7), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}
