import { buildExportableChart } from '@kinbough/core/charts/export/exportable-chart';
import type { ChartDoc } from '@kinbough/core/model/chart-doc';
import { createExportableTree } from '@kinbough/core/privacy/exportable-tree';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ZoomableCanvas } from '@/components/canvas/ZoomableCanvas';
import { ExportPrivacy } from '@/components/transfer/ExportPrivacy';
import { useExportPrivacy } from '@/components/transfer/use-export-privacy';
import { Button } from '@/components/ui/Button';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { useGoBack } from '@/navigation/use-go-back';
import { CanvasLayout } from '../CanvasLayout';
import { ChartLayer } from '../ChartLayer';
import { ChartQueryContent } from '../ChartQueryContent';
import { useChartQuery } from '../use-chart-query';
import { FormatNotices, isFormatAvailable } from './FormatNotices';
import { useChartExport, type ChartFormat } from './use-chart-export';

const FORMATS: ChartFormat[] = ['pdf', 'png', 'svg'];
const RESOLUTIONS = [96, 150, 300, 600];

/** Previews a chart as it will leave the device, without hidden persons, and writes it as a file. */
export function ChartExport({ doc }: { doc: ChartDoc }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const privacy = useExportPrivacy('file');
  const [format, setFormat] = useState<ChartFormat>('pdf');
  const [dpi, setDpi] = useState(300);
  const { rasterSurface, exportChart } = useChartExport(format, dpi);
  const chartQuery = useChartQuery([privacy.maskLiving], async (tree, options) =>
    buildExportableChart(
      await createExportableTree(tree, privacy.options, options.job.createSubJob(0, 0)),
      doc,
      options,
    ),
  );
  // While a new layout runs, the preview still shows the chart for the previous privacy choice.
  const chart = chartQuery.query.isPlaceholderData ? undefined : chartQuery.query.data;

  return (
    <CanvasLayout
      panelKey="export"
      panel={
        <>
          <ChoiceTiles
            isLabelHidden
            label={t('chartEditor:export.format')}
            choices={FORMATS.map((value) => ({
              value,
              label: value.toUpperCase(),
              detail: t(`chartEditor:export.formats.${value}`),
            }))}
            value={format}
            onChange={setFormat}
          />
          {format === 'png' && (
            <ChoiceTiles
              label={t('chartEditor:export.resolution')}
              choices={RESOLUTIONS.map((value) => ({
                value,
                label: t('chartEditor:export.dpi', { dpi: value }),
              }))}
              value={dpi}
              onChange={setDpi}
            />
          )}
          {chart && <FormatNotices chart={chart} format={format} dpi={dpi} />}
          <ExportPrivacy privacy={privacy} />
        </>
      }
      actions={
        <Button
          icon="share-outline"
          label={t('chartEditor:export.share', { format: format.toUpperCase() })}
          disabled={!chart || !isFormatAvailable(chart, format)}
          onPress={() => chart && exportChart(chart)}
        />
      }
    >
      {rasterSurface}
      <ChartQueryContent {...chartQuery} onCancel={goBack}>
        {(preview) => (
          <ZoomableCanvas
            label={t('chartEditor:export.preview', { title: preview.title })}
            bounds={preview.bounds}
            renderContent={(viewport) => (
              <ChartLayer chart={preview} showsSheets={format === 'pdf'} {...viewport} />
            )}
          />
        )}
      </ChartQueryContent>
    </CanvasLayout>
  );
}
