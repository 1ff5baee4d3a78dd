import { formatAge } from '@kinbough/core/dates/age';
import { formatDate } from '@kinbough/core/dates/format-date';
import { formatLifeYears } from '@kinbough/core/dates/format-years';
import { getBirthOrBaptism, getDeathOrBurial, type LifeEvent } from '@kinbough/core/model/event';
import { getDisplayName, getPrimaryName } from '@kinbough/core/model/names';
import { getEventPlaceName } from '@kinbough/core/profile/person-profile';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { getEventIcon } from '@/components/events/event-icons';
import { KinshipLine } from '@/components/kinship/KinshipLine';
import { Avatar } from '@/components/people/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Card, Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { useLocale } from '@/hooks/use-locale';
import { SPACING } from '@/theme/theme';
import type { ProfileProps } from './use-person-profile';

/** The portrait, name, life years and kinship at the top of a person's page. */
export function PersonHeader({ profile: { person } }: ProfileProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { prefix, nickname } = getPrimaryName(person) ?? {};
  const summary = [
    nickname && t('person:names.quotedNickname', { nickname }),
    person.sex !== 'u' && t(`model:sex.${person.sex}`),
    formatLifeYears(person, locale),
    person.living !== undefined &&
      t(person.living ? 'person:privacy.living' : 'person:privacy.deceased'),
  ].filter(Boolean);
  return (
    <Column $gap="xs" style={{ alignItems: 'center' }}>
      <Avatar person={person} size={100} />
      <Text selectable variant="screenTitle" align="center" style={{ marginTop: SPACING.sm }}>
        {[prefix, getDisplayName(person, t)].filter(Boolean).join(' ')}
      </Text>
      {summary.length > 0 && (
        <Text color="secondary" align="center">
          {summary.join(' · ')}
        </Text>
      )}
      <KinshipLine personId={person.id} />
      {person.hiddenFromExport && <Badge color="muted" label={t('person:privacy.hidden')} />}
    </Column>
  );
}

function FactTile({ profile, event }: ProfileProps & { event: LifeEvent }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const placeName = getEventPlaceName(profile, event);
  const age = formatAge(profile.timeline.find((entry) => entry.event === event)?.age, t);
  const flexBasis = useIsTextLarge() ? '100%' : 0;
  return (
    <Card accessible $gap="xs" style={{ flexGrow: 1, flexBasis, padding: SPACING.md }}>
      <Row $gap="sm">
        <Icon name={getEventIcon(event.type)} size={18} color="accent" />
        <Text variant="detail" color="muted">
          {t(`model:eventType.${event.type}`)}
        </Text>
      </Row>
      <Text variant="strong">{formatDate(event.date, locale) || t('person:events.undated')}</Text>
      {placeName ? (
        <Text variant="detail" color="secondary" numberOfLines={3}>
          {placeName}
        </Text>
      ) : null}
      {age ? (
        <Text variant="detail" color="muted">
          {t('person:events.aged', { age })}
        </Text>
      ) : null}
    </Card>
  );
}

/** Birth and death side by side, or the baptism and burial that stand in for them. */
export function FactTiles({ profile }: ProfileProps): ReactElement | null {
  const { person } = profile;
  const events = uniq([getBirthOrBaptism(person), getDeathOrBurial(person)]).filter(
    (event) => event !== undefined,
  );
  if (events.length === 0) return null;
  return (
    <Row $align="stretch" $wrap>
      {events.map((event) => (
        <FactTile key={event.id} profile={profile} event={event} />
      ))}
    </Row>
  );
}
