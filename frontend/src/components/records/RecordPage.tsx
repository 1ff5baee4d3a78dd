import { getUnreadDetails } from '@kinbough/core/gedcom/unread-details';
import type { CitedEntry } from '@kinbough/core/model/entry';
import type { RecordOfKind } from '@kinbough/core/model/record';
import { describeReferrer, type Referrer } from '@kinbough/core/records/record-uses';
import { LIST_PAGE_SIZE } from '@kinbough/core/store/record-queries';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { MergePicker } from '@/components/duplicates/MergePicker';
import { MediaStrip } from '@/components/media/MediaStrip';
import { NoteList } from '@/components/notes/NoteList';
import { useContentStyle } from '@/components/screen/content-style';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { CitationList } from '@/components/sources/CitationList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useRecord } from '@/hooks/use-record';
import { useCanEdit } from '@/hooks/use-tree';
import { useTreePages } from '@/hooks/use-tree-query';
import { SPACING } from '@/theme/theme';
import { ReferrerRow } from './ReferrerRow';
import { getTextKey, type SharedRecordKind } from './text-keys';
import { useDeleteRecord } from './use-delete-record';

interface RecordPageProps<Kind extends SharedRecordKind> {
  kind: Kind;
  id: string;
  referrers: UseQueryResult<Referrer[]> | UseInfiniteQueryResult<Referrer[]>;
  getName: (record: RecordOfKind<Kind>) => string;
  renderDetails: (record: RecordOfKind<Kind>) => ReactNode;
  onEdit: () => void;
}

export function useReferrerPages(recordId: string): UseInfiniteQueryResult<Referrer[]> {
  return useTreePages(['referrers', recordId], async (tree, offset) => {
    const records = await tree.queries.findReferrers(recordId, { offset, limit: LIST_PAGE_SIZE });
    return records.map((record) => describeReferrer(record, recordId));
  });
}

function Annotations({ entry }: { entry: CitedEntry }): ReactElement {
  const { t } = useTranslation();
  const { hiddenFromExport, media, citations, notes } = entry;
  const unread = getUnreadDetails(entry);
  return (
    <>
      {hiddenFromExport && (
        <Banner icon="eye-off-outline" message={t('library:hiddenFromExports')} />
      )}
      {media && (
        <Section title={t('media:title')}>
          <MediaStrip links={media} />
        </Section>
      )}
      {citations && (
        <Section title={t('library:sources.title')}>
          <CitationList citations={citations} />
        </Section>
      )}
      {(notes || unread.length > 0) && (
        <Section title={t('library:notes.title')}>
          <NoteList notes={notes} unread={unread} />
        </Section>
      )}
    </>
  );
}

/** The page of a place, source or media record: its details, then everything that uses it. */
export function RecordPage<Kind extends SharedRecordKind>({
  kind,
  id,
  referrers,
  getName,
  renderDetails,
  onEdit,
}: RecordPageProps<Kind>): ReactElement {
  const { t } = useTranslation();
  const query = useRecord(kind, id);
  const record = query.data;
  const canEdit = useCanEdit();
  const deleteRecord = useDeleteRecord();
  const contentStyle = useContentStyle();
  const [isMerging, setIsMerging] = useState(false);

  const loadMoreReferrers = (): void => {
    if ('hasNextPage' in referrers && referrers.hasNextPage)
      void referrers.fetchNextPage({ cancelRefetch: false });
  };
  const actions = canEdit && record && (
    <Button
      isPill
      label={t('common:edit')}
      aria-label={t(getTextKey(kind, 'edit'))}
      onPress={onEdit}
    />
  );

  return (
    <Screen
      title={t(`model:kind.${kind}`)}
      helpKey={getTextKey(kind, 'pageHelp')}
      actions={actions}
    >
      <QueryContent query={query}>
        {(loadedRecord) => (
          <FlatList
            data={referrers.data}
            renderItem={({ item }) => <ReferrerRow {...item} />}
            onEndReached={loadMoreReferrers}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[contentStyle, { gap: SPACING.sm }]}
            ListHeaderComponent={
              <Column $gap="section">
                {renderDetails(loadedRecord)}
                <Annotations entry={loadedRecord as CitedEntry} />
                {/* The list of uses can be endless, so these come before it. */}
                {canEdit && (
                  <Column $gap="sm">
                    {kind !== 'media' && (
                      <ListRow
                        icon="git-merge-outline"
                        title={t(`duplicates:mergeWith.${kind}`)}
                        onPress={() => setIsMerging(true)}
                      />
                    )}
                    <ListRow
                      isDestructive
                      icon="trash-outline"
                      title={t(getTextKey(kind, 'delete'))}
                      trailing={null}
                      onPress={() => deleteRecord(loadedRecord, getName(loadedRecord))}
                    />
                  </Column>
                )}
                <Section title={t(getTextKey(kind, 'uses'))} />
              </Column>
            }
            ListEmptyComponent={
              <Column>
                <QueryContent query={referrers}>
                  {() => <Text color="muted">{t(getTextKey(kind, 'noUses'))}</Text>}
                </QueryContent>
              </Column>
            }
          />
        )}
      </QueryContent>
      {/* Inside the FlatList, react-native-web would not let the picker's own list scroll. */}
      {kind !== 'media' && (
        <MergePicker kind={kind} id={id} isOpen={isMerging} onClose={() => setIsMerging(false)} />
      )}
    </Screen>
  );
}
