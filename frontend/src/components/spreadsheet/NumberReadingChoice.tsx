import { formatDateReading } from '@kinbough/core/spreadsheet/cell-dates';
import { formatSerialDate, type SerialDateEvidence } from '@kinbough/core/spreadsheet/serial-dates';
import { NUMBER_READINGS, type NumberReading } from '@kinbough/core/spreadsheet/sheet-layout';
import type { ReactElement } from 'react';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { useLocale } from '@/hooks/use-locale';

interface NumberReadingChoiceProps extends Pick<SerialDateEvidence, 'ambiguousNumber'> {
  value?: NumberReading;
  onChange: (reading: NumberReading) => void;
}

/** Asks whether numbers such as 1850 are years, if the file has dates saved as counts of days. */
export function NumberReadingChoice({
  ambiguousNumber,
  value,
  onChange,
}: NumberReadingChoiceProps): ReactElement | null {
  const { t, language } = useLocale();
  if (!ambiguousNumber) return null;
  const { text, rowNumber } = ambiguousNumber;
  return (
    <ChoiceTiles
      label={t('household:spreadsheet.dateOrder.label', { text, row: rowNumber })}
      choices={NUMBER_READINGS.map((reading) => ({
        value: reading,
        label:
          reading === 'years' ? text : formatDateReading(formatSerialDate(text), 'dmy', language),
        detail: t(`household:spreadsheet.numberReading.${reading}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
