import { describeAnniversaries } from '@kinbough/core/anniversaries/describe-anniversaries';
import { listUpcomingAnniversaries } from '@kinbough/core/overview/overview-cache';
import type { ReactElement } from 'react';
import { ScanProgress } from '@/components/checks/ScanProgress';
import { QueryContent } from '@/components/screen/QueryContent';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { useTree } from '@/hooks/use-tree';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { useAppNavigation } from '@/navigation/routes';
import { AnniversaryRow } from './AnniversaryRow';
import { CelebrationCard } from './CelebrationCard';
import { useToday } from './use-today';

const SHOWN_COUNT = 4;

export function UpcomingAnniversaries(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const today = useToday();
  const query = useTreeQuery(['homeAnniversaries', today, locale.language], async (tree) => {
    const upcoming = await listUpcomingAnniversaries(tree, today);
    const shown = await describeAnniversaries(tree, upcoming.slice(0, SHOWN_COUNT), today, locale);
    const celebrated = shown.find(({ daysUntil, type }) => daysUntil === 0 && type !== 'death');
    return {
      totalCount: upcoming.length,
      celebrated,
      rows: shown.filter((item) => item !== celebrated),
    };
  });
  const totalCount = query.data?.totalCount ?? 0;

  return (
    <Section
      title={t('home:anniversaries.title')}
      action={
        totalCount > 0 && <Badge label={t('home:anniversaries.count', { count: totalCount })} />
      }
    >
      {query.isPending ? (
        <ScanProgress />
      ) : (
        <QueryContent query={query}>
          {({ celebrated, rows }) => (
            <>
              {celebrated && (
                <CelebrationCard
                  anniversary={celebrated}
                  onPress={() =>
                    navigation.navigate('Person', { treeId, personId: celebrated.personIds[0] })
                  }
                />
              )}
              {rows.map((row) => (
                <AnniversaryRow key={`${row.type}:${row.ownerId}`} anniversary={row} />
              ))}
              {totalCount === 0 && (
                <Card>
                  <Text variant="label" color="muted">
                    {t('home:anniversaries.none')}
                  </Text>
                </Card>
              )}
            </>
          )}
        </QueryContent>
      )}
      {totalCount > SHOWN_COUNT && (
        <Button
          variant="link"
          isPill
          label={t('home:anniversaries.showAll')}
          onPress={() => navigation.navigate('Anniversaries', { treeId })}
        />
      )}
    </Section>
  );
}
