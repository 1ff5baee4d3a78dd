import type { HouseholdRow } from '@kinbough/core/household/household-form';
import type { TreeMatch } from '@kinbough/core/matching/find-matches';
import type { MatchSubject } from '@kinbough/core/matching/match-subject';
import type { Translate } from '@kinbough/core/i18n/locale';
import { getDisplayName } from '@kinbough/core/model/names';
import type { ReactElement } from 'react';
import { ScoreDisc } from '@/components/compare/ScoreDisc';
import { PersonRow } from '@/components/people/PersonRow';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { useRecord } from '@/hooks/use-record';

interface RowMatchesProps {
  row: HouseholdRow;
  matches: TreeMatch[];
  /** Receives undefined when the user takes the match back. */
  onMatch: (personId?: string) => void;
}

function describeRelatives(
  { parents = [], partners = [] }: MatchSubject,
  t: Translate,
): string | undefined {
  const [name, otherName] = parents.map((parent) => getDisplayName(parent, t));
  if (name)
    return t(otherName ? 'intake:link.childOfBoth' : 'intake:link.child', { name, otherName });
  return partners[0] && t('intake:link.partner', { name: getDisplayName(partners[0], t) });
}

/** Offers the persons of the tree whom a row may be, or shows the one that the user chose. */
export function RowMatches({ row, matches, onMatch }: RowMatchesProps): ReactElement | null {
  const { t } = useLocale();
  const person = useRecord('person', row.personId).data;
  if (row.personId) {
    return (
      <Column $gap="sm">
        <Text variant="label" color="secondary">
          {t('household:match.chosen')}
        </Text>
        {person && (
          <PersonRow
            role="checkbox"
            aria-checked
            person={person}
            trailing={<Icon name="checkmark-circle" size={28} color="success" />}
            onPress={() => onMatch()}
          />
        )}
        {person === null && (
          <ListRow
            isDestructive
            title={t('household:match.deleted')}
            trailing={null}
            onPress={() => onMatch()}
          />
        )}
      </Column>
    );
  }
  if (matches.length === 0) return null;
  return (
    <Column $gap="sm">
      <Text aria-live="polite" variant="label" color="accent">
        {t('household:match.offer')}
      </Text>
      {matches.map(({ subject, score }) => (
        <PersonRow
          key={subject.person.id}
          role="checkbox"
          aria-checked={false}
          person={subject.person}
          detail={describeRelatives(subject, t)}
          trailing={<ScoreDisc score={score} />}
          onPress={() => onMatch(subject.person.id)}
        />
      ))}
    </Column>
  );
}
