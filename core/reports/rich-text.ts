import type { Cell, Inline, RichText, Span } from './document';

export function toInlines(text: Cell): Inline[] {
  if (Array.isArray(text)) return text;
  return [typeof text === 'number' ? String(text) : text];
}

export function toSpan(inline: Inline): Span {
  return typeof inline === 'string' ? { text: inline } : inline;
}

/** Note marks become "[1, 4]". */
export function toPlainText(text: Cell): string {
  if (typeof text !== 'object') return String(text);
  if (Array.isArray(text)) return text.map(toPlainText).join('');
  return text.isNoteMark ? `[${text.text}]` : text.text;
}

export function hasText<Text extends Cell>(text: Text | undefined): text is Text {
  return Array.isArray(text) ? text.some(hasText) : text !== undefined && text !== '';
}

/** Joins the `parts` that have text. */
export function joinRichText(
  parts: readonly (RichText | undefined)[],
  separator: string,
): Inline[] {
  const inlines: Inline[] = [];
  for (const part of parts) {
    if (!hasText(part)) continue;
    if (inlines.length > 0 && separator) inlines.push(separator);
    for (const inline of toInlines(part)) inlines.push(inline);
  }
  return inlines;
}

export function makeBold(text: Cell): Span[] {
  return toInlines(text).map((inline) => ({ ...toSpan(inline), bold: true }));
}

/** Returns "text (addition)", or only `text` when `addition` is empty. */
export function appendParenthesis(text: RichText, addition: RichText | undefined): Inline[] {
  return joinRichText(hasText(addition) ? [text, ' (', addition, ')'] : [text], '');
}
