import findLast from 'lodash/findLast';
import type { Locale } from '../i18n/locale';
import type { Family } from '../model/family';
import type { Person } from '../model/person';
import { checkUnsavedRecords } from '../plausibility/check-records';
import { describeFindings } from '../plausibility/describe-finding';
import type { Tree } from '../store/tree';

/** The records as a form would save them. */
export interface FormRecords {
  /** Those whose events the form shows, from the top. */
  shown: (Person | Family)[];
  others: (Person | Family)[];
}

export interface FormWarning {
  id: string;
  message: string;
  /** The last of the shown events that the warning involves, if any. */
  eventId?: string;
}

/** Checks the plausibility of a form's unsaved records. */
export async function checkFormRecords(
  tree: Tree,
  { shown, others }: FormRecords,
  locale: Locale,
): Promise<FormWarning[]> {
  const records = [...shown, ...others];
  const persons = records.filter((record) => record.kind === 'person');
  const findings = await describeFindings(
    tree,
    await checkUnsavedRecords(tree, records),
    locale,
    persons,
  );
  const shownEvents = shown.flatMap(({ id: ownerId, events }) =>
    events.map(({ id: eventId }) => ({ ownerId, eventId })),
  );
  return findings.map(({ id, message, events }) => ({
    id,
    message,
    eventId: findLast(shownEvents, ({ ownerId, eventId }) =>
      events.some((event) => event.ownerId === ownerId && event.eventId === eventId),
    )?.eventId,
  }));
}
