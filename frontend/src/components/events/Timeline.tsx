import { formatAge } from '@kinbough/core/dates/age';
import { formatDate } from '@kinbough/core/dates/format-date';
import { getEventLabel, getRoleLabel } from '@kinbough/core/model/event-label';
import { getPartnerIds } from '@kinbough/core/model/family';
import { getEventPlaceName, joinNames } from '@kinbough/core/profile/person-profile';
import type { TimelineEntry } from '@kinbough/core/profile/timeline';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntryAnnotations, summarizeAnnotations } from '@/components/person/EntryAnnotations';
import { RelativeRow } from '@/components/person/RelativeRow';
import type { ProfileProps } from '@/components/person/use-person-profile';
import { Badge } from '@/components/ui/Badge';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { Card, Column, Divider, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextCard } from '@/components/ui/TextCard';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/use-locale';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { SPACING } from '@/theme/theme';
import { getEventIcon } from './event-icons';

interface EntryProps extends ProfileProps {
  entry: TimelineEntry;
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  details: { padding: SPACING.md, paddingTop: 0 },
});

function EventSummary({
  profile,
  entry,
  footnote,
}: EntryProps & { footnote: string }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { event, union, preference } = entry;
  const partnerIds = union ? getPartnerIds(union).filter((id) => id !== profile.person.id) : [];
  const name = joinNames(profile, partnerIds, t);
  const age = formatAge(entry.age, t);
  const lines = [
    event.description,
    name && t('person:events.withPartner', { name }),
    [formatDate(event.date, locale), age && t('person:events.aged', { age })]
      .filter(Boolean)
      .join(' · '),
    getEventPlaceName(profile, event),
    event.age && t('person:events.statedAge', { age: event.age }),
    event.cause && t('person:events.statedCause', { cause: event.cause }),
  ].filter(Boolean);
  return (
    <>
      <IconDisc
        name={getEventIcon(event.type)}
        size={36}
        color={preference === 'alternative' ? 'muted' : 'accent'}
      />
      <Column $fill $gap="none" style={{ justifyContent: 'center' }}>
        <Row $wrap $gap="sm">
          <Text variant="strong">{getEventLabel(event, t)}</Text>
          {preference && (
            <Badge
              color={preference === 'preferred' ? 'gold' : 'muted'}
              label={t(`person:events.${preference}`)}
            />
          )}
          {event.hiddenFromExport && <Badge color="muted" label={t('person:privacy.hidden')} />}
        </Row>
        {lines.length > 0 && (
          <Text variant="label" color="secondary">
            {lines.join('\n')}
          </Text>
        )}
        {footnote ? (
          <Text variant="detail" color="accent">
            {footnote}
          </Text>
        ) : null}
      </Column>
    </>
  );
}

function EventDetails({ profile, entry: { event } }: EntryProps): ReactElement {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const place = profile.places.get(event.placeId ?? '');
  return (
    <Column $gap="sm" style={styles.details}>
      {place && (
        <ListRow
          icon="location-outline"
          title={place.name}
          onPress={() => navigation.push('Place', { treeId, placeId: place.id })}
        />
      )}
      {event.participants?.map((participant) => {
        const person = profile.persons.get(participant.personId ?? '');
        const role = getRoleLabel(participant, t);
        return person ? (
          <RelativeRow key={participant.id} person={person} detail={role} />
        ) : (
          <TextCard
            key={participant.id}
            title={participant.name ?? t('model:unnamed')}
            detail={role}
          />
        );
      })}
      <EntryAnnotations entry={event} />
    </Column>
  );
}

function TimelineRow(props: EntryProps): ReactElement {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const { event } = props.entry;
  const count = event.participants?.length;
  const footnote = [
    count && t('person:counts.participants', { count }),
    summarizeAnnotations(event, t),
  ]
    .filter(Boolean)
    .join(' · ');
  const summary = <EventSummary {...props} footnote={footnote} />;
  if (!footnote && !getEventPlaceName(props.profile, event))
    return (
      <View accessible style={styles.summary}>
        {summary}
      </View>
    );
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.summary}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        {summary}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="muted" />
      </Touchable>
      {isExpanded && <EventDetails {...props} />}
    </>
  );
}

/** A person's events and facts in order. A row unfolds to its place, witnesses, sources and notes. */
export function Timeline({ profile }: ProfileProps): ReactElement | null {
  const { t } = useLocale();
  if (profile.timeline.length === 0) return null;
  return (
    <Section title={t('person:sections.timeline')}>
      <Card $gap="none" style={{ padding: 0 }}>
        {profile.timeline.map((entry, index) => (
          <Fragment key={`${entry.union?.id}/${entry.event.id}`}>
            {index > 0 && <Divider />}
            <TimelineRow profile={profile} entry={entry} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
