import { getDayRange } from '../dates/day-range';
import { createRecord, deleteRecord, type Edit } from '../store/changes';
import type { TreeReader } from '../store/tree-reader';
import type { Finding } from './finding';

export interface PartitionedFindings {
  open: Finding[];
  /** The findings that the user marked as checked, and whose values have not changed since. */
  dismissed: Finding[];
}

function getDismissalId(finding: Finding): string {
  return `plausibility:${finding.id}`;
}

/** Identifies the judged values by their meaning, so retyping a date in another format keeps it. */
function getFingerprint({ events, personIds }: Finding): string {
  return JSON.stringify(
    events.length > 0 ? events.map(({ date }) => getDayRange(date)) : personIds,
  );
}

export async function partitionFindings(
  reader: TreeReader,
  findings: Finding[],
): Promise<PartitionedFindings> {
  const result: PartitionedFindings = { open: [], dismissed: [] };
  if (findings.length === 0) return result;
  const fingerprintsById = new Map<string, string | undefined>();
  for await (const page of reader.readPages('dismissal')) {
    for (const { id, fingerprint } of page) fingerprintsById.set(id, fingerprint);
  }
  for (const finding of findings) {
    const fingerprint = fingerprintsById.get(getDismissalId(finding));
    const isDismissed = fingerprint !== undefined && fingerprint === getFingerprint(finding);
    result[isDismissed ? 'dismissed' : 'open'].push(finding);
  }
  return result;
}

/** Marks `finding` as checked. `name` is that of the person whom it is about. */
export function createDismissEdit(finding: Finding, name: string): Edit {
  const id = getDismissalId(finding);
  const fingerprint = getFingerprint(finding);
  return {
    label: { textKey: 'plausibility:dismissed', params: { name } },
    changes: [createRecord({ kind: 'dismissal', id, topic: 'plausibility', fingerprint })],
  };
}

export function createReopenEdit(finding: Finding, name: string): Edit {
  return {
    label: { textKey: 'plausibility:reopened', params: { name } },
    changes: [deleteRecord({ kind: 'dismissal', id: getDismissalId(finding) })],
  };
}
