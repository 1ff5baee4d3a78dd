import { isReportTypeId } from '@kinbough/core/reports/catalogue';
import { assertSupportedReport, createDefaultReportDoc } from '@kinbough/core/reports/report-docs';
import { getRecord } from '@kinbough/core/store/tree-reader';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRegionalStyle } from '@/components/reports/regional-style';
import { ReportWorkspace } from '@/components/reports/ReportWorkspace';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { useTreeSnapshot } from '@/hooks/use-tree-query';
import type { ScreenProps } from '@/navigation/routes';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const { reportId, type, personId } = route.params;
  const query = useTreeSnapshot([type, personId], async (tree) => {
    if (!reportId) {
      const doc = await createDefaultReportDoc(
        tree,
        isReportTypeId(type) ? type : 'person',
        personId,
      );
      return { ...doc, styleOverrides: getRegionalStyle() };
    }
    const storedDoc = await getRecord(tree, 'report', reportId);
    if (storedDoc) assertSupportedReport(storedDoc);
    return storedDoc ?? null;
  });
  const setReportId = useCallback(
    (id: string | undefined) => navigation.setParams({ reportId: id }),
    [navigation],
  );

  if (query.data)
    return (
      <ReportWorkspace key={query.data.id} initialDoc={query.data} onStoredIdChange={setReportId} />
    );
  return (
    <Screen title={t('model:kind.report')} helpKey="reportViewer:help">
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
