import clamp from 'lodash/clamp';
import type { PageSize } from '../../paper/page-sizes';
import type { Rect } from '../../paper/scene';
import type { ChartContext, Paper } from '../chart';
import { createCenteredRect, getCenter } from '../draw/paths';
import { choosePaper } from './choose-paper';

/** The lengths of frame, header and footer are multiples of the plan's `unit`. */
export const POSTER_MARGIN = 50;
/** Includes the gap above the title. */
export const CREST_HEIGHT = 72;
export const FOOTER_LINE_HEIGHT = 17;

/** Panels all reserve this many footer lines, so that their size is known before their legend. */
const PANEL_FOOTER_LINE_COUNT = 2;

const TITLE_HEIGHT = 84;
const FOOTER_GAP = 20;
const MIN_CONTENT_SIZE = { width: 500, height: 260 };

/** The smallest text that prints legibly, in points. */
const MIN_PRINTED_TEXT_SIZE = 5.5;

export interface PosterPlan {
  bounds: Rect;
  /** The top of the header and the bottom of the footer. */
  top: number;
  bottom: number;
  unit: number;
  paper: Paper;
}

/** Titles and margins grow with the content, so that a large chart keeps its proportions on the wall. */
function getPosterUnit({ width, height }: PageSize): number {
  return clamp(Math.sqrt(width * height) / 850, 1, 5);
}

/** Returns the width that the header and footer can count on, in multiples of the unit. */
export function getTextWidth(content: PageSize): number {
  return Math.max(MIN_CONTENT_SIZE.width, content.width / getPosterUnit(content));
}

/** Surrounds `content` with room for header and footer, and extends that to the shape of a single sheet. */
export function planPoster(
  { settings, style, crestKey }: ChartContext,
  content: Rect,
  footerLineCount: number,
  smallestTextSize = Infinity,
): PosterPlan {
  const unit = getPosterUnit(content);
  const headerHeight =
    ((settings.showsTitle ? TITLE_HEIGHT : 0) + (crestKey ? CREST_HEIGHT : 0)) * unit;
  const footerHeight = (FOOTER_GAP + footerLineCount * FOOTER_LINE_HEIGHT) * unit;
  const size = {
    width: (getTextWidth(content) + 2 * POSTER_MARGIN) * unit,
    height:
      Math.max(content.height, MIN_CONTENT_SIZE.height) +
      headerHeight +
      footerHeight +
      2 * POSTER_MARGIN * unit,
  };
  const textSize = Math.min(smallestTextSize, style.detailFont.size / style.getFont(1).size);
  const paper = choosePaper(size, settings, MIN_PRINTED_TEXT_SIZE / textSize);
  const { x, y } = getCenter(content);
  const center = { x, y: y + (footerHeight - headerHeight) / 2 };
  const [width, height] = paper.isTiled
    ? [size.width, size.height]
    : [paper.size.width / paper.scale, paper.size.height / paper.scale];
  // On a sheet with room to spare, header and footer move part of the way toward the content.
  const reach = (height + size.height) / 4 - POSTER_MARGIN * unit;
  return {
    bounds: createCenteredRect(center, width, height),
    top: center.y - reach,
    bottom: center.y + reach,
    unit,
    paper,
  };
}

/** Plans one of several panels, each of which has a sheet to itself. */
export function planPanel(context: ChartContext, content: Rect): PosterPlan {
  return planPoster(
    { ...context, settings: { ...context.settings, split: 'single' } },
    content,
    PANEL_FOOTER_LINE_COUNT,
  );
}

/** Returns the distances at which panels with content of `size` can be repeated without touching. */
export function getPanelPitch(context: ChartContext, size: PageSize): PageSize {
  const { bounds, unit } = planPanel(context, { x: 0, y: 0, ...size });
  return {
    width: bounds.width + POSTER_MARGIN * unit,
    height: bounds.height + POSTER_MARGIN * unit,
  };
}
