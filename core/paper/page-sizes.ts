export const POINTS_PER_MM = 72 / 25.4;

/** PDF readers refuse a page whose side exceeds 200 inches. */
export const MAX_PAGE_SIDE_MM = 5080;
export const MIN_PAGE_SIDE_MM = 50;

const PORTRAIT_SIZES_MM = {
  a5: [148, 210],
  a4: [210, 297],
  a3: [297, 420],
  a2: [420, 594],
  a1: [594, 841],
  a0: [841, 1189],
  letter: [215.9, 279.4],
  legal: [215.9, 355.6],
  tabloid: [279.4, 431.8],
} as const;

export type StandardPageSizeId = keyof typeof PORTRAIT_SIZES_MM;
export type PageSizeId = StandardPageSizeId | 'custom';
export type Orientation = 'portrait' | 'landscape';

const STANDARD_PAGE_SIZE_IDS = Object.keys(PORTRAIT_SIZES_MM) as StandardPageSizeId[];
export const PAGE_SIZE_IDS: PageSizeId[] = [...STANDARD_PAGE_SIZE_IDS, 'custom'];
export const ORIENTATIONS: Orientation[] = ['portrait', 'landscape'];

/** In whole points, which is the precision of the phones' print engines. */
export interface PageSize {
  width: number;
  height: number;
}

export interface PageSetup {
  pageSize: PageSizeId;
  /** Ignored for a custom size. */
  orientation: Orientation;
  customWidthMm?: number;
  customHeightMm?: number;
}

function toPoints(sideMm: number): number {
  return Math.round(Math.min(MAX_PAGE_SIDE_MM, Math.max(MIN_PAGE_SIDE_MM, sideMm)) * POINTS_PER_MM);
}

export function getPageSize({
  pageSize,
  orientation,
  customWidthMm,
  customHeightMm,
}: PageSetup): PageSize {
  if (pageSize === 'custom') {
    const [defaultWidthMm, defaultHeightMm] = PORTRAIT_SIZES_MM.a4;
    return {
      width: toPoints(customWidthMm ?? defaultWidthMm),
      height: toPoints(customHeightMm ?? defaultHeightMm),
    };
  }
  const [shortSide, longSide] = PORTRAIT_SIZES_MM[pageSize].map(toPoints);
  return orientation === 'portrait'
    ? { width: shortSide, height: longSide }
    : { width: longSide, height: shortSide };
}
