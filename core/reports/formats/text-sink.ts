import type { ByteSink } from '../../files/byte-streams';
import type { Job } from '../../jobs/job';

const FLUSH_LENGTH = 64_000;

/** Makes Excel, Word and Notepad read a file as UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';

/** Writes `chunks` as UTF-8. `expectedCount` is an estimate of their number, for progress. */
export async function writeTextChunks(
  chunks: Iterable<string>,
  expectedCount: number,
  sink: ByteSink,
  job: Job,
): Promise<void> {
  const encoder = new TextEncoder();
  let pending = '';
  let count = 0;
  for (const chunk of chunks) {
    pending += chunk;
    count++;
    if (pending.length >= FLUSH_LENGTH) {
      await sink.writeBytes(encoder.encode(pending));
      pending = '';
    }
    if (job.shouldYield()) await job.reportProgress(Math.min(1, count / expectedCount));
  }
  await sink.writeBytes(encoder.encode(pending));
}
