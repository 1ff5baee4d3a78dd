import { collectBytes, createMemoryFile } from '@kinbough/core/files/byte-streams';
import { exportGedcom } from '@kinbough/core/gedcom/export-gedcom';
import { importGedcom, type ImportResult } from '@kinbough/core/gedcom/import-gedcom';
import { createLocale } from '@kinbough/core/i18n/locale';
import { createJob } from '@kinbough/core/jobs/job';
import type { ExportOptions } from '@kinbough/core/privacy/export-options';
import { createExportableTree } from '@kinbough/core/privacy/exportable-tree';
import type { Tree } from '@kinbough/core/store/tree';
import { openNodeStore } from './node-store';

const locale = createLocale();

/** Imports `content` into a new store in memory. */
export async function importContent(
  content: string | Uint8Array,
  encoding?: string,
): Promise<ImportResult> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return importGedcom({
    store: await openNodeStore(),
    file: createMemoryFile('family.ged', bytes),
    job: createJob(),
    encoding,
  });
}

/** Exports `tree` as GEDCOM and returns the text. */
export async function exportText(
  tree: Tree,
  options: Partial<ExportOptions> = {},
): Promise<string> {
  const exportableTree = await createExportableTree(tree, {
    locale,
    includeUnread: true,
    ...options,
  });
  return new TextDecoder().decode(await collectBytes((sink) => exportGedcom(exportableTree, sink)));
}

/** Wraps `records`, GEDCOM lines in which " | " also ends a line, in a header and a trailer. */
export function buildGedcom(records: string, version = '5.5.1'): string {
  return `0 HEAD | 1 GEDC | 2 VERS ${version} | ${records.trim()} | 0 TRLR\n`.replace(
    / \| |\n +/g,
    '\n',
  );
}
