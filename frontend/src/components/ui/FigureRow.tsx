import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/theme/theme';

interface FigureRowProps extends PropsWithChildren {
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The window width, per unit of font scale, below which words would break between the figures. */
const MIN_INLINE_WIDTH = 215;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  stack: { gap: SPACING.xs },
});

/** Text between two figures, such as an avatar and a chevron. Very large text goes beneath them. */
export function FigureRow({ leading, trailing, children }: FigureRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = Boolean(leading) && width < MIN_INLINE_WIDTH * fontScale;
  const row = (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>{!isStacked && children}</View>
      {trailing}
    </View>
  );
  if (!isStacked) return row;
  return (
    <View style={styles.stack}>
      {row}
      {children}
    </View>
  );
}
