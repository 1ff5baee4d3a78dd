import { saveDoc } from '@kinbough/core/books/book-edits';
import type { ReportDoc } from '@kinbough/core/model/report-doc';
import { buildReport } from '@kinbough/core/reports/build-report';
import { getReportName } from '@kinbough/core/reports/report-docs';
import { deleteRecord, type RecordChange } from '@kinbough/core/store/changes';
import { useEffect, useState, type ReactElement } from 'react';
import { AddToBookSheet } from '@/components/books/AddToBookSheet';
import { useDiscardGuard } from '@/components/form/use-discard-guard';
import { ActionSheet } from '@/components/overlays/ActionSheet';
import type { SheetControl } from '@/components/overlays/Sheet';
import { useGeoData } from '@/components/places/use-geo-data';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useLocale } from '@/hooks/use-locale';
import { useRecord } from '@/hooks/use-record';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { useGoBack } from '@/navigation/use-go-back';
import { ActionBar } from './ActionBar';
import { DraftSheet } from './DraftSheet';
import { OptionFields } from './OptionFields';
import { ReportExportSheet } from './ReportExportSheet';
import { ReportView } from './ReportView';
import { StyleFields } from './StyleFields';

type SheetName = 'options' | 'style' | 'export' | 'book' | 'saved';

interface ReportWorkspaceProps {
  initialDoc: ReportDoc;
  /** Receives the id of the report while it is stored, and undefined while it is not. */
  onStoredIdChange: (reportId: string | undefined) => void;
  /** Receives the report after each change that is not saved to the tree. */
  onUnsavedChange: (doc: ReportDoc) => void;
}

function hasTypedText({ params, styleOverrides }: ReportDoc): boolean {
  return Boolean(params.title || styleOverrides?.headerText || styleOverrides?.footerText);
}

/** Shows and adapts one report. Once an editor has saved it, every change is saved too. */
export function ReportWorkspace({
  initialDoc,
  onStoredIdChange,
  onUnsavedChange,
}: ReportWorkspaceProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const tree = useTree();
  const geoData = useGeoData();
  const canEdit = useCanEdit();
  const commitEdit = useCommitEdit();
  const goBack = useGoBack();
  const [localDoc, setLocalDoc] = useState(initialDoc);
  const [hasUnsavedText, setHasUnsavedText] = useState(hasTypedText(initialDoc));
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const [progress, setProgress] = useState(0);
  const storedDoc = useRecord('report', initialDoc.id).data;
  const doc = (canEdit && storedDoc) || localDoc;
  const typeName = t(`reports:type.${doc.type}.name`);

  const query = useTreeQuery(
    ['report', doc.type, doc.params, locale.language, locale.dateFormat],
    (reader, job) => buildReport(reader, doc, { locale, geoData }, job),
    { onProgress: setProgress },
  );
  if (storedDoc && hasUnsavedText) setHasUnsavedText(false);
  useDiscardGuard(canEdit && hasUnsavedText);
  useEffect(() => {
    if (storedDoc !== undefined) onStoredIdChange(storedDoc?.id);
  }, [storedDoc, onStoredIdChange]);

  const commitChange = async (
    textKey: string,
    changedDoc: ReportDoc,
    change: RecordChange,
  ): Promise<boolean> =>
    commitEdit({
      label: { textKey, params: { name: await getReportName(tree, changedDoc, locale) } },
      changes: [change],
    });
  const saveReport = async (changedDoc: ReportDoc): Promise<boolean> =>
    commitChange('reportViewer:saved', changedDoc, await saveDoc(tree, changedDoc));
  const deleteReport = async (): Promise<void> => {
    if (await commitChange('reportViewer:deleted', doc, deleteRecord(doc))) goBack();
  };
  const applyChanges = (changedDoc: ReportDoc): void => {
    setLocalDoc(changedDoc);
    if (canEdit && storedDoc) {
      void saveReport(changedDoc);
    } else {
      setHasUnsavedText(hasTypedText(changedDoc));
      onUnsavedChange(changedDoc);
    }
  };
  const controlSheet = (name: SheetName): SheetControl => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(undefined),
  });

  return (
    <Screen
      title={typeName}
      helpKey="reportViewer:help"
      actions={
        <Button isPill label={t('reportViewer:export')} onPress={() => setOpenSheet('export')} />
      }
    >
      <Column $fill $gap="none">
        {query.isPending && <ProgressBar label={t('reportViewer:building')} fraction={progress} />}
        <QueryContent query={query}>
          {(document) => (
            <ReportView
              document={document}
              revision={query.dataUpdatedAt}
              showsTitle={document.title !== typeName}
            />
          )}
        </QueryContent>
      </Column>
      <ActionBar
        actions={[
          {
            label: t('reportViewer:options'),
            icon: 'options-outline',
            onPress: () => setOpenSheet('options'),
          },
          {
            label: t('reportViewer:style'),
            icon: 'color-palette-outline',
            onPress: () => setOpenSheet('style'),
          },
          canEdit && {
            label: t('books:addToBook'),
            icon: 'book-outline',
            onPress: () => setOpenSheet('book'),
          },
          canEdit &&
            !storedDoc && {
              label: t('common:save'),
              icon: 'bookmark-outline',
              onPress: () => void saveReport(doc),
            },
          canEdit &&
            Boolean(storedDoc) && {
              label: t('reportViewer:savedState'),
              icon: 'bookmark',
              onPress: () => setOpenSheet('saved'),
            },
        ]}
      />
      <DraftSheet
        {...controlSheet('options')}
        title={t('reportViewer:options')}
        value={doc}
        onApply={applyChanges}
      >
        {(draft, setDraft) => <OptionFields doc={draft} onChange={setDraft} />}
      </DraftSheet>
      <DraftSheet
        {...controlSheet('style')}
        title={t('reportViewer:styleTitle')}
        value={doc}
        onApply={applyChanges}
      >
        {(draft, setDraft) => (
          <StyleFields value={draft} onChange={setDraft} previewDocument={query.data} />
        )}
      </DraftSheet>
      <ReportExportSheet {...controlSheet('export')} doc={doc} />
      <AddToBookSheet {...controlSheet('book')} doc={doc} />
      <ActionSheet
        {...controlSheet('saved')}
        title={t('reportViewer:savedTitle')}
        actions={[
          {
            title: t('reportViewer:delete'),
            detail: t('reportViewer:deleteDetail'),
            icon: 'trash-outline',
            isDestructive: true,
            onSelect: deleteReport,
          },
        ]}
      />
    </Screen>
  );
}
