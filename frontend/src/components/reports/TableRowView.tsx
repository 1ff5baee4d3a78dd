import type { PlacedColumn } from '@kinbough/core/pages/table-columns';
import type { Row, RowLink } from '@kinbough/core/reports/document';
import { hasText, joinRichText, toInlines } from '@kinbough/core/reports/rich-text';
import { getRowLink } from '@kinbough/core/reports/viewing';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/theme';
import { RichTextSpans } from './RichTextSpans';

export interface TableLayout {
  columns: PlacedColumn[];
  /** On a narrow screen, the cells of a row stand beneath each other. */
  isStacked: boolean;
}

interface TableRowViewProps {
  row: Row;
  layout: TableLayout;
  onOpenLink: (link: RowLink) => void;
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
  },
  cells: { flexDirection: 'row', alignItems: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
  },
  cell: { paddingRight: SPACING.sm },
  bar: { height: 10, borderRadius: 3 },
});

export function TableHeaderView({ columns }: TableLayout): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.header, { borderBottomColor: colors.gold }]}>
      {columns.map(({ id, title, kind, width }) => (
        <Text
          key={id}
          variant="caption"
          color="muted"
          align={kind === 'number' ? 'right' : 'left'}
          style={[styles.cell, { width }]}
        >
          {title}
        </Text>
      ))}
    </View>
  );
}

function CellsSideBySide({
  row: { cells },
  layout,
}: Omit<TableRowViewProps, 'onOpenLink'>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.cells}>
      {layout.columns.map(({ id, index, kind, width }) =>
        kind === 'bar' ? (
          <View
            key={id}
            style={[
              styles.bar,
              { width: width * Number(cells[index]), backgroundColor: colors.gold },
            ]}
          />
        ) : (
          <Text
            key={id}
            variant="label"
            align={kind === 'number' ? 'right' : 'left'}
            style={[styles.cell, { width }]}
          >
            <RichTextSpans text={cells[index]} />
          </Text>
        ),
      )}
    </View>
  );
}

/** The first cell is the title, together with the second when it is only a number. */
function StackedCells({
  row: { cells, isBlank },
  layout,
}: Omit<TableRowViewProps, 'onOpenLink'>): ReactElement {
  const columns = layout.columns.filter(({ index }) => hasText(cells[index]));
  const titleCount = columns[0]?.kind === 'number' ? 2 : 1;
  const title = joinRichText(
    columns.slice(0, titleCount).map(({ index }) => toInlines(cells[index])),
    ' · ',
  );
  return (
    <>
      <Text variant="strong" color={isBlank ? 'muted' : 'text'}>
        <RichTextSpans text={title} />
      </Text>
      {columns.slice(titleCount).map((column) => (
        <Text key={column.id} variant="label">
          <Text variant="label" color="muted">{`${column.title}\u2002`}</Text>
          <RichTextSpans text={cells[column.index]} />
        </Text>
      ))}
    </>
  );
}

export const TableRowView = memo(function TableRowView({
  row,
  layout,
  onOpenLink,
}: TableRowViewProps): ReactElement {
  const { colors } = useTheme();
  const link = getRowLink(row);
  const style = [styles.row, { borderBottomColor: colors.border }];
  const cells = layout.isStacked ? (
    <StackedCells row={row} layout={layout} />
  ) : (
    <CellsSideBySide row={row} layout={layout} />
  );
  return link ? (
    <Touchable style={style} onPress={() => onOpenLink(link)}>
      {cells}
    </Touchable>
  ) : (
    <View style={style}>{cells}</View>
  );
});
