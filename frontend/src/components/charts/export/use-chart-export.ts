import type { ExportableChart } from '@kinbough/core/charts/export/exportable-chart';
import {
  drawRasterScene,
  getRasterSize,
  writeChartPdf,
  writeChartSvg,
} from '@kinbough/core/charts/export/write-chart';
import type { Job } from '@kinbough/core/jobs/job';
import type { ReactNode } from 'react';
import { useImageReader } from '@/hooks/use-image-reader';
import { useLocale } from '@/hooks/use-locale';
import { useRasterizer } from '@/hooks/use-rasterizer';
import { useServices } from '@/services/app-services';
import { showError } from '@/services/errors';
import { runJob } from '@/services/run-job';

const CHART_MIME_TYPES = { pdf: 'application/pdf', png: 'image/png', svg: 'image/svg+xml' };

export type ChartFormat = keyof typeof CHART_MIME_TYPES;

interface ChartExporter {
  /** The caller must render it. */
  rasterSurface: ReactNode;
  exportChart: (chart: ExportableChart) => Promise<void>;
}

/** Writes a chart as a file of `format` and opens the system's share sheet. `dpi` applies to PNG only. */
export function useChartExport(format: ChartFormat, dpi: number): ChartExporter {
  const { printing, rasterizer, files } = useServices().platform;
  const locale = useLocale();
  const readImage = useImageReader();
  const { rasterizeScene, rasterSurface } = useRasterizer();

  const writeBytes = async (chart: ExportableChart, job: Job): Promise<Uint8Array> => {
    const options = { printing, readImage, locale, job };
    if (format === 'pdf') return writeChartPdf(chart, options);
    if (format === 'svg') return new TextEncoder().encode(await writeChartSvg(chart, options));
    const scene = await drawRasterScene(
      chart,
      getRasterSize(chart, dpi, rasterizer.limits),
      job.createSubJob(0, 0.5),
    );
    return rasterizeScene(scene);
  };

  const exportChart = async (chart: ExportableChart): Promise<void> => {
    const file = await runJob(locale.t('chartEditor:export.progress'), async (job) => {
      const bytes = await writeBytes(chart, job);
      await job.reportProgress(1);
      return files.createOutputFile(`${chart.title}.${format}`, CHART_MIME_TYPES[format], (sink) =>
        sink.writeBytes(bytes),
      );
    });
    await file?.shareFile().catch(showError);
  };

  return { rasterSurface, exportChart };
}
