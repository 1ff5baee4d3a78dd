import { UserError } from '@kinbough/core/i18n/user-error';
import { JobCancelledError } from '@kinbough/core/jobs/job';
import { i18n } from '@/i18n';
import { showDialog } from '@/state/overlays';

const STORAGE_FULL_PATTERN = /disk is full|quota|no space/i;

/** Returns what happened and what to do, in the user's language. */
export function describeError(error: unknown): string {
  if (error instanceof UserError) return i18n.t(error.textKey, error.params);
  const detail = error instanceof Error ? error.message : String(error);
  return i18n.t(
    STORAGE_FULL_PATTERN.test(detail) ? 'common:errors.storageFull' : 'common:errors.unexpected',
    { detail },
  );
}

/** Shows `error` in a dialog. A cancelled job is not an error and shows nothing. */
export function showError(error: unknown, title = i18n.t('common:errors.title')): void {
  if (error instanceof JobCancelledError) return;
  void showDialog({ title, message: describeError(error), actions: [] });
}
