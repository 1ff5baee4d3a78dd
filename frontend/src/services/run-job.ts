import { createJob, type Job } from '@kinbough/core/jobs/job';
import { useOverlays } from '@/state/overlays';
import { showError } from './errors';

/**
 * Runs `work` behind a progress dialog with a Cancel button. Resolves to undefined when the user
 * cancels or when `work` fails, in which case the error has been shown.
 */
export async function runJob<Result>(
  title: string,
  work: (job: Job) => Promise<Result>,
): Promise<Result | undefined> {
  const controller = new AbortController();
  const showProgress = (fraction: number): void => {
    useOverlays.setState({ progress: { title, fraction, cancel: () => controller.abort() } });
  };
  showProgress(0);
  try {
    return await work(createJob({ signal: controller.signal, onProgress: showProgress }));
  } catch (error) {
    showError(error);
    return undefined;
  } finally {
    useOverlays.setState({ progress: undefined });
  }
}
