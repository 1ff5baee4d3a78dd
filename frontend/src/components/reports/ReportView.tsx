import { countItems, type ReportDocument, type RowLink } from '@kinbough/core/reports/document';
import { searchBlocks } from '@kinbough/core/reports/viewing';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonListSheet } from '@/components/charts/editor/PersonListSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/layout';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useTree } from '@/hooks/use-tree';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { useAppNavigation } from '@/navigation/routes';
import { BlockList } from './BlockList';
import { FindingSheet } from './FindingSheet';

const MIN_SEARCHABLE_ITEM_COUNT = 40;

interface ReportViewProps {
  document: ReportDocument;
  /** Changes whenever `document` does. */
  revision: number;
  /** False when the screen's header already shows the title. */
  showsTitle: boolean;
}

export function ReportView({ document, revision, showsTitle }: ReportViewProps): ReactElement {
  const { t } = useTranslation();
  const treeId = useTree().id;
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [sheetLink, setSheetLink] = useState<RowLink>();
  const isSearchable = countItems(document.blocks) >= MIN_SEARCHABLE_ITEM_COUNT;
  const isSearching = isSearchable && search.trim() !== '';
  const matches = useTreeQuery(
    ['reportSearch', revision, search],
    (_tree, job) => searchBlocks(document.blocks, search, job),
    {
      enabled: isSearching,
      keepPrevious: true,
    },
  );

  const openLink = useCallback(
    (link: RowLink): void => {
      setSheetLink(undefined);
      if (link.type === 'place') navigation.push('Place', { treeId, placeId: link.placeId });
      else if (link.type === 'source')
        navigation.push('Source', { treeId, sourceId: link.sourceId });
      else if (link.type === 'persons' && link.personIds.length === 1)
        navigation.push('Person', { treeId, personId: link.personIds[0] });
      else setSheetLink(link);
    },
    [navigation, treeId],
  );
  const closeSheet = (): void => setSheetLink(undefined);

  return (
    <>
      <BlockList
        blocks={(isSearching && matches.data) || document.blocks}
        onOpenLink={openLink}
        header={
          <Column>
            <Column $gap="xs">
              {showsTitle && (
                <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={1.5}>
                  {document.title}
                </Text>
              )}
              {document.selection ? (
                <Text variant="label" color="muted">
                  {document.selection}
                </Text>
              ) : null}
            </Column>
            {isSearchable && (
              <SearchField
                label={t('reportViewer:search')}
                value={search}
                onChangeText={setSearch}
              />
            )}
          </Column>
        }
        emptyState={
          <EmptyState
            icon="search-outline"
            title={t('common:noMatches.title')}
            message={t('common:noMatches.message')}
          />
        }
      />
      {sheetLink?.type === 'persons' && (
        <PersonListSheet
          title={t('reportViewer:personCount', { count: sheetLink.personIds.length })}
          personIds={sheetLink.personIds}
          onClose={closeSheet}
        />
      )}
      {sheetLink?.type === 'finding' && (
        <FindingSheet
          finding={sheetLink.finding}
          onOpenPerson={(personId) => openLink({ type: 'persons', personIds: [personId] })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
