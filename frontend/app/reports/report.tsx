import type { ReportDoc } from '@kinbough/core/model/report-doc';
import { isReportTypeId } from '@kinbough/core/reports/catalogue';
import { assertSupportedReport, createDefaultReportDoc } from '@kinbough/core/reports/report-docs';
import { getRecord } from '@kinbough/core/store/tree-reader';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDraftName } from '@/components/form/use-draft';
import { getRegionalStyle } from '@/components/reports/regional-style';
import { ReportWorkspace } from '@/components/reports/ReportWorkspace';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { useTree } from '@/hooks/use-tree';
import { useTreeSnapshot } from '@/hooks/use-tree-query';
import type { ScreenProps } from '@/navigation/routes';
import { showError } from '@/services/errors';

/** Holds the unsaved report that was changed last, so that a reload restores it. */
const DRAFT_NAME = getDraftName('report');

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const { reportId, draftId, type, personId } = route.params;
  const { localValues } = useTree();
  const query = useTreeSnapshot([type, personId], async (tree) => {
    if (!reportId) {
      const draft = draftId ? await localValues.getValue<ReportDoc>(DRAFT_NAME) : undefined;
      if (draft && draft.id === draftId) return draft;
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
  const saveDraft = async (doc: ReportDoc): Promise<void> => {
    await localValues.setValue(DRAFT_NAME, doc);
    navigation.setParams({ draftId: doc.id });
  };

  if (query.data)
    return (
      <ReportWorkspace
        key={query.data.id}
        initialDoc={query.data}
        onStoredIdChange={setReportId}
        onUnsavedChange={(doc) => saveDraft(doc).catch(showError)}
      />
    );
  return (
    <Screen title={t('model:kind.report')} helpKey="reportViewer:help">
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
