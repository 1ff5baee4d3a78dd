import type { Cell, RowLink } from '@kinbough/core/reports/document';
import { toInlines, toPlainText } from '@kinbough/core/reports/rich-text';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { TEXT_STYLES } from '@/theme/theme';

interface RichTextSpansProps {
  text: Cell;
  /** Underlines names, and lets a tap on one skip the list that its `LinkedText` would open. */
  onOpenLink?: (link: RowLink) => void;
}

/** The children of a `Text` element. */
export function RichTextSpans({ text, onOpenLink }: RichTextSpansProps): ReactNode {
  const { colors } = useTheme();
  return toInlines(text).map((inline, index) => {
    if (typeof inline === 'string') return inline;
    const { personId, bold, italic, isNoteMark } = inline;
    const openPerson =
      onOpenLink && personId
        ? (): void => onOpenLink({ type: 'persons', personIds: [personId] })
        : undefined;
    if (!personId && !bold && !italic && !isNoteMark) return inline.text;
    const style: TextStyle = {
      ...(bold && { fontWeight: '700' }),
      ...(italic && { fontStyle: 'italic' }),
      ...(personId && { color: colors.accent }),
      ...(openPerson && { textDecorationLine: 'underline' }),
      ...(isNoteMark && {
        color: colors.muted,
        fontSize: TEXT_STYLES.caption.fontSize,
        fontWeight: '400',
      }),
    };
    return (
      <NativeText key={index} style={style} onPress={openPerson}>
        {toPlainText(inline)}
      </NativeText>
    );
  });
}
