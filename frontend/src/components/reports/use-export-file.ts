import type { ByteSink } from '@kinbough/core/files/byte-streams';
import type { Job } from '@kinbough/core/jobs/job';
import type { ExportOptions } from '@kinbough/core/privacy/export-options';
import { createExportableTree, type ExportableTree } from '@kinbough/core/privacy/exportable-tree';
import {
  REPORT_MIME_TYPES,
  type ExportEnvironment,
  type ReportFormat,
} from '@kinbough/core/reports/export-report';
import { useGeoData } from '@/components/places/use-geo-data';
import { useImageReader } from '@/hooks/use-image-reader';
import { useLocale } from '@/hooks/use-locale';
import { useTree } from '@/hooks/use-tree';
import { useServices } from '@/services/app-services';
import { showError } from '@/services/errors';
import { runJob } from '@/services/run-job';

export interface FileRequest {
  format: ReportFormat;
  options: ExportOptions;
  /** Returns the file name without its extension. */
  getName(tree: ExportableTree): Promise<string>;
  writeFile(
    tree: ExportableTree,
    environment: ExportEnvironment,
    sink: ByteSink,
    job: Job,
  ): Promise<void>;
}

/** Returns a function that writes a report or book behind a progress dialog and shares it. It resolves to whether the file was made. */
export function useExportFile(): (request: FileRequest) => Promise<boolean> {
  const { files, printing } = useServices().platform;
  const storedTree = useTree();
  const locale = useLocale();
  const environment = { locale, printing, geoData: useGeoData(), readImage: useImageReader() };

  return async ({ format, options, getName, writeFile }) => {
    const file = await runJob(locale.t('reportViewer:exporting'), async (job) => {
      const tree = await createExportableTree(storedTree, options, job.createSubJob(0, 0.05));
      return files.createOutputFile(
        `${await getName(tree)}.${format}`,
        REPORT_MIME_TYPES[format],
        (sink) => writeFile(tree, environment, sink, job.createSubJob(0.05, 1)),
      );
    });
    await file?.shareFile().catch(showError);
    return file !== undefined;
  };
}
