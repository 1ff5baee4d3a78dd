import { describeAnniversaries } from '@kinbough/core/anniversaries/describe-anniversaries';
import { listUpcomingAnniversaries } from '@kinbough/core/overview/overview-cache';
import { LIST_PAGE_SIZE } from '@kinbough/core/store/record-queries';
import type { ReactElement } from 'react';
import { AnniversaryRow } from '@/components/home/AnniversaryRow';
import { useToday } from '@/components/home/use-today';
import { PagedList } from '@/components/screen/PagedList';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/hooks/use-locale';
import { useTreePages } from '@/hooks/use-tree-query';

export function AnniversariesScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const pages = useTreePages(['anniversaries', today, locale.language], async (tree, offset) => {
    const upcoming = await listUpcomingAnniversaries(tree, today);
    return describeAnniversaries(
      tree,
      upcoming.slice(offset, offset + LIST_PAGE_SIZE),
      today,
      locale,
    );
  });
  return (
    <Screen
      title={t('home:anniversaries.title')}
      subtitle={t('home:anniversaries.subtitle')}
      helpKey="home:anniversaries.help"
    >
      <PagedList
        query={pages}
        keyExtractor={({ type, ownerId }) => `${type}:${ownerId}`}
        renderItem={({ item }) => <AnniversaryRow anniversary={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-outline"
            title={t('home:anniversaries.emptyTitle')}
            message={t('home:anniversaries.none')}
          />
        }
      />
    </Screen>
  );
}
