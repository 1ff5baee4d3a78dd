import {
  acceptExactMatches,
  commitImport,
  type ImportTotals,
} from '@kinbough/core/merging/import/commit-import';
import type { ImportDecision, ImportDecisions } from '@kinbough/core/merging/import/import-plan';
import type { ImportMatch } from '@kinbough/core/merging/import/match-persons';
import type { StagedImport } from '@kinbough/core/merging/import/staged-import';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useDiscardGuard } from '@/components/form/use-discard-guard';
import { useContentStyle } from '@/components/screen/content-style';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { runJob } from '@/services/run-job';
import { showDialog } from '@/state/overlays';
import { SPACING } from '@/theme/theme';
import { FooterBar } from './FooterBar';
import { ImportMatchRow } from './ImportMatchRow';
import { ImportMatchSheet } from './ImportMatchSheet';
import { ImportOverview } from './ImportOverview';

interface ImportReviewProps {
  staged: StagedImport;
  onImported: (totals: ImportTotals) => void;
}

/** Takes a decision for each match between a file and the tree, then imports the file. */
export function ImportReview({ staged, onImported }: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const [mergesExact, setMergesExact] = useState(true);
  const [decisions, setDecisions] = useState<ImportDecisions>(new Map());
  const [openMatch, setOpenMatch] = useState<ImportMatch>();
  useDiscardGuard(decisions.size > 0);

  const exactDecisions = useMemo(() => acceptExactMatches(staged), [staged]);
  const listedMatches = useMemo(
    () => staged.matches.filter(({ isExact }) => !isExact || !mergesExact),
    [staged, mergesExact],
  );
  const undecidedMatches = listedMatches.filter(({ incomingId }) => !decisions.has(incomingId));

  const decideOpenMatch = (decision: ImportDecision): void => {
    if (!openMatch) return;
    setDecisions(new Map(decisions).set(openMatch.incomingId, decision));
    const laterMatches = listedMatches.slice(listedMatches.indexOf(openMatch) + 1);
    setOpenMatch(laterMatches.find(({ incomingId }) => !decisions.has(incomingId)));
  };

  const askForRemainder = (): Promise<ImportDecision | undefined> =>
    showDialog({
      title: t('duplicates:import.rest.title', { count: undecidedMatches.length }),
      message: t('duplicates:import.rest.message'),
      actions: (['add', 'skip'] as const).map((value) => ({
        value,
        label: t(`duplicates:import.decisions.${value}`),
      })),
    });

  const importFile = async (): Promise<void> => {
    const allDecisions = new Map([...decisions, ...(mergesExact ? exactDecisions : [])]);
    if (undecidedMatches.length > 0) {
      const decision = await askForRemainder();
      if (!decision) return;
      for (const { incomingId } of undecidedMatches) allDecisions.set(incomingId, decision);
    }
    const totals = await runJob(
      t('duplicates:import.saving', { fileName: staged.fileName }),
      (job) => commitImport(staged, allDecisions, job),
    );
    if (totals) onImported(totals);
  };

  return (
    <>
      <FlatList
        data={listedMatches}
        extraData={decisions}
        keyExtractor={({ incomingId }) => incomingId}
        renderItem={({ item }) => (
          <ImportMatchRow
            stagingTree={staged.stagingTree}
            importMatch={item}
            decision={decisions.get(item.incomingId)}
            onPress={() => setOpenMatch(item)}
          />
        )}
        windowSize={7}
        contentContainerStyle={[contentStyle, { gap: SPACING.sm }]}
        ListHeaderComponent={
          <Column $gap="lg">
            <ImportOverview
              staged={staged}
              exactCount={exactDecisions.size}
              mergesExact={mergesExact}
              onChangeMergesExact={setMergesExact}
            />
            {listedMatches.length > 0 && (
              <Section
                title={
                  undecidedMatches.length > 0
                    ? t('duplicates:import.undecided', { count: undecidedMatches.length })
                    : t('duplicates:import.allDecided')
                }
              />
            )}
          </Column>
        }
      />
      <FooterBar>
        <Button
          icon="download-outline"
          label={t('duplicates:import.action')}
          onPress={importFile}
        />
      </FooterBar>
      <ImportMatchSheet
        title={t('duplicates:import.position', {
          position: openMatch ? listedMatches.indexOf(openMatch) + 1 : 0,
          total: listedMatches.length,
        })}
        stagingTree={staged.stagingTree}
        importMatch={openMatch}
        onDecide={decideOpenMatch}
        onClose={() => setOpenMatch(undefined)}
      />
    </>
  );
}
