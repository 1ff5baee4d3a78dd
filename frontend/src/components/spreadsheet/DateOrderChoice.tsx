import type { NumericOrder } from '@kinbough/core/dates/parse-date-part';
import { formatDateReading, type DateOrderEvidence } from '@kinbough/core/spreadsheet/cell-dates';
import type { ReactElement } from 'react';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { useLocale } from '@/hooks/use-locale';

interface DateOrderChoiceProps extends Pick<DateOrderEvidence, 'ambiguousDate' | 'provenOrder'> {
  value?: NumericOrder;
  onChange: (order: NumericOrder) => void;
}

const ORDERS: NumericOrder[] = ['dmy', 'mdy'];

/** Asks how to read numeric dates, if the file has one that reads two ways. */
export function DateOrderChoice({
  ambiguousDate,
  provenOrder,
  value,
  onChange,
}: DateOrderChoiceProps): ReactElement | null {
  const { t, language } = useLocale();
  if (!ambiguousDate) return null;
  const { text, rowNumber } = ambiguousDate;
  return (
    <ChoiceTiles
      label={t('household:spreadsheet.dateOrder.label', { text, row: rowNumber })}
      choices={ORDERS.map((order) => ({
        value: order,
        label: formatDateReading(text, order, language),
        detail: t(`household:spreadsheet.dateOrder.${order}`),
      }))}
      value={value ?? provenOrder}
      onChange={onChange}
    />
  );
}
