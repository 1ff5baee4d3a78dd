import type { RecordKind, RecordOfKind } from '@kinbough/core/model/record';
import { TREE_SETTINGS_ID, type TreeSettings } from '@kinbough/core/model/tree-settings';
import type { Person } from '@kinbough/core/model/person';
import { getHomePerson, getRecord } from '@kinbough/core/store/tree-reader';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTreeQuery } from './use-tree-query';

/** Reads one record of the current tree. The data is null when it does not exist. */
export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | undefined,
): UseQueryResult<RecordOfKind<Kind> | null> {
  return useTreeQuery(
    ['record', kind, id],
    async (tree) => (await getRecord(tree, kind, id)) ?? null,
    { structuralSharing: true },
  );
}

export function useTreeSettings(): UseQueryResult<TreeSettings | null> {
  return useRecord('settings', TREE_SETTINGS_ID);
}

/** The data is null in an empty tree. */
export function useHomePerson(): UseQueryResult<Person | null> {
  return useTreeQuery(['homePerson'], async (tree) => (await getHomePerson(tree)) ?? null);
}
