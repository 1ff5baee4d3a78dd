import { getDisplayName } from '@kinbough/core/model/names';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { PersonWarnings } from '@/components/checks/PersonWarnings';
import { Participations } from '@/components/events/Participations';
import { Timeline } from '@/components/events/Timeline';
import { useHomeKinship } from '@/components/kinship/use-home-kinship';
import { DnaSection } from '@/components/person/DnaSection';
import { FamilySections } from '@/components/person/FamilySections';
import { MainPersonActions, MorePersonActions } from '@/components/person/PersonActions';
import { FactTiles, PersonHeader } from '@/components/person/PersonHeader';
import { AnnotationSections, NamesSection } from '@/components/person/RecordSections';
import { usePersonProfile, type ProfileProps } from '@/components/person/use-person-profile';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { PersonTodos } from '@/components/todos/PersonTodos';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { useLocale } from '@/hooks/use-locale';
import { useCanEdit } from '@/hooks/use-tree';
import type { ScreenProps } from '@/navigation/routes';

const PersonSummary = memo(function PersonSummary({ profile }: ProfileProps): ReactElement {
  return (
    <>
      <PersonHeader profile={profile} />
      <Column>
        <FactTiles profile={profile} />
        <MainPersonActions profile={profile} />
      </Column>
    </>
  );
});

const PersonSections = memo(function PersonSections({ profile }: ProfileProps): ReactElement {
  const personId = profile.person.id;
  return (
    <>
      <PersonWarnings personId={personId} />
      <NamesSection profile={profile} />
      <Timeline profile={profile} />
      <FamilySections profile={profile} />
      <Participations profile={profile} />
      <AnnotationSections profile={profile} />
      <DnaSection profile={profile} />
      <PersonTodos personId={personId} />
      <MorePersonActions profile={profile} />
    </>
  );
});

export function PersonScreen({ route, navigation }: ScreenProps<'Person'>): ReactElement {
  const { treeId, personId } = route.params;
  const { t } = useLocale();
  const canEdit = useCanEdit();
  const query = usePersonProfile(personId);
  // Starts the header's query now, so that SQLite works while the page renders.
  useHomeKinship(personId);
  // The top of the page shows first, and the long sections render without holding the screen.
  const deferredProfile = useDeferredValue(query.data, null);
  const editButton = canEdit && query.data && (
    <Button
      isPill
      label={t('common:edit')}
      onPress={() => navigation.navigate('PersonEditor', { treeId, personId })}
    />
  );
  return (
    <Screen
      title={query.data ? getDisplayName(query.data.person, t) : t('model:kind.person')}
      helpKey="person:help"
      actions={editButton}
    >
      <QueryContent query={query}>
        {(profile) => (
          <ScrollContent key={personId}>
            <PersonSummary profile={profile} />
            {deferredProfile?.person.id === personId && (
              <PersonSections profile={deferredProfile} />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
