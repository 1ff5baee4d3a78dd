import { comparePersons } from '@kinbough/core/matching/compare-persons';
import { loadMatchSubjects } from '@kinbough/core/matching/match-subject';
import { scoreMatch } from '@kinbough/core/matching/score-match';
import type { ImportDecision } from '@kinbough/core/merging/import/import-plan';
import type { ImportMatch } from '@kinbough/core/merging/import/match-persons';
import type { Tree } from '@kinbough/core/store/tree';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Comparison } from '@/components/compare/Comparison';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryContent } from '@/components/screen/QueryContent';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useLocale } from '@/hooks/use-locale';
import { useTreeSnapshot } from '@/hooks/use-tree-query';

interface ImportMatchSheetProps {
  title: string;
  stagingTree: Tree;
  /** The sheet is closed while this is absent. */
  importMatch: ImportMatch | undefined;
  onDecide: (decision: ImportDecision) => void;
  onClose: () => void;
}

function ImportComparison({
  stagingTree,
  importMatch,
}: {
  stagingTree: Tree;
  importMatch: ImportMatch;
}): ReactElement {
  const locale = useLocale();
  const { existingId, incomingId, match } = importMatch;
  const query = useTreeSnapshot([incomingId], async (tree) => {
    const existing = (await loadMatchSubjects(tree, [existingId])).get(existingId);
    const incoming = (await loadMatchSubjects(stagingTree, [incomingId])).get(incomingId);
    return existing && incoming ? { existing, incoming } : null;
  });
  return (
    <ScrollContent>
      <QueryContent query={query}>
        {({ existing, incoming }) => (
          <Comparison
            leftTitle={locale.t('duplicates:import.left')}
            rightTitle={locale.t('duplicates:import.right')}
            rows={comparePersons(existing, incoming, locale)}
            match={match ?? scoreMatch(existing, incoming)}
          />
        )}
      </QueryContent>
    </ScrollContent>
  );
}

/** Compares a person of the file with their match in the tree, and takes the decision. */
export function ImportMatchSheet({
  title,
  stagingTree,
  importMatch,
  onDecide,
  onClose,
}: ImportMatchSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        icon="git-merge-outline"
        label={t('duplicates:import.decisions.merge')}
        onPress={() => onDecide('merge')}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('duplicates:import.decisions.add')}
          onPress={() => onDecide('add')}
        />
        <Button
          variant="neutral"
          label={t('duplicates:import.decisions.skip')}
          onPress={() => onDecide('skip')}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet
      hasList
      title={title}
      isOpen={importMatch !== undefined}
      onClose={onClose}
      footer={footer}
    >
      {importMatch && (
        <ImportComparison
          key={importMatch.incomingId}
          stagingTree={stagingTree}
          importMatch={importMatch}
        />
      )}
    </Sheet>
  );
}
