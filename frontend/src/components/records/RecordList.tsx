import type { RecordOfKind } from '@kinbough/core/model/record';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatListProps } from 'react-native';
import { CONTENT_COLUMN_STYLE } from '@/components/screen/content-style';
import { PagedList } from '@/components/screen/PagedList';
import { Screen } from '@/components/screen/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import type { IconName } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { useCanEdit } from '@/hooks/use-tree';
import { useTreePages, useTreeQuery } from '@/hooks/use-tree-query';
import { SPACING } from '@/theme/theme';
import { getTextKey, type SharedRecordKind } from './text-keys';

interface RecordListProps<Kind extends SharedRecordKind> extends Omit<
  FlatListProps<RecordOfKind<Kind>>,
  'data'
> {
  kind: Kind;
  emptyIcon: IconName;
  onAdd: () => void;
}

export function useRecordCount(kind: SharedRecordKind): number | undefined {
  return useTreeQuery(['recordCount', kind], (tree) => tree.countRecords(kind)).data;
}

/** Holds a control that stays above a screen's list. */
export function ListToolbar({ children }: PropsWithChildren): ReactElement {
  return <View style={[CONTENT_COLUMN_STYLE, { paddingTop: SPACING.md }]}>{children}</View>;
}

/** A screen with the title, count and help of `kind`. */
export function RecordListScreen({
  kind,
  children,
}: PropsWithChildren<{ kind: SharedRecordKind }>): ReactElement {
  const { t } = useTranslation();
  const count = useRecordCount(kind);
  return (
    <Screen
      title={t(getTextKey(kind, 'title'))}
      subtitle={count ? t(getTextKey(kind, 'count'), { count }) : undefined}
      helpKey={getTextKey(kind, 'help')}
    >
      {children}
    </Screen>
  );
}

/** The searchable list of a tree's places, sources or media, with its add button. */
export function RecordList<Kind extends SharedRecordKind>({
  kind,
  emptyIcon,
  onAdd,
  ...listProps
}: RecordListProps<Kind>): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  const hasRecords = Boolean(useRecordCount(kind));
  const [search, setSearch] = useState('');
  const query = useTreePages(['recordList', kind, search], (tree, offset) =>
    tree.queries.listRecords(kind, { search, offset }),
  );
  const addLabel = t(getTextKey(kind, 'add'));
  const emptyState = hasRecords ? (
    <EmptyState
      icon="search-outline"
      title={t('common:noMatches.title')}
      message={t('common:noMatches.message')}
    />
  ) : (
    <EmptyState
      icon={emptyIcon}
      title={t(getTextKey(kind, 'empty.title'))}
      message={t(getTextKey(kind, 'empty.message'))}
    >
      {canEdit && <Button icon="add" label={addLabel} onPress={onAdd} />}
    </EmptyState>
  );
  return (
    <>
      {hasRecords && (
        <ListToolbar>
          <SearchField
            label={t(getTextKey(kind, 'search'))}
            value={search}
            onChangeText={setSearch}
          />
        </ListToolbar>
      )}
      <PagedList {...listProps} query={query} ListEmptyComponent={emptyState} />
      {canEdit && hasRecords && <FloatingButton label={addLabel} onPress={onAdd} />}
    </>
  );
}
