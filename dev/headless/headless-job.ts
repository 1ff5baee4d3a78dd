import type { Locale } from '@kinbough/core/i18n/locale';
import type { Job } from '@kinbough/core/jobs/job';
import type { Tree } from '@kinbough/core/store/tree';

export interface HeadlessOptions {
  out?: string;
  generations?: number;
  maskLiving?: boolean;
  includeHidden?: boolean;
}

export interface HeadlessContext {
  /** The imported file. */
  tree: Tree;
  /** The arguments after the job's name. */
  args: string[];
  options: HeadlessOptions;
  locale: Locale;
  job: Job;
}

/** Resolves to the result that is printed as JSON. A thrown error becomes a one-line refusal. */
export type HeadlessJob = (context: HeadlessContext) => Promise<unknown>;

export function getOutputPath({ out }: HeadlessOptions): string {
  if (!out) throw new Error('This job needs --out PATH.');
  return out;
}
