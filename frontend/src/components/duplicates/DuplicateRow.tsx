import type { DuplicatePair, MergeableKind } from '@kinbough/core/matching/find-duplicates';
import type { ReactElement } from 'react';
import { useRecord } from '@/hooks/use-record';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { PairCard } from './PairCard';

/** Two records of the tree. It opens their comparison. */
export function DuplicateRow({
  kind,
  pair,
}: {
  kind: MergeableKind;
  pair: DuplicatePair;
}): ReactElement {
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const [leftId, rightId] = pair.ids;
  const records = [useRecord(kind, leftId).data, useRecord(kind, rightId).data];
  return (
    <PairCard
      records={records}
      match={pair.match}
      onPress={() => navigation.push('Merge', { treeId, kind, leftId, rightId })}
    />
  );
}
