import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PeopleTableHeader, type PeopleSort } from '@/components/people/PeopleTableHeader';
import { PeopleTableRow } from '@/components/people/PeopleTableRow';
import { NoPeopleState } from '@/components/people/NoPeopleState';
import { CONTENT_COLUMN_STYLE } from '@/components/screen/content-style';
import { PagedList } from '@/components/screen/PagedList';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { SearchField } from '@/components/ui/SearchField';
import { useCanEdit, useTree, useTreeSummary } from '@/hooks/use-tree';
import { useTreePages, useTreeQuery } from '@/hooks/use-tree-query';
import { useAppNavigation } from '@/navigation/routes';
import { SPACING } from '@/theme/theme';

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const canEdit = useCanEdit();
  const count = useTreeSummary('personCount') ?? 0;
  const [search, setSearch] = useState('');
  const [sort, setSort] = useState<PeopleSort>({ sortColumn: 'name', descending: false });
  const isSearching = search.trim() !== '';
  const persons = useTreePages(['people', search, sort], (tree, offset) =>
    tree.queries.listRecords('person', { search, offset, ...sort }),
  );
  // A new key returns the list to its top and renders only its first rows. It waits for the new rows.
  const queryKey = JSON.stringify([search, sort]);
  const [listKey, setListKey] = useState(queryKey);
  if (listKey !== queryKey && !persons.isPlaceholderData) setListKey(queryKey);
  const matchCount = useTreeQuery(
    ['peopleCount', search],
    (tree) => tree.queries.countMatches('person', search),
    { enabled: isSearching && !persons.isFetching, keepPrevious: true },
  ).data;
  const openPerson = useCallback(
    (personId: string) => navigation.navigate('Person', { treeId, personId }),
    [navigation, treeId],
  );

  return (
    <Screen
      variant="root"
      title={t('common:tabs.People')}
      helpKey="people:help"
      subtitle={
        isSearching && matchCount !== undefined
          ? t('people:matchCount', { matchCount, count })
          : t('people:count', { count })
      }
    >
      {count > 0 && (
        <View style={[CONTENT_COLUMN_STYLE, { paddingTop: SPACING.md }]}>
          <SearchField label={t('people:search')} value={search} onChangeText={setSearch} />
          <PeopleTableHeader sort={sort} onChange={setSort} />
        </View>
      )}
      <PagedList
        key={listKey}
        testID="people-list"
        query={persons}
        contentContainerStyle={{ paddingTop: 0 }}
        renderItem={({ item }) => <PeopleTableRow person={item} onOpen={openPerson} />}
        ListEmptyComponent={
          isSearching ? (
            <EmptyState
              icon="search-outline"
              title={t('common:noMatches.title')}
              message={t('common:noMatches.message')}
            />
          ) : (
            <NoPeopleState />
          )
        }
      />
      {canEdit && count > 0 && (
        <FloatingButton
          label={t('people:add')}
          onPress={() => navigation.navigate('PersonEditor', { treeId })}
        />
      )}
    </Screen>
  );
}
