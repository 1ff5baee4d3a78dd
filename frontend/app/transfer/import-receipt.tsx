import { getImportReceipt, type ImportReceipt } from '@kinbough/core/gedcom/import-receipt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { CountsCard } from '@/components/transfer/CountsCard';
import { ReceiptEncoding } from '@/components/transfer/ReceiptEncoding';
import { ReceiptMissingMedia } from '@/components/transfer/ReceiptMissingMedia';
import { ReceiptProblems } from '@/components/transfer/ReceiptProblems';
import { ReceiptUnreadTags } from '@/components/transfer/ReceiptUnreadTags';
import { ResultHeader } from '@/components/transfer/ResultHeader';
import { useRereadActions } from '@/components/transfer/use-reread-actions';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/layout';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { useAppNavigation } from '@/navigation/routes';

function ReceiptContent({ receipt }: { receipt: ImportReceipt }): ReactElement {
  const { t } = useTranslation();
  const tree = useTree();
  const navigation = useAppNavigation();
  const { counts, problemCount, fileName, program, gedcomVersion } = receipt;
  const canEdit = useCanEdit();
  const rereadActions = useRereadActions(fileName);
  const isTruncated = receipt.problems.some(({ kind }) => kind === 'missingTrailer');
  return (
    <ScrollContent>
      <ResultHeader
        title={t('transfer:receipt.imported', { count: counts.persons })}
        detail={[fileName, program, gedcomVersion && `GEDCOM ${gedcomVersion}`]
          .filter(Boolean)
          .join(' · ')}
      />
      <Column>
        {isTruncated && (
          <Banner
            color="warning"
            icon="warning-outline"
            message={t('gedcom:problems.missingTrailer')}
          />
        )}
        <CountsCard
          counts={[
            { labelKey: 'transfer:counts.persons', count: counts.persons, color: 'accent' },
            { labelKey: 'transfer:counts.families', count: counts.families },
            {
              labelKey: 'transfer:counts.errors',
              count: problemCount,
              color: problemCount > 0 ? 'warning' : 'success',
            },
            { labelKey: 'transfer:counts.sources', count: counts.sources },
            { labelKey: 'transfer:counts.places', count: counts.places },
            { labelKey: 'transfer:counts.media', count: counts.media },
          ]}
        />
        <Button
          label={t('transfer:receipt.openTree')}
          onPress={() => navigation.popTo('TreeTabs', { treeId: tree.id, screen: 'Tree' })}
        />
      </Column>
      <ReceiptEncoding receipt={receipt} actions={canEdit ? rereadActions : undefined} />
      <ReceiptProblems receipt={receipt} />
      <ReceiptMissingMedia receipt={receipt} />
      <ReceiptUnreadTags receipt={receipt} />
    </ScrollContent>
  );
}

export function ImportReceiptScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useTreeQuery(
    ['importReceipt'],
    async (tree) => (await getImportReceipt(tree)) ?? null,
  );
  return (
    <Screen title={t('transfer:receipt.title')} helpKey="transfer:receipt.help">
      {query.data === null ? (
        <EmptyState
          icon="receipt-outline"
          title={t('transfer:receipt.empty.title')}
          message={t('transfer:receipt.empty.message')}
        />
      ) : (
        <QueryContent query={query}>
          {(receipt) => <ReceiptContent receipt={receipt} />}
        </QueryContent>
      )}
    </Screen>
  );
}
