import { assignColumn, COLUMN_FIELDS } from '@kinbough/core/spreadsheet/headings';
import { MAX_HEADING_ROWS, type Spreadsheet } from '@kinbough/core/spreadsheet/read-spreadsheet';
import {
  createLayout,
  listHeadings,
  NO_HEADINGS,
  type SheetLayout,
} from '@kinbough/core/spreadsheet/sheet-layout';
import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';
import { Disclosure } from '@/components/form/Disclosure';
import { Column } from '@/components/ui/layout';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';

interface ColumnMatchingProps {
  sheet: Spreadsheet;
  layout: SheetLayout;
  onChange: (layout: SheetLayout) => void;
}

const EXCERPT_OPTIONS = { length: 60, omission: '…' };

/** Lets the user say what each column means. It starts open when a heading was not recognised. */
export function ColumnMatching({ sheet, layout, onChange }: ColumnMatchingProps): ReactElement {
  const { t } = useLocale();
  const dataRows = sheet.rows.slice(layout.headingIndex + 1);
  const columns = listHeadings(sheet, layout, t).flatMap((heading, index) => {
    const example = dataRows.find(({ cells }) => cells[index])?.cells[index];
    return example ? { heading, index, example, field: layout.columns[index] } : [];
  });
  const count = columns.filter(({ field }) => field !== 'labelledNote').length;
  const fieldChoices = COLUMN_FIELDS.map((field) => ({
    value: field,
    label: t(`intake:field.${field}`),
  }));
  const rowChoices = sheet.rows.slice(0, MAX_HEADING_ROWS).map(({ rowNumber, cells }, index) => ({
    value: index,
    label: t('household:spreadsheet.headings.row', { row: rowNumber }),
    detail: truncate(cells.filter(Boolean).join(' · '), EXCERPT_OPTIONS),
  }));
  return (
    <Disclosure
      icon="grid-outline"
      iconColor={count === columns.length ? 'success' : 'warning'}
      title={t('household:spreadsheet.columns.title')}
      detail={t('household:spreadsheet.columns.recognised', { count, total: columns.length })}
      isInitiallyOpen={count < columns.length}
    >
      <SelectField
        label={t('household:spreadsheet.headings.label')}
        choices={[
          { value: NO_HEADINGS, label: t('household:spreadsheet.headings.none') },
          ...rowChoices,
        ]}
        value={layout.headingIndex}
        onChange={(headingIndex) => onChange(createLayout(sheet, headingIndex))}
      />
      {columns.map(({ heading, index, example, field }) => (
        <Column key={index} $gap="xs">
          <SelectField
            label={truncate(heading, EXCERPT_OPTIONS)}
            choices={fieldChoices}
            value={field}
            onChange={(choice) =>
              onChange({ ...layout, columns: assignColumn(layout.columns, index, choice) })
            }
          />
          <Text variant="detail" color="muted">
            {t('household:spreadsheet.columns.example', {
              text: truncate(example, EXCERPT_OPTIONS),
            })}
          </Text>
        </Column>
      ))}
    </Disclosure>
  );
}
