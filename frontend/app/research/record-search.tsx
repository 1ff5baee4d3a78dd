import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordSearch } from '@/components/research/RecordSearch';
import { useSearchSubject } from '@/components/research/use-search-subject';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import type { ScreenProps } from '@/navigation/routes';

export function RecordSearchScreen({ route }: ScreenProps<'RecordSearch'>): ReactElement {
  const { t } = useTranslation();
  const { personId } = route.params;
  const subjectQuery = useSearchSubject(personId);
  return (
    <Screen title={t('records:search.title')} helpKey="records:search.help">
      <ScrollContent>
        <QueryContent query={subjectQuery}>
          {(subject) => <RecordSearch key={personId} subject={subject} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
