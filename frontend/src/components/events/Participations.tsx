import { formatDate } from '@kinbough/core/dates/format-date';
import { getEventLabel, getRoleLabel } from '@kinbough/core/model/event-label';
import { getPrincipalIds, joinNames } from '@kinbough/core/profile/person-profile';
import { useState, type ReactElement } from 'react';
import type { ProfileProps } from '@/components/person/use-person-profile';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/use-locale';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { getEventIcon } from './event-icons';

/** A parish priest can have officiated at hundreds of events. */
const PAGE_SIZE = 20;

/** The events of others at which the person was a witness, godparent or officiant. */
export function Participations({ profile }: ProfileProps): ReactElement | null {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const { participations } = profile;
  if (participations.length === 0) return null;
  return (
    <Section title={t('person:sections.participations')}>
      {participations.slice(0, rowCount).map(({ owner, event, participant }) => {
        const principalIds = getPrincipalIds(owner);
        return (
          <ListRow
            key={`${owner.id}/${event.id}/${participant.id}`}
            icon={getEventIcon(event.type)}
            title={joinNames(profile, principalIds, t) || t('model:unnamed')}
            detail={[
              getRoleLabel(participant, t),
              getEventLabel(event, t),
              formatDate(event.date, locale),
            ]
              .filter(Boolean)
              .join(' · ')}
            disabled={principalIds.length === 0}
            onPress={() => navigation.push('Person', { treeId, personId: principalIds[0] })}
          />
        );
      })}
      {participations.length > rowCount && (
        <Button
          variant="link"
          label={t('person:showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
