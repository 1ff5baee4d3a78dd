import { measureText } from '../paper/measure-text';
import { embedRightToLeft, startsRightToLeft } from '../paper/right-to-left';
import type { Block, Paragraph } from '../reports/document';
import type { PageCanvas, Slice } from './slices';
import { breakLines, drawLine, getBaselineOffset, getJustifiedSpacing } from './text-lines';
import { getLineHeight, type Typography } from './typography';

// Lengths are in ems.
const SPACE_BEFORE: Record<Paragraph['role'], number> = {
  prose: 0.5,
  lead: 0.5,
  item: 0.25,
  remark: 0.4,
  note: 0.2,
};
const ENTRY_SPACE = 1.2;
const INDENT_STEP = 0.9;
const LABEL_GAP = 0.55;
const PORTRAIT = { width: 6, height: 7.5, gap: 1.1 };
/** The deepest level of an outline starts at no more than this share of the text width. */
const MAX_INDENT_SHARE = 0.2;
/** A label that is wider than this share of the text width runs into the text instead of hanging. */
const MAX_LABEL_SHARE = 0.25;

/** Sets consecutive paragraphs, and lets them flow around a portrait at the right. */
export class ParagraphFlow {
  private readonly indentStep: number;
  /** The width of the column in which the labels of each role and depth align to the right. */
  private readonly labelWidths = new Map<string, number>();
  /** The height that the current portrait still occupies. */
  private portraitRemainder = 0;

  constructor(
    private readonly typography: Typography,
    blocks: readonly Block[],
  ) {
    const { em, width, fonts } = typography;
    let maxIndent = 1;
    for (const block of blocks) {
      if (block.type !== 'paragraph') continue;
      const { indent, label, role } = block;
      maxIndent = Math.max(maxIndent, indent ?? 0);
      const key = `${role} ${indent}`;
      if (label)
        this.labelWidths.set(
          key,
          Math.max(this.labelWidths.get(key) ?? em, measureText(label, fonts[role])),
        );
    }
    this.indentStep = Math.min(INDENT_STEP * em, (MAX_INDENT_SHARE * width) / maxIndent);
  }

  /** Returns the space that moves the next block below the current portrait. */
  clearPortrait(): Slice[] {
    const height = this.portraitRemainder;
    this.portraitRemainder = 0;
    return height > 0 ? [{ height, draw: () => undefined }] : [];
  }

  createSlices(paragraph: Paragraph, followsHeading: boolean): Slice[] {
    const { role, portraitFileKey, startsEntry } = paragraph;
    const { em, width, fonts, colors, style } = this.typography;
    const clearance = startsEntry || portraitFileKey ? this.clearPortrait() : [];
    const spaceBefore = (startsEntry && !followsHeading ? ENTRY_SPACE : SPACE_BEFORE[role]) * em;
    const portraitHeight = portraitFileKey
      ? (PORTRAIT.height + 0.6) * em
      : this.portraitRemainder - spaceBefore;

    const font = fonts[role];
    const color = role === 'remark' ? colors.muted : colors.text;
    const height = getLineHeight(font, this.typography);
    const { left, label, text } = this.placeLabel(paragraph);
    const getMaxWidth = (lineIndex: number): number =>
      width -
      left -
      (lineIndex * height < portraitHeight ? (PORTRAIT.width + PORTRAIT.gap) * em : 0);
    const lines = breakLines(text, font, getMaxWidth);
    // A generated sentence has spans, and runs left to right even when it starts with a Hebrew name.
    const isRightToLeft = typeof text === 'string' && startsRightToLeft(text);
    this.portraitRemainder = Math.max(0, portraitHeight - lines.length * height);

    const slices = lines.map((line, index): Slice => {
      const isLast = index === lines.length - 1;
      const isWidowOrOrphan = !isLast && (index === 0 || index === lines.length - 2);
      const introducesNext = role === 'lead' || (role === 'remark' && followsHeading);
      return {
        height,
        spaceBefore: index === 0 ? spaceBefore : 0,
        keepsWithNext: isWidowOrOrphan || introducesNext || (index + 1) * height < portraitHeight,
        draw: (canvas, y) => {
          const baseline = y + getBaselineOffset(font, height);
          if (index === 0 && label)
            canvas.shapes.push({
              type: 'text',
              x: left - LABEL_GAP * em,
              y: baseline,
              text: label,
              font,
              fill: colors.accent,
              anchor: 'end',
            });
          if (index === 0 && portraitFileKey) this.drawPortrait(canvas, portraitFileKey, y);
          if (isRightToLeft) {
            canvas.shapes.push({
              type: 'text',
              x: left + getMaxWidth(index),
              y: baseline,
              text: embedRightToLeft(line[0].text.trim()),
              font,
              fill: color,
              anchor: 'end',
            });
            return;
          }
          const isJustified = style.isJustified && role === 'prose' && !isLast;
          drawLine(
            canvas,
            line,
            left,
            baseline,
            color,
            isJustified ? getJustifiedSpacing(line, getMaxWidth(index)) : 0,
          );
        },
      };
    });
    return [...clearance, ...slices];
  }

  private placeLabel({
    label,
    indent,
    role,
    text,
  }: Paragraph): Pick<Paragraph, 'label' | 'text'> & { left: number } {
    const { em, width } = this.typography;
    const start = (indent ?? 0) * this.indentStep;
    if (!label) return { left: start, text };
    const labelWidth = this.labelWidths.get(`${role} ${indent}`) ?? em;
    if (labelWidth > MAX_LABEL_SHARE * width)
      return { left: start, text: [`${label} `, text].flat() };
    return { left: start + labelWidth + LABEL_GAP * em, label, text };
  }

  private drawPortrait(canvas: PageCanvas, fileKey: string, y: number): void {
    const { em, width, colors } = this.typography;
    const frame = {
      x: width - PORTRAIT.width * em,
      y: y + 0.3 * em,
      width: PORTRAIT.width * em,
      height: PORTRAIT.height * em,
    };
    canvas.shapes.push(
      { type: 'image', ...frame, fileKey, fit: 'cover' },
      { type: 'rect', ...frame, stroke: colors.rule, strokeWidth: 0.5 },
    );
  }
}
