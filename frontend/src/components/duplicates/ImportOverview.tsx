import type { StagedImport } from '@kinbough/core/merging/import/staged-import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '@/components/form/Disclosure';
import { CountsCard } from '@/components/transfer/CountsCard';
import { ReceiptEncoding } from '@/components/transfer/ReceiptEncoding';
import { ReceiptProblems } from '@/components/transfer/ReceiptProblems';
import { Banner } from '@/components/ui/Banner';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useRestageActions } from './use-restage-actions';

interface ImportOverviewProps {
  staged: StagedImport;
  exactCount: number;
  mergesExact: boolean;
  onChangeMergesExact: (mergesExact: boolean) => void;
}

/** What a file holds compared with the tree, and what could not be read in it. */
export function ImportOverview({
  staged,
  exactCount,
  mergesExact,
  onChangeMergesExact,
}: ImportOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { personCount, matches, omittedMaskedCount, receipt } = staged;
  const restageActions = useRestageActions(staged);
  return (
    <>
      <CountsCard
        counts={[
          {
            labelKey: 'duplicates:import.counts.new',
            count: personCount - matches.length - omittedMaskedCount,
            color: 'accent',
          },
          { labelKey: 'duplicates:import.counts.exact', count: exactCount },
          { labelKey: 'duplicates:import.counts.possible', count: matches.length - exactCount },
        ]}
      />
      {omittedMaskedCount > 0 && (
        <Banner message={t('duplicates:import.omittedMasked', { count: omittedMaskedCount })} />
      )}
      {receipt && <ReceiptEncoding receipt={receipt} actions={restageActions} />}
      {receipt && receipt.problemCount > 0 && (
        <Disclosure
          icon="warning-outline"
          title={t('duplicates:import.problems', { count: receipt.problemCount })}
        >
          <ReceiptProblems receipt={receipt} />
        </Disclosure>
      )}
      {exactCount > 0 && (
        <SwitchRow
          title={t('duplicates:import.mergeExact')}
          detail={t('duplicates:import.mergeExactDetail')}
          value={mergesExact}
          onChange={onChangeMergesExact}
        />
      )}
    </>
  );
}
