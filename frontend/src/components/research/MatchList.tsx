import { loadMatchSubjects } from '@kinbough/core/matching/match-subject';
import { SEARCH_RECORDS } from '@kinbough/core/protocol/research';
import type { MatchPage } from '@kinbough/core/research/remote-records';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '@/components/screen/QueryContent';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { useTree } from '@/hooks/use-tree';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { useAppNavigation } from '@/navigation/routes';
import { MatchRow } from './MatchRow';
import type { RecordsQuery } from './SearchTermsSheet';
import { useRecordsBackend } from './use-records-account';

interface MatchListProps {
  personId: string;
  query: RecordsQuery;
}

/** Shows one page of matches at a time. Mounting it sends `query` to the records database. */
export function MatchList({ personId, query: { terms, isStrict } }: MatchListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const backend = useRecordsBackend();
  const [[offset, ...previousOffsets], setOffsets] = useState<number[]>([0]);
  const subject = useTreeQuery(
    ['matchSubject', personId],
    async (tree) => (await loadMatchSubjects(tree, [personId])).get(personId) ?? null,
  ).data;
  const input = { person: JSON.stringify(terms), isStrict, offset };
  const pageQuery = useQuery({
    queryKey: ['recordMatches', input],
    queryFn: () => backend.callEndpoint(SEARCH_RECORDS, input),
    gcTime: 0,
  });

  function renderPage({ matches, totalCount, nextOffset }: MatchPage): ReactElement {
    const range = { first: offset + 1, last: offset + matches.length, total: totalCount };
    return (
      <>
        {matches.length === 0 ? (
          <EmptyState
            icon="search-outline"
            title={t('records:search.empty.title')}
            message={t('records:search.empty.message')}
          />
        ) : (
          <Section title={t('records:search.range', range)}>
            {subject &&
              matches.map((match) => {
                const { externalId } = match.person;
                return (
                  <MatchRow
                    key={externalId}
                    subject={subject}
                    match={match}
                    onPress={() =>
                      navigation.navigate('RecordReview', { treeId, personId, externalId })
                    }
                  />
                );
              })}
          </Section>
        )}
        <ButtonRow>
          {previousOffsets.length > 0 && (
            <Button
              variant="secondary"
              label={t('records:search.previous')}
              onPress={() => setOffsets(previousOffsets)}
            />
          )}
          {nextOffset !== undefined && (
            <Button
              variant="secondary"
              label={t('records:search.next')}
              onPress={() => setOffsets([nextOffset, offset, ...previousOffsets])}
            />
          )}
        </ButtonRow>
      </>
    );
  }

  return <QueryContent query={pageQuery}>{renderPage}</QueryContent>;
}
