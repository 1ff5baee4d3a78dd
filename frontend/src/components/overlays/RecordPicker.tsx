import type { RecordKind, RecordOfKind } from '@kinbough/core/model/record';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CONTENT_COLUMN_STYLE } from '@/components/screen/content-style';
import { PagedList } from '@/components/screen/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { useTreePages } from '@/hooks/use-tree-query';
import { Sheet, type SheetControl } from './Sheet';

interface RecordSearchProps<Kind extends RecordKind> {
  kind: Kind;
  renderRow: (record: RecordOfKind<Kind>) => ReactElement | null;
  /** Renders what stands above the matches, such as a "New person" button. */
  renderHeader?: (search: string) => ReactElement;
}

function RecordSearch<Kind extends RecordKind>({
  kind,
  renderRow,
  renderHeader,
}: RecordSearchProps<Kind>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useTreePages(['picker', kind, search], (tree, offset) =>
    tree.queries.listRecords(kind, { search, offset }),
  );
  return (
    <>
      <View style={CONTENT_COLUMN_STYLE}>
        <SearchField label={t('common:search')} value={search} onChangeText={setSearch} />
      </View>
      <PagedList
        query={query}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={renderHeader?.(search)}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t(search ? 'common:noMatches.title' : 'common:nothingYet')}
            message={search && t('common:noMatches.message')}
          />
        }
      />
    </>
  );
}

/** A sheet that searches the tree's records of one kind. */
export function RecordPicker<Kind extends RecordKind>({
  title,
  isOpen,
  onClose,
  ...searchProps
}: RecordSearchProps<Kind> & SheetControl & { title: string }): ReactElement {
  return (
    <Sheet hasList title={title} isOpen={isOpen} onClose={onClose}>
      <RecordSearch {...searchProps} />
    </Sheet>
  );
}
