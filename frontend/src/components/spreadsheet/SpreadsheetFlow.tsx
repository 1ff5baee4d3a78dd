import type { InputFile } from '@kinbough/core/files/byte-streams';
import { EncodingMismatchError, type GedcomEncoding } from '@kinbough/core/gedcom/encodings';
import type { EncodingPreview } from '@kinbough/core/gedcom/preview-encodings';
import { createJob } from '@kinbough/core/jobs/job';
import {
  previewSpreadsheetEncodings,
  readSpreadsheet,
} from '@kinbough/core/spreadsheet/read-spreadsheet';
import { buildTemplate } from '@kinbough/core/spreadsheet/template';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { LoadingState } from '@/components/screen/QueryContent';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { EncodingSheet } from '@/components/transfer/EncodingSheet';
import { PickFilesButton } from '@/components/transfer/PickFilesButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/hooks/use-locale';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/app-services';
import { describeError, showError } from '@/services/errors';
import { setPickedSpreadsheet, usePickedSpreadsheet } from '@/state/picked-spreadsheet';
import { PickAnotherButton } from './PickAnotherButton';
import { SheetReview, type ImportAction } from './SheetReview';

function FileChoice(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { files } = useServices().platform;
  const shareTemplate = async (): Promise<void> => {
    const file = await files.createOutputFile(
      `${t('household:spreadsheet.start.templateName')}.csv`,
      'text/csv',
      (sink) => sink.writeBytes(new TextEncoder().encode(buildTemplate(locale))),
    );
    await file.shareFile();
  };
  return (
    <ScrollContent>
      <EmptyState
        icon="grid-outline"
        title={t('household:spreadsheet.start.title')}
        message={t('household:spreadsheet.start.message')}
      >
        <PickFilesButton
          icon="folder-open-outline"
          label={t('household:spreadsheet.start.choose')}
          onPick={async ([file]) => setPickedSpreadsheet(file)}
        />
        <Button
          variant="secondary"
          icon="document-text-outline"
          label={t('household:spreadsheet.start.template')}
          onPress={() => shareTemplate().catch(showError)}
        />
      </EmptyState>
    </ScrollContent>
  );
}

function PickedFile({
  file,
  pickId,
  action,
}: {
  file: InputFile;
  pickId: number;
  action: ImportAction;
}): ReactElement {
  const { t } = useLocale();
  const [encoding, setEncoding] = useState<GedcomEncoding>();
  const [previews, setPreviews] = useState<EncodingPreview[]>();
  const { data: sheet, error } = useQuery({
    queryKey: ['spreadsheet', pickId, encoding],
    queryFn: ({ signal }) => readSpreadsheet(file, createJob({ signal }), encoding),
    structuralSharing: false,
    gcTime: 0,
  });
  if (sheet) return <SheetReview sheet={sheet} action={action} />;
  if (!error) return <LoadingState />;
  return (
    <ScrollContent>
      <EmptyState icon="alert-circle-outline" title={file.name} message={describeError(error)}>
        {error instanceof EncodingMismatchError && (
          <Button
            label={t('household:spreadsheet.chooseEncoding')}
            onPress={() => previewSpreadsheetEncodings(file).then(setPreviews, showError)}
          />
        )}
        <PickAnotherButton />
      </EmptyState>
      <EncodingSheet
        previews={previews ?? []}
        isOpen={previews !== undefined}
        onClose={() => setPreviews(undefined)}
        onSelect={(selectedEncoding) => {
          setPreviews(undefined);
          setEncoding(selectedEncoding);
        }}
      />
    </ScrollContent>
  );
}

/** Leads from the template and the choice of a file to its columns and preview. */
export function SpreadsheetFlow(action: ImportAction): ReactElement {
  const navigation = useAppNavigation();
  const { file, pickId } = usePickedSpreadsheet();
  useEffect(
    () => navigation.addListener('beforeRemove', () => setPickedSpreadsheet(undefined)),
    [navigation],
  );
  return file ? (
    <PickedFile key={pickId} file={file} pickId={pickId} action={action} />
  ) : (
    <FileChoice />
  );
}
