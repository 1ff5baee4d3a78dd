import { createJob } from '@kinbough/core/jobs/job';
import { findDateOrder } from '@kinbough/core/spreadsheet/cell-dates';
import {
  convertSpreadsheet,
  type SheetRecords,
} from '@kinbough/core/spreadsheet/convert-spreadsheet';
import type { Spreadsheet } from '@kinbough/core/spreadsheet/read-spreadsheet';
import { findSerialDates } from '@kinbough/core/spreadsheet/serial-dates';
import { createLayout } from '@kinbough/core/spreadsheet/sheet-layout';
import { useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactElement } from 'react';
import { FooterBar } from '@/components/duplicates/FooterBar';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useLocale } from '@/hooks/use-locale';
import { useServices } from '@/services/app-services';
import { describeError } from '@/services/errors';
import { ColumnMatching } from './ColumnMatching';
import { DateOrderChoice } from './DateOrderChoice';
import { NumberReadingChoice } from './NumberReadingChoice';
import { PickAnotherButton } from './PickAnotherButton';
import { SheetPreview } from './SheetPreview';

export interface ImportAction {
  importLabel: string;
  onImport: (sheet: Spreadsheet, records: SheetRecords) => Promise<void>;
}

/** Column matching with a live preview. Nothing is stored before the user presses the import button. */
export function SheetReview({
  sheet,
  action,
}: {
  sheet: Spreadsheet;
  action: ImportAction;
}): ReactElement {
  const locale = useLocale();
  const { ids } = useServices().store.context;
  const reviewId = useId();
  const [layout, setLayout] = useState(() => createLayout(sheet));
  const [progress, setProgress] = useState(0);
  const { data: dateEvidence } = useQuery({
    queryKey: ['sheetDateOrder', reviewId, layout.headingIndex, layout.columns],
    queryFn: ({ signal }) => findDateOrder(sheet, layout, createJob({ signal })),
    gcTime: 0,
  });
  const { data: serialDates } = useQuery({
    queryKey: ['sheetSerialDates', reviewId, layout.headingIndex, layout.columns],
    queryFn: ({ signal }) => findSerialDates(sheet, layout, createJob({ signal })),
    gcTime: 0,
  });
  const { data: records, error } = useQuery({
    queryKey: ['sheetRecords', reviewId, layout],
    queryFn: ({ signal }) =>
      convertSpreadsheet(sheet, layout, {
        ids,
        locale,
        job: createJob({ signal, onProgress: setProgress }),
      }),
    structuralSharing: false,
    gcTime: 0,
  });
  return (
    <>
      <ScrollContent>
        <DateOrderChoice
          {...dateEvidence}
          value={layout.dateOrder}
          onChange={(dateOrder) => setLayout({ ...layout, dateOrder })}
        />
        <NumberReadingChoice
          ambiguousNumber={serialDates?.ambiguousNumber}
          value={layout.numberReading}
          onChange={(numberReading) => setLayout({ ...layout, numberReading })}
        />
        {error && <Banner color="warning" icon="warning-outline" message={describeError(error)} />}
        <ColumnMatching sheet={sheet} layout={layout} onChange={setLayout} />
        {records && <SheetPreview records={records} />}
        {!records && !error && (
          <ProgressBar label={locale.t('common:loading')} fraction={progress} />
        )}
        <PickAnotherButton />
      </ScrollContent>
      <FooterBar>
        <Button
          label={action.importLabel}
          disabled={!records}
          onPress={() => records && action.onImport(sheet, records)}
        />
      </FooterBar>
    </>
  );
}
