/** The longest that a job computes before it lets the screen draw. */
const TIME_SLICE_MS = 30;

export class JobCancelledError extends Error {
  constructor() {
    super('The job was cancelled');
    this.name = 'JobCancelledError';
  }
}

/** Progress, cancellation and cooperative yielding for long work. */
export interface Job {
  /** Tells whether the time slice is used up. Tight loops call it to avoid an `await` per iteration. */
  shouldYield(): boolean;
  /**
   * Reports `fraction` (0 to 1) and yields to the event loop when the time slice is used up.
   * @throws JobCancelledError when the job was cancelled.
   */
  reportProgress(fraction: number): Promise<void>;
  /** Returns a job whose progress fills the range from `start` to `end` of this one. */
  createSubJob(start: number, end: number): Job;
}

export interface JobOptions {
  signal?: { readonly aborted: boolean };
  onProgress?: (fraction: number) => void;
}

function scaleJob(parent: Job, start: number, end: number): Job {
  const job: Job = {
    shouldYield: parent.shouldYield,
    reportProgress: (fraction) => parent.reportProgress(start + fraction * (end - start)),
    createSubJob: (subStart, subEnd) => scaleJob(job, subStart, subEnd),
  };
  return job;
}

export function createJob({ signal, onProgress }: JobOptions = {}): Job {
  let sliceStart = Date.now();
  const job: Job = {
    shouldYield: () => Date.now() - sliceStart >= TIME_SLICE_MS,
    async reportProgress(fraction) {
      if (job.shouldYield()) {
        onProgress?.(fraction);
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceStart = Date.now();
      }
      if (signal?.aborted) throw new JobCancelledError();
    },
    createSubJob: (start, end) => scaleJob(job, start, end),
  };
  return job;
}
