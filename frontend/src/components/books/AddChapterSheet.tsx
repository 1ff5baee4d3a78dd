import type { ChapterDoc } from '@kinbough/core/books/book-contents';
import { getChartTitle } from '@kinbough/core/charts/chart-title';
import type { Book } from '@kinbough/core/model/report-doc';
import { REPORT_TYPE_IDS, type ReportTypeId } from '@kinbough/core/reports/catalogue';
import { createDefaultReportDoc } from '@kinbough/core/reports/report-docs';
import { readAllRecords } from '@kinbough/core/store/tree-reader';
import type { ReactElement } from 'react';
import { Sheet, type SheetControl } from '@/components/overlays/Sheet';
import { getReportIcon } from '@/components/reports/report-icons';
import { SavedReports } from '@/components/reports/SavedReports';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { useTree } from '@/hooks/use-tree';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { useAppNavigation } from '@/navigation/routes';
import { useAddChapter } from './use-add-chapter';

export function AddChapterSheet({
  book,
  isOpen,
  onClose,
}: SheetControl & { book: Book }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const tree = useTree();
  const navigation = useAppNavigation();
  const addChapter = useAddChapter();
  const charts = useTreeQuery(
    ['chartChapters', locale.language],
    async (reader) =>
      Promise.all(
        (await readAllRecords(reader, 'chart')).map(async (doc) => ({
          doc,
          title: await getChartTitle(reader, doc, locale),
        })),
      ),
    { enabled: isOpen },
  ).data;

  const addDoc = (doc: ChapterDoc): void => {
    onClose();
    void addChapter(book, doc);
  };
  const addNewReport = async (type: ReportTypeId): Promise<void> =>
    addDoc({ ...(await createDefaultReportDoc(tree, type)), bookId: book.id });
  const writeText = (): void => {
    onClose();
    navigation.navigate('ChapterEditor', { treeId: tree.id, bookId: book.id });
  };

  return (
    <Sheet title={t('books:addChapter')} isOpen={isOpen} onClose={onClose}>
      <ListRow
        icon="create-outline"
        title={t('books:kind.text')}
        detail={t('books:textHint')}
        onPress={writeText}
      />
      <SavedReports onSelect={addDoc} />
      <Section title={t('books:savedCharts')}>
        {charts?.map(({ doc, title }) => (
          <ListRow
            key={doc.id}
            icon="git-network-outline"
            title={title}
            onPress={() => addDoc(doc)}
          />
        ))}
        {charts?.length === 0 && (
          <Text variant="label" color="muted">
            {t('books:noCharts')}
          </Text>
        )}
      </Section>
      <Section title={t('books:newReport')}>
        {REPORT_TYPE_IDS.map((type) => (
          <ListRow
            key={type}
            title={t(`reports:type.${type}.name`)}
            {...getReportIcon(type)}
            onPress={() => addNewReport(type)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
