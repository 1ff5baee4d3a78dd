import type { SortColumn } from '@kinbough/core/store/record-queries';
import { useWindowDimensions } from 'react-native';

const WIDE_TABLE_WIDTH = 600;

export interface PeopleColumns {
  /** A wide table has room for whole dates; a narrow one shows years. */
  isWide: boolean;
  styles: Record<SortColumn, { flex: number } | { width: number }>;
}

export function usePeopleColumns(): PeopleColumns {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= WIDE_TABLE_WIDTH * fontScale;
  const dateStyle = { width: (isWide ? 140 : 46) * Math.min(fontScale, 1.3) };
  return {
    isWide,
    styles: { name: { flex: 1 }, birth: dateStyle, death: dateStyle, hidden: { width: 44 } },
  };
}
