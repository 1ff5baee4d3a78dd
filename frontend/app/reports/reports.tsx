import { LIST_IDS, REPORT_IDS, type ReportTypeId } from '@kinbough/core/reports/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookRows } from '@/components/books/BookRows';
import { FamilyBookCard } from '@/components/books/FamilyBookCard';
import { NoPeopleState } from '@/components/people/NoPeopleState';
import { ReportTiles } from '@/components/reports/ReportTiles';
import { SavedReports } from '@/components/reports/SavedReports';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useHomePerson } from '@/hooks/use-record';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const treeId = useTree().id;
  const canEdit = useCanEdit();
  const navigation = useAppNavigation();
  const homePerson = useHomePerson();
  const openNewReport = (type: ReportTypeId): void =>
    navigation.navigate('Report', { treeId, type });

  return (
    <Screen
      variant="root"
      title={t('common:tabs.Reports')}
      subtitle={t('reportViewer:gallery.subtitle')}
      helpKey="reportViewer:gallery.help"
    >
      {homePerson.data === null ? (
        <NoPeopleState />
      ) : (
        <QueryContent query={homePerson}>
          {({ id: homePersonId }) => (
            <ScrollContent>
              <Section title={t('books:books')}>
                <BookRows
                  onSelect={({ id }) => navigation.navigate('Book', { treeId, bookId: id })}
                />
                <FamilyBookCard homePersonId={homePersonId} />
                {canEdit && (
                  <Button
                    variant="secondary"
                    icon="add"
                    label={t('books:newBook')}
                    onPress={() => navigation.navigate('BookEditor', { treeId })}
                  />
                )}
              </Section>
              <SavedReports
                onSelect={({ id }) => navigation.navigate('Report', { treeId, reportId: id })}
              />
              <Section title={t('reportViewer:gallery.reports')}>
                <ReportTiles types={REPORT_IDS} onSelect={openNewReport} />
              </Section>
              <Section title={t('reportViewer:gallery.lists')}>
                <ReportTiles types={LIST_IDS} onSelect={openNewReport} />
              </Section>
            </ScrollContent>
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
