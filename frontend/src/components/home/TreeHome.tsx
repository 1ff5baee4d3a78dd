import type { ReactElement } from 'react';
import { NoPeopleState } from '@/components/people/NoPeopleState';
import { QueryContent } from '@/components/screen/QueryContent';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { BackupStatusRow } from '@/components/transfer/BackupStatusRow';
import { Column } from '@/components/ui/layout';
import { useHomePerson } from '@/hooks/use-record';
import { HomePersonCard } from './HomePersonCard';
import { QuickStats } from './QuickStats';
import { RecentChanges } from './RecentChanges';
import { TaskTiles } from './TaskTiles';
import { UpcomingAnniversaries } from './UpcomingAnniversaries';

/** The scrolling body of the Tree tab's Home view. Each part loads by itself. */
export function TreeHome(): ReactElement {
  const homePerson = useHomePerson();
  if (homePerson.data === null)
    return (
      <ScrollContent>
        <NoPeopleState />
      </ScrollContent>
    );
  return (
    <QueryContent query={homePerson}>
      {(person) => (
        <ScrollContent>
          <Column>
            <HomePersonCard person={person} />
            <QuickStats />
            <TaskTiles />
            <BackupStatusRow />
          </Column>
          <UpcomingAnniversaries />
          <RecentChanges />
        </ScrollContent>
      )}
    </QueryContent>
  );
}
