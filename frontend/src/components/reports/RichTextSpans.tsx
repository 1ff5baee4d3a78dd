import type { Cell } from '@kinbough/core/reports/document';
import { toInlines, toPlainText } from '@kinbough/core/reports/rich-text';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { KEY_ACTIVATION_PROPS } from '@/components/ui/key-activation';
import { TEXT_STYLES } from '@/theme/theme';

interface RichTextSpansProps {
  text: Cell;
  /** Turns names into links. */
  onOpenPerson?: (personId: string) => void;
}

/** The children of a `Text` element. */
export function RichTextSpans({ text, onOpenPerson }: RichTextSpansProps): ReactNode {
  const { colors } = useTheme();
  return toInlines(text).map((inline, index) => {
    if (typeof inline === 'string') return inline;
    const { personId, bold, italic, isNoteMark } = inline;
    const openPerson = onOpenPerson && personId ? (): void => onOpenPerson(personId) : undefined;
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
      <NativeText
        key={index}
        role={openPerson && 'link'}
        style={style}
        onPress={openPerson}
        {...KEY_ACTIVATION_PROPS}
      >
        {toPlainText(inline)}
      </NativeText>
    );
  });
}
