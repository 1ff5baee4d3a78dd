import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useContentWidth } from '@/components/screen/content-style';
import { Column, Row } from './layout';

interface GridProps {
  /** At the regular text size. The default suits list rows. */
  minColumnWidth?: number;
  /** Each needs `flexGrow: 1` to take the height of its row. */
  children: ReactElement[];
}

const MAX_COLUMN_COUNT = 3;

/** Lays out `children` in as many equal columns as fit the content width and the user's text size. */
export function Grid({ minColumnWidth = 300, children }: GridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(useContentWidth() / (minColumnWidth * fontScale));
  const columnCount = clamp(fittingCount, 1, MAX_COLUMN_COUNT);
  return (
    <Column $gap="sm">
      {chunk(children, columnCount).map((cells, rowIndex) => (
        <Row key={rowIndex} $gap="sm" $align="stretch">
          {range(columnCount).map((columnIndex) => (
            <Column key={columnIndex} $fill>
              {cells[columnIndex]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
