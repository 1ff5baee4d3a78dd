import { partitionPairs } from '@kinbough/core/matching/dismissed-pairs';
import {
  findDuplicates,
  followMerges,
  type DuplicatePair,
  type MergeableKind,
} from '@kinbough/core/matching/find-duplicates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Disclosure } from '@/components/form/Disclosure';
import { useContentStyle } from '@/components/screen/content-style';
import { QueryContent } from '@/components/screen/QueryContent';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { ExpandableList } from '@/components/transfer/ExpandableList';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Card } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTreeQuery, useTreeSnapshot } from '@/hooks/use-tree-query';
import { SPACING } from '@/theme/theme';
import { DuplicateRow } from './DuplicateRow';

/** Searches once, then keeps the result in step with merges, dismissals and undos. */
export function DuplicateList({ kind }: { kind: MergeableKind }): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const [fraction, setFraction] = useState(0);
  const search = useTreeSnapshot(
    ['duplicates', kind],
    (tree, job) => findDuplicates(tree, kind, job),
    setFraction,
  );
  const currentPairs = useTreeQuery(
    ['currentDuplicates', kind, search.dataUpdatedAt],
    async (tree, job) => partitionPairs(tree, await followMerges(tree, search.data ?? [], job)),
    { enabled: search.isSuccess },
  );
  const renderPair = (pair: DuplicatePair): ReactElement => (
    <DuplicateRow kind={kind} pair={pair} />
  );

  if (search.isFetching) {
    return (
      <ScrollContent>
        <Card>
          <Text color="secondary">{t('duplicates:searching')}</Text>
          <ProgressBar label={t('duplicates:searching')} fraction={fraction} />
        </Card>
      </ScrollContent>
    );
  }
  return (
    <QueryContent query={search.error ? { ...search, data: undefined } : currentPairs}>
      {({ open, dismissed }) => (
        <FlatList
          data={open}
          keyExtractor={({ ids }) => ids.join()}
          renderItem={({ item }) => renderPair(item)}
          windowSize={7}
          contentContainerStyle={[contentStyle, { gap: SPACING.sm }]}
          ListHeaderComponent={
            <Section
              title={t('duplicates:pairCount', { count: open.length })}
              action={
                <IconButton
                  icon="refresh-outline"
                  label={t('duplicates:searchAgain')}
                  onPress={() => search.refetch()}
                />
              }
            />
          }
          ListEmptyComponent={
            <EmptyState
              icon="checkmark-done-outline"
              title={t('duplicates:empty.title')}
              message={t('duplicates:empty.message')}
            />
          }
          ListFooterComponent={
            dismissed.length > 0 ? (
              <Disclosure
                icon="git-branch-outline"
                title={t('duplicates:dismissedCount', { count: dismissed.length })}
              >
                <ExpandableList items={dismissed} renderItem={renderPair} />
              </Disclosure>
            ) : null
          }
        />
      )}
    </QueryContent>
  );
}
