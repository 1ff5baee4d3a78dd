import { describeReason, getMatchGrade, type Match } from '@kinbough/core/matching/match';
import type { ReactElement } from 'react';
import { FigureRow } from '@/components/ui/FigureRow';
import { Icon } from '@/components/ui/Icon';
import { Card, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { SPACING } from '@/theme/theme';
import { ScoreDisc } from './ScoreDisc';

const OUTCOME_ICONS = {
  same: { name: 'checkmark-circle', color: 'success' },
  similar: { name: 'checkmark-circle-outline', color: 'success' },
  different: { name: 'alert-circle-outline', color: 'warning' },
} as const;

/** The score of a match, with what speaks for and against it. */
export function MatchSummary({ match }: { match: Match }): ReactElement {
  const { t } = useLocale();
  return (
    <Card>
      <FigureRow leading={<ScoreDisc score={match.score} />}>
        <Text variant="heading">{t(`matching:grades.${getMatchGrade(match.score)}`)}</Text>
      </FigureRow>
      <Row $wrap style={{ rowGap: SPACING.xs }}>
        {match.reasons.map((reason) => (
          <Row key={reason.topic} $gap="xs" style={{ flexShrink: 1 }}>
            <Icon {...OUTCOME_ICONS[reason.outcome]} size={16} />
            <Text variant="label" color="secondary">
              {describeReason(reason, t)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
