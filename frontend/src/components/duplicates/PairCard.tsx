import { formatLifeYears } from '@kinbough/core/dates/format-years';
import type { Locale } from '@kinbough/core/i18n/locale';
import { describeReason, type Match } from '@kinbough/core/matching/match';
import { getMergeableName, type MergeableRecord } from '@kinbough/core/merging/merge-edit';
import type { ReactElement, ReactNode } from 'react';
import { ScoreDisc } from '@/components/compare/ScoreDisc';
import { FigureRow } from '@/components/ui/FigureRow';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { TouchableCard } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/use-locale';

interface PairCardProps {
  /** A record is absent while it loads. */
  records: (MergeableRecord | null | undefined)[];
  match?: Match;
  badge?: ReactNode;
  onPress: () => void;
}

const LISTED_REASON_COUNT = 3;

function getDetail(record: MergeableRecord, locale: Locale): string | undefined {
  if (record.kind === 'person') return formatLifeYears(record, locale);
  return record.kind === 'source' ? record.author : undefined;
}

/** Lists the strongest reasons for the match, then every reason against it. */
function summarizeReasons({ reasons }: Match, { t }: Locale): string {
  const agreements = reasons
    .filter(({ weight }) => weight >= 0)
    .sort((a, b) => b.weight - a.weight);
  return [
    ...agreements.slice(0, LISTED_REASON_COUNT),
    ...reasons.filter(({ weight }) => weight < 0),
  ]
    .map((reason) => describeReason(reason, t))
    .join(' · ');
}

/** Two records that may be one, with their score and its main reasons. */
export function PairCard({ records, match, badge, onPress }: PairCardProps): ReactElement {
  const locale = useLocale();
  return (
    <TouchableCard onPress={onPress}>
      <FigureRow
        leading={match && <ScoreDisc score={match.score} />}
        trailing={<Icon name="chevron-forward" size={20} color="muted" />}
      >
        <Column $gap="xs">
          {records.map((record, index) => (
            <Row key={index} $wrap $gap="sm" style={{ rowGap: 0 }}>
              <Text variant="strong">{record ? getMergeableName(record, locale.t) : '…'}</Text>
              <Text variant="label" color="secondary">
                {record && getDetail(record, locale)}
              </Text>
            </Row>
          ))}
          {match && (
            <Text variant="detail" color="muted">
              {summarizeReasons(match, locale)}
            </Text>
          )}
          {badge && <Row>{badge}</Row>}
        </Column>
      </FigureRow>
    </TouchableCard>
  );
}
