import { layOutColumns, type TableMetrics } from '@kinbough/core/pages/table-columns';
import type { Block, RowLink } from '@kinbough/core/reports/document';
import { createColumnSizer } from '@kinbough/core/reports/table-columns';
import sortedLastIndex from 'lodash/sortedLastIndex';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useWindowDimensions, VirtualizedList } from 'react-native';
import { CONTENT_COLUMN_STYLE, useContentWidth } from '@/components/screen/content-style';
import { SPACING, TEXT_STYLES } from '@/theme/theme';
import { BlockView } from './BlockView';
import { TableHeaderView, TableRowView, type TableLayout } from './TableRowView';

const MIN_COLUMN_WIDTH = 104;
const CONTENT_STYLE = [CONTENT_COLUMN_STYLE, { flexGrow: 1, paddingVertical: SPACING.gutter }];

interface BlockListProps {
  blocks: Block[];
  header: ReactElement;
  emptyState: ReactElement;
  onOpenLink: (link: RowLink) => void;
}

/** Returns the index of each block's first list item, followed by the total. A table has a header item and one per row. */
function listStartIndices(blocks: Block[]): number[] {
  const indices = [0];
  for (const block of blocks)
    indices.push(
      indices[indices.length - 1] + 1 + (block.type === 'table' ? block.rows.length : 0),
    );
  return indices;
}

function createTableMetrics(width: number, fontScale: number): TableMetrics {
  const em = TEXT_STYLES.label.fontSize * fontScale;
  return {
    width,
    em,
    fonts: {
      cell: { family: 'sans', size: em },
      columnTitle: { family: 'sans', size: TEXT_STYLES.caption.fontSize * fontScale, bold: true },
    },
  };
}

/** A report reflowed to the screen. Its items are indices, so nothing is made for rows out of view. */
export function BlockList({
  blocks,
  header,
  emptyState,
  onOpenLink,
}: BlockListProps): ReactElement {
  const width = useContentWidth();
  const { fontScale } = useWindowDimensions();
  const startIndices = useMemo(() => listStartIndices(blocks), [blocks]);
  const getTableLayout = useMemo(
    () =>
      createColumnSizer(blocks, (allColumns, survey): TableLayout => {
        const columns = layOutColumns(allColumns, survey, createTableMetrics(width, fontScale));
        const hasBar = columns.some(({ kind }) => kind === 'bar');
        return {
          columns,
          isStacked: !hasBar && width / columns.length < MIN_COLUMN_WIDTH * fontScale,
        };
      }),
    [blocks, width, fontScale],
  );

  const renderItem = useCallback(
    ({ index }: { index: number }): ReactElement | null => {
      const blockIndex = sortedLastIndex(startIndices, index) - 1;
      const block = blocks[blockIndex];
      if (block.type !== 'table')
        return <BlockView block={block} width={width} onOpenLink={onOpenLink} />;
      const layout = getTableLayout(block);
      const rowIndex = index - startIndices[blockIndex] - 1;
      if (rowIndex >= 0)
        return <TableRowView row={block.rows[rowIndex]} layout={layout} onOpenLink={onOpenLink} />;
      return layout.isStacked || block.hidesHeader ? null : <TableHeaderView {...layout} />;
    },
    [blocks, startIndices, getTableLayout, width, onOpenLink],
  );

  return (
    <VirtualizedList<number>
      testID="report-list"
      data={startIndices}
      getItemCount={(indices: number[]) => indices[indices.length - 1]}
      getItem={(_indices, index) => index}
      keyExtractor={String}
      renderItem={renderItem}
      initialNumToRender={20}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
