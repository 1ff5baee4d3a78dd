import type { ReportDoc } from '@kinbough/core/model/report-doc';
import {
  exportReport,
  listReportFormats,
  type ReportFormat,
} from '@kinbough/core/reports/export-report';
import { getReportName } from '@kinbough/core/reports/report-docs';
import { useState, type ReactElement } from 'react';
import { Sheet, type SheetControl } from '@/components/overlays/Sheet';
import { ExportPrivacy } from '@/components/transfer/ExportPrivacy';
import { useExportPrivacy } from '@/components/transfer/use-export-privacy';
import { Button } from '@/components/ui/Button';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { useLocale } from '@/hooks/use-locale';
import { useRasterizer } from '@/hooks/use-rasterizer';
import { useExportFile } from './use-export-file';

export function ReportExportSheet({
  doc,
  isOpen,
  onClose,
}: SheetControl & { doc: ReportDoc }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const privacy = useExportPrivacy();
  const exportFile = useExportFile();
  const { rasterizeScene, rasterSurface } = useRasterizer();
  const [format, setFormat] = useState<ReportFormat>('pdf');

  const startExport = async (): Promise<void> => {
    const isDone = await exportFile({
      format,
      options: privacy.options,
      getName: async (tree) => tree.blankNames(await getReportName(tree, doc, locale)),
      writeFile: (tree, environment, sink, job) =>
        exportReport(tree, doc, format, { ...environment, rasterizeScene }, sink, job),
    });
    if (isDone) onClose();
  };

  return (
    <Sheet
      title={t('reportViewer:exportTitle')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Button
          icon="share-outline"
          label={t('reportViewer:exportAs', { format: format.toUpperCase() })}
          onPress={startExport}
        />
      }
    >
      {rasterSurface}
      <ChoiceTiles
        isLabelHidden
        label={t('reportViewer:format')}
        columnCount={2}
        choices={listReportFormats(doc).map((value) => ({
          value,
          label: value.toUpperCase(),
          detail: t(`reportViewer:choice.format.${value}`),
        }))}
        value={format}
        onChange={setFormat}
      />
      <ExportPrivacy privacy={privacy} />
    </Sheet>
  );
}
