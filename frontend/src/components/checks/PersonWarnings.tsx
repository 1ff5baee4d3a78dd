import { getOverviewCache } from '@kinbough/core/overview/overview-cache';
import { describeFindings } from '@kinbough/core/plausibility/describe-finding';
import { partitionFindings } from '@kinbough/core/plausibility/dismissals';
import type { ReactElement } from 'react';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/use-locale';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { FindingCard } from './FindingCard';

/** The open findings that involve a person. It renders nothing when there are none. */
export function PersonWarnings({ personId }: { personId: string }): ReactElement | null {
  const locale = useLocale();
  const { data: findings = [] } = useTreeQuery(
    ['personFindings', personId, locale.language, locale.dateFormat],
    async (tree) => {
      const overview = await getOverviewCache(tree).getOverview();
      const ownFindings = overview.findings.filter(({ personIds }) => personIds.includes(personId));
      return describeFindings(tree, (await partitionFindings(tree, ownFindings)).open, locale);
    },
  );
  if (findings.length === 0) return null;
  return (
    <Section title={locale.t('checks:warnings')}>
      {findings.map((finding) => (
        <FindingCard key={finding.id} finding={finding} currentPersonId={personId} />
      ))}
    </Section>
  );
}
