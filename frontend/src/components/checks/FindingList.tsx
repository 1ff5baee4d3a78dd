import { describeFindings } from '@kinbough/core/plausibility/describe-finding';
import type { PartitionedFindings } from '@kinbough/core/plausibility/dismissals';
import { RULE_IDS, type RuleId } from '@kinbough/core/plausibility/finding';
import { THRESHOLDS } from '@kinbough/core/plausibility/rules';
import { LIST_PAGE_SIZE } from '@kinbough/core/store/record-queries';
import countBy from 'lodash/countBy';
import { useState, type ReactElement } from 'react';
import { PagedList } from '@/components/screen/PagedList';
import type { Choice } from '@/components/ui/choice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { useLocale } from '@/hooks/use-locale';
import { useTreePages } from '@/hooks/use-tree-query';
import { SPACING } from '@/theme/theme';
import { FindingCard } from './FindingCard';
import { loadFindings } from './use-findings';

type RuleFilter = RuleId | 'all';

const STATUSES = ['open', 'dismissed'] as const;

/** Lists the open or the checked findings, optionally those of one rule. */
export function FindingList({ findings }: { findings: PartitionedFindings }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [status, setStatus] = useState<keyof PartitionedFindings>('open');
  const [selectedRule, setSelectedRule] = useState<RuleFilter>('all');
  const countsByRule = countBy(findings[status], 'rule');
  const rule = countsByRule[selectedRule] ? selectedRule : 'all';
  const ruleChoices: Choice<RuleFilter>[] = RULE_IDS.filter((id) => countsByRule[id]).map((id) => ({
    value: id,
    label: t(`plausibility:rules.${id}.title`, THRESHOLDS),
    detail: t('checks:count', { count: countsByRule[id] }),
  }));
  const pages = useTreePages(
    ['findingPages', status, rule, locale.language, locale.dateFormat],
    async (tree, offset) => {
      const matches = (await loadFindings(tree))[status].filter(
        (finding) => rule === 'all' || finding.rule === rule,
      );
      return describeFindings(tree, matches.slice(offset, offset + LIST_PAGE_SIZE), locale);
    },
  );

  return (
    <PagedList
      query={pages}
      initialNumToRender={5}
      contentContainerStyle={{ gap: SPACING.md }}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <FindingCard finding={item} isDismissed={status === 'dismissed'} />}
      ListHeaderComponent={
        <Column>
          <SegmentedControl
            label={t('checks:warnings')}
            value={status}
            onChange={setStatus}
            choices={STATUSES.map((value) => ({
              value,
              label: t(`checks:status.${value}`, { total: findings[value].length }),
            }))}
          />
          {ruleChoices.length > 1 && (
            <SelectField<RuleFilter>
              label={t('checks:ruleFilter')}
              value={rule}
              onChange={setSelectedRule}
              choices={[{ value: 'all', label: t('checks:allRules') }, ...ruleChoices]}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="shield-checkmark-outline"
          title={t(`checks:empty.${status}.title`)}
          message={t(`checks:empty.${status}.message`)}
        />
      }
    />
  );
}
