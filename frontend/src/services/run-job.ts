import { createJob, type Job } from '@kinbough/core/jobs/job';
import { useOverlays } from '@/state/overlays';
import { showError } from './errors';
import { keepScreenAwake } from './keep-awake';

/** A smaller change of the progress bar is not worth a render. */
const MIN_PROGRESS_CHANGE = 0.005;

/**
 * Runs `work` behind a progress dialog with a Cancel button. Resolves to undefined when the user
 * cancels or when `work` fails, in which case the error has been shown.
 */
export async function runJob<Result>(
  title: string,
  work: (job: Job) => Promise<Result>,
): Promise<Result | undefined> {
  const controller = new AbortController();
  let shownFraction = -Infinity;
  const showProgress = (fraction: number): void => {
    if (Math.abs(fraction - shownFraction) < MIN_PROGRESS_CHANGE) return;
    shownFraction = fraction;
    useOverlays.setState({ progress: { title, fraction, cancel: () => controller.abort() } });
  };
  showProgress(0);
  const releaseScreen = keepScreenAwake();
  try {
    return await work(createJob({ signal: controller.signal, onProgress: showProgress }));
  } catch (error) {
    showError(error);
    return undefined;
  } finally {
    releaseScreen();
    useOverlays.setState({ progress: undefined });
  }
}
