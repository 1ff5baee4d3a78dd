import { truncateText } from '../paper/measure-text';
import type { Scene, Shape, TextShape } from '../paper/scene';
import { PAPER_COLOR, type Typography } from './typography';

export interface PageFrame {
  /** Counts from 1, like the pages of a PDF reader. */
  pageNumber: number;
  /** Absent on a page that shows the title itself. */
  runningTitle?: string;
  /** True on a title page or a blank page. */
  omitsFooter?: boolean;
  /** A left-hand page is bound at its right edge. */
  isLeftHand?: boolean;
}

/** Puts `content` into the text area of a page, between the header and the footer. */
export function framePage(content: Shape[], frame: PageFrame, typography: Typography): Scene {
  const { style, page, margin, gutter, top, width, height, fonts, colors, em } = typography;
  const { pageNumber, runningTitle, omitsFooter, isLeftHand } = frame;
  const distance = Math.min(0.42 * top, 2.6 * em);
  const shapes: Shape[] = [];

  function addText(
    text: string,
    y: number,
    anchor: NonNullable<TextShape['anchor']>,
    font = fonts.running,
  ): void {
    const x = { start: 0, middle: width / 2, end: width }[anchor];
    if (text)
      shapes.push({
        type: 'text',
        x,
        y,
        text: truncateText(text, font, width - 4 * em),
        font,
        fill: colors.muted,
        anchor,
      });
  }

  const isCentered = style.titleStyle !== 'left';
  const outerAnchor = isLeftHand ? 'start' : 'end';
  if (style.hasHeader && !omitsFooter)
    addText(
      style.headerText || (runningTitle ?? ''),
      -distance,
      isCentered ? 'middle' : outerAnchor,
    );
  shapes.push({ type: 'group', shapes: content });
  if (!omitsFooter) {
    const y = height + distance + 0.6 * em;
    addText(style.footerText, y, isLeftHand ? 'end' : 'start');
    if (style.hasPageNumbers)
      addText(String(pageNumber), y, isCentered && !style.footerText ? 'middle' : outerAnchor, {
        ...fonts.running,
        italic: false,
      });
  }
  return {
    ...page,
    background: PAPER_COLOR,
    shapes: [{ type: 'group', x: margin + (isLeftHand ? 0 : gutter), y: top, shapes }],
  };
}
