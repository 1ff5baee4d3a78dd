import type { ReportDoc } from '@kinbough/core/model/report-doc';
import { getReportName } from '@kinbough/core/reports/report-docs';
import { readAllRecords } from '@kinbough/core/store/tree-reader';
import { foldText } from '@kinbough/core/text/fold';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/use-locale';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { getReportIcon } from './report-icons';

/** A section of the tree's saved reports. It is absent when there are none. */
export function SavedReports({
  onSelect,
}: {
  onSelect: (doc: ReportDoc) => void;
}): ReactElement | null {
  const locale = useLocale();
  const reports = useTreeQuery(['savedReports', locale.language], async (tree) => {
    const docs = (await readAllRecords(tree, 'report')).filter(({ bookId }) => !bookId);
    const namedDocs = await Promise.all(
      docs.map(async (doc) => ({ doc, name: await getReportName(tree, doc, locale) })),
    );
    return sortBy(namedDocs, ({ name }) => foldText(name));
  }).data;
  if (!reports?.length) return null;

  return (
    <Section title={locale.t('reportViewer:savedReports')}>
      {reports.map(({ doc, name }) => (
        <ListRow
          key={doc.id}
          title={name}
          {...getReportIcon(doc.type)}
          onPress={() => onSelect(doc)}
        />
      ))}
    </Section>
  );
}
