import { createJob } from '@kinbough/core/jobs/job';
import { fetchAncestry } from '@kinbough/core/research/fetch-ancestry';
import { importAncestry, type AncestryImport } from '@kinbough/core/research/import-ancestry';
import { RecordsImporter } from '@kinbough/core/research/records-importer';
import type { RecordsProvider } from '@kinbough/core/research/remote-records';
import { useEffect, useRef, useState } from 'react';
import { useTree } from '@/hooks/use-tree';
import { showError } from '@/services/errors';
import { useRecordsBackend } from './use-records-account';

export interface DownloadRequest {
  personId: string;
  externalId: string;
  provider: RecordsProvider;
  generationCount: number;
}

export interface DownloadResult extends Omit<AncestryImport, 'edit'> {
  /** Absent when the tree had everything already. */
  editId?: string;
}

export interface DownloadProgress {
  fraction: number;
  /** Above 0 while the records database throttles. */
  waitSeconds: number;
}

interface AncestorDownload {
  progress?: DownloadProgress;
  result?: DownloadResult;
  startDownload(request: DownloadRequest): Promise<void>;
  /** Cancels a running download, and forgets a finished one. */
  resetDownload(): void;
}

/** Nothing is written until everything has arrived. Leaving the screen cancels. */
export function useAncestorDownload(): AncestorDownload {
  const tree = useTree();
  const backend = useRecordsBackend();
  const controllerRef = useRef<AbortController>(undefined);
  const [progress, setProgress] = useState<DownloadProgress>();
  const [result, setResult] = useState<DownloadResult>();

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startDownload({ personId, provider, ...request }: DownloadRequest): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateProgress = (change: Partial<DownloadProgress>): void => {
      if (!signal.aborted) setProgress((current) => current && { ...current, ...change });
    };
    const job = createJob({ signal, onProgress: (fraction) => updateProgress({ fraction }) });
    setProgress({ fraction: 0, waitSeconds: 0 });
    try {
      const ancestry = await fetchAncestry(
        { ...request, backend, onWait: (waitSeconds) => updateProgress({ waitSeconds }) },
        job.createSubJob(0, 0.6),
      );
      const importer = new RecordsImporter(tree, provider, Date.now());
      const { edit, ...totals } = await importAncestry(
        importer,
        personId,
        ancestry,
        job.createSubJob(0.6, 1),
      );
      setResult({ ...totals, editId: await tree.commitEdit(edit) });
    } catch (error) {
      if (!signal.aborted) showError(error);
    }
    if (!signal.aborted) setProgress(undefined);
  }

  function resetDownload(): void {
    controllerRef.current?.abort();
    setProgress(undefined);
    setResult(undefined);
  }

  return { progress, result, startDownload, resetDownload };
}
