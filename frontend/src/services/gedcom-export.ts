import { exportGedcom } from '@kinbough/core/gedcom/export-gedcom';
import { exportGedzip } from '@kinbough/core/gedcom/export-gedzip';
import type { Job } from '@kinbough/core/jobs/job';
import type { ExportOptions } from '@kinbough/core/privacy/export-options';
import { createExportableTree } from '@kinbough/core/privacy/exportable-tree';
import type { Tree } from '@kinbough/core/store/tree';
import { getTreeSettings } from '@kinbough/core/store/tree-reader';
import type { Files, OutputFile } from '@/platform/platform';

export type GedcomFormat = 'gedcom' | 'gedzip';

export interface GedcomExportRequest {
  format: GedcomFormat;
  options: Pick<ExportOptions, 'locale' | 'maskLiving' | 'includeDna' | 'scope'>;
}

export interface GedcomExport {
  file: OutputFile;
  personCount: number;
  familyCount: number;
  hiddenCount: number;
  maskedCount: number;
  missingMediaCount: number;
}

const EXTENSIONS = { gedcom: '.ged', gedzip: '.gdz' };
const PREPARATION_SHARE = 0.25;

export async function createGedcomFile(
  files: Files,
  tree: Tree,
  { format, options }: GedcomExportRequest,
  job: Job,
): Promise<GedcomExport> {
  const exportable = await createExportableTree(
    tree,
    { ...options, includeUnread: true },
    job.createSubJob(0, PREPARATION_SHARE),
  );
  const counts = await exportable.countPersons(
    job.createSubJob(PREPARATION_SHARE, PREPARATION_SHARE),
  );
  const writeJob = job.createSubJob(PREPARATION_SHARE, 1);
  // The file's name leaves the device too, so it comes from the exportable tree.
  const fileName = (await getTreeSettings(exportable)).name + EXTENSIONS[format];
  let missingMediaCount = 0;
  // With a text or ZIP type, Android and some browsers append ".txt" or ".zip" to the name.
  const file = await files.createOutputFile(fileName, 'application/octet-stream', async (sink) => {
    if (format === 'gedcom') await exportGedcom(exportable, sink, writeJob);
    else ({ missingMediaCount } = await exportGedzip(exportable, sink, writeJob));
  });
  return {
    file,
    personCount: counts.included,
    familyCount: await exportable.countRecords('family'),
    hiddenCount: counts.hidden,
    maskedCount: options.maskLiving ? counts.living : 0,
    missingMediaCount,
  };
}
