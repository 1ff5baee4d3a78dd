import { GET_RECORD } from '@kinbough/core/protocol/research';
import type { RecordsProvider } from '@kinbough/core/research/remote-records';
import { loadRecordReview } from '@kinbough/core/research/review-record';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryContent } from '@/components/screen/QueryContent';
import { Banner } from '@/components/ui/Banner';
import { useLocale } from '@/hooks/use-locale';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { MergeForm } from './MergeForm';
import { useRecordsBackend } from './use-records-account';

interface ReviewLoaderProps {
  personId: string;
  externalId: string;
  provider: RecordsProvider;
}

/** Reads the full entry, since a search hit is only a summary, and compares it with the person. */
export function ReviewLoader({ personId, externalId, provider }: ReviewLoaderProps): ReactElement {
  const locale = useLocale();
  const backend = useRecordsBackend();
  const recordQuery = useQuery({
    queryKey: ['remoteRecord', externalId],
    queryFn: () => backend.callEndpoint(GET_RECORD, { externalId }),
    gcTime: 0,
  });
  const record = recordQuery.data;
  const reviewQuery = useTreeQuery(
    ['recordReview', personId, record, provider, locale.language, locale.dateFormat],
    async (tree) =>
      record ? loadRecordReview(tree, { personId, record, provider, locale }) : null,
    { enabled: record !== undefined },
  );
  return (
    <QueryContent query={recordQuery}>
      {({ person }) => (
        <>
          {person.externalId !== externalId && (
            <Banner message={locale.t('records:review.wasMerged', { provider: provider.name })} />
          )}
          <QueryContent query={reviewQuery}>
            {(review) => <MergeForm review={review} provider={provider} />}
          </QueryContent>
        </>
      )}
    </QueryContent>
  );
}
