import maxBy from 'lodash/maxBy';
import type { ChartPaper } from '../../model/chart-doc';
import {
  getPageSize,
  ORIENTATIONS,
  POINTS_PER_MM,
  type PageSetup,
  type PageSize,
  type PageSizeId,
} from '../../paper/page-sizes';
import type { Paper } from '../chart';

/** The unprinted border of a tiled sheet, and the strip that it shares with its neighbour: 10 mm each. */
export const TILE_MARGIN = 28;
export const TILE_OVERLAP = 28;

const MIN_SHEET_COVERAGE = 0.6;
const AUTOMATIC_SIZES: PageSizeId[] = ['a4', 'a3', 'a2', 'a1', 'a0'];

/** Returns the length of poster that `tileCount` overlapping sheets cover. */
function getTiledLength(sheetLength: number, tileCount: number): number {
  return tileCount * (sheetLength - 2 * TILE_MARGIN - TILE_OVERLAP) + TILE_OVERLAP;
}

export function countTiles(sheetLength: number, posterLength: number): number {
  // The tolerance keeps a rounding error from adding a sheet.
  return Math.max(
    1,
    Math.ceil(
      (posterLength - TILE_OVERLAP) / (sheetLength - 2 * TILE_MARGIN - TILE_OVERLAP) - 1e-6,
    ),
  );
}

function listSetups(
  { orientation, customWidthMm, customHeightMm }: ChartPaper,
  pageSize: PageSizeId,
): PageSetup[] {
  return (orientation === 'auto' ? ORIENTATIONS : [orientation]).map((candidate) => ({
    pageSize,
    orientation: candidate,
    customWidthMm,
    customHeightMm,
  }));
}

function fitOnOneSheet(poster: PageSize, setups: PageSetup[], minScale: number): Paper {
  const papers = setups.map((setup) => {
    const size = getPageSize(setup);
    const scale = Math.min(size.width / poster.width, size.height / poster.height);
    return { setup, size, scale, isTiled: false, isLegible: scale >= minScale };
  });
  return maxBy(papers, 'scale') ?? papers[0];
}

function fitOnTiles(
  poster: PageSize,
  setups: PageSetup[],
  minScale: number,
  sheetsAcross?: number,
): Paper {
  const candidates = setups.map((setup) => {
    const size = getPageSize(setup);
    const getScale = (
      side: keyof PageSize,
      tileCount = countTiles(size[side], poster[side] * minScale),
    ): number => getTiledLength(size[side], tileCount) / poster[side];
    const scale = sheetsAcross
      ? getScale(poster.width >= poster.height ? 'width' : 'height', sheetsAcross)
      : Math.min(getScale('width'), getScale('height'));
    const sheetCount =
      countTiles(size.width, poster.width * scale) * countTiles(size.height, poster.height * scale);
    const paper = { setup, size, scale, isTiled: true, isLegible: scale >= minScale };
    return { paper, merit: sheetsAcross ? scale ** 2 / sheetCount : -sheetCount };
  });
  return (maxBy(candidates, 'merit') ?? candidates[0]).paper;
}

/** Trims the sheet of a long, low poster to a banner, because most of a standard sheet would stay blank. */
function trimToBanner(poster: PageSize, paper: Paper): Paper {
  const [width, height] = [poster.width * paper.scale, poster.height * paper.scale];
  if ((width * height) / (paper.size.width * paper.size.height) >= MIN_SHEET_COVERAGE) return paper;
  const [customWidthMm, customHeightMm] = [width, height].map(
    (side) => Math.ceil(side / POINTS_PER_MM / 10) * 10,
  );
  const setup: PageSetup = { ...paper.setup, pageSize: 'custom', customWidthMm, customHeightMm };
  return { ...paper, setup, size: getPageSize(setup) };
}

/** Chooses the sheets for a poster whose text is legible from `minScale`. */
export function choosePaper(poster: PageSize, settings: ChartPaper, minScale: number): Paper {
  const pageSizes = settings.pageSize === 'auto' ? AUTOMATIC_SIZES : [settings.pageSize];
  if (settings.split === 'manual')
    return fitOnTiles(poster, listSetups(settings, pageSizes[0]), minScale, settings.sheetsAcross);
  const papers = pageSizes.map((pageSize) =>
    fitOnOneSheet(poster, listSetups(settings, pageSize), minScale),
  );
  const paper = papers.find(({ isLegible }) => isLegible) ?? papers[papers.length - 1];
  if (!paper.isLegible && settings.split === 'auto')
    return fitOnTiles(poster, listSetups(settings, paper.setup.pageSize), minScale);
  return settings.pageSize === 'auto' && settings.orientation === 'auto'
    ? trimToBanner(poster, paper)
    : paper;
}
