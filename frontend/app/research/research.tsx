import { getHomePerson, getRecord } from '@kinbough/core/store/tree-reader';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HouseholdShortcut } from '@/components/household/HouseholdShortcut';
import { NoPeopleState } from '@/components/people/NoPeopleState';
import { ResearchHome } from '@/components/research/ResearchHome';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { useTreeQuery } from '@/hooks/use-tree-query';
import type { TabProps } from '@/navigation/routes';

export function ResearchScreen({ route, navigation }: TabProps<'Research'>): ReactElement {
  const { t } = useTranslation();
  const chosenId = route.params?.personId;
  const personQuery = useTreeQuery(
    ['researchPerson', chosenId],
    async (tree) =>
      (await getRecord(tree, 'person', chosenId)) ?? (await getHomePerson(tree)) ?? null,
    { keepPrevious: true },
  );
  return (
    <Screen
      variant="root"
      title={t('common:tabs.Research')}
      subtitle={t('records:tab.subtitle')}
      helpKey="records:tab.help"
    >
      {personQuery.data === null ? (
        <ScrollContent>
          <HouseholdShortcut />
          <NoPeopleState />
        </ScrollContent>
      ) : (
        <QueryContent query={personQuery}>
          {({ id }) => (
            <ResearchHome
              personId={id}
              onChangePerson={(personId) => navigation.setParams({ personId })}
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
