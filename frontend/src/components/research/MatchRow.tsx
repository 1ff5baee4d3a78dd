import { formatLifeYears } from '@kinbough/core/dates/format-years';
import type { MatchSubject } from '@kinbough/core/matching/match-subject';
import { scoreMatch } from '@kinbough/core/matching/score-match';
import { getBirthOrBaptism } from '@kinbough/core/model/event';
import { getDisplayName } from '@kinbough/core/model/names';
import type { Person } from '@kinbough/core/model/person';
import { joinTerms } from '@kinbough/core/research/portal-syntax';
import type { RemoteMatch } from '@kinbough/core/research/remote-records';
import { createMatchSubject } from '@kinbough/core/research/remote-subject';
import { useMemo, type ReactElement } from 'react';
import { ScoreDisc } from '@/components/compare/ScoreDisc';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';

interface MatchRowProps {
  /** The person of the tree whom the score refers to. */
  subject: MatchSubject;
  match: RemoteMatch;
  onPress: () => void;
}

export function MatchRow({ subject, match, onPress }: MatchRowProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const remote = useMemo(() => createMatchSubject(match), [match]);
  const { score } = useMemo(() => scoreMatch(subject, remote), [subject, remote]);
  const describeRelatives = (textKey: string, relatives: Person[] = []): string | undefined => {
    const names = relatives.map((relative) => getDisplayName(relative, t)).join(', ');
    return names && t(textKey, { names, count: relatives.length });
  };
  const birthPlace = remote.placeNames[getBirthOrBaptism(remote.person)?.placeId ?? ''];
  const lines = [
    joinTerms([formatLifeYears(remote.person, locale), birthPlace], ' · '),
    describeRelatives('records:search.parents', remote.parents),
    describeRelatives('records:search.partners', remote.partners),
  ];
  return (
    <ListRow
      leading={<ScoreDisc score={score} />}
      title={getDisplayName(remote.person, t)}
      detail={joinTerms(lines, '\n')}
      onPress={onPress}
    />
  );
}
