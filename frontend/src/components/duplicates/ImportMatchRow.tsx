import type { ImportDecision } from '@kinbough/core/merging/import/import-plan';
import type { ImportMatch } from '@kinbough/core/merging/import/match-persons';
import type { Tree } from '@kinbough/core/store/tree';
import { getRecord } from '@kinbough/core/store/tree-reader';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useRecord } from '@/hooks/use-record';
import { useTreeSnapshot } from '@/hooks/use-tree-query';
import { PairCard } from './PairCard';

interface ImportMatchRowProps {
  stagingTree: Tree;
  importMatch: ImportMatch;
  decision: ImportDecision | undefined;
  onPress: () => void;
}

const DECISION_COLORS = { merge: 'success', add: 'info', skip: 'muted' } as const;

export function ImportMatchRow({
  stagingTree,
  importMatch,
  decision,
  onPress,
}: ImportMatchRowProps): ReactElement {
  const { t } = useTranslation();
  const { existingId, incomingId, match } = importMatch;
  const existing = useRecord('person', existingId).data;
  const incoming = useTreeSnapshot(
    [incomingId],
    async () => (await getRecord(stagingTree, 'person', incomingId)) ?? null,
  ).data;
  const badge = decision ? (
    <Badge label={t(`duplicates:import.decisions.${decision}`)} color={DECISION_COLORS[decision]} />
  ) : (
    <Badge label={t('duplicates:import.toDecide')} color="warning" />
  );
  return <PairCard records={[existing, incoming]} match={match} badge={badge} onPress={onPress} />;
}
