import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddToBookSheet } from '@/components/books/AddToBookSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { useChartForm } from '../setting-fields';
import type { ChartSaving } from './use-chart-saving';

const GROW = { flexGrow: 1 };

export function EditorActions({ isSaved, saveChart, waitForWrites }: ChartSaving): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const canEdit = useCanEdit();
  const [isAddingToBook, setIsAddingToBook] = useState(false);
  const { doc } = useChartForm();
  const openExport = async (): Promise<void> => {
    await waitForWrites();
    navigation.navigate('ChartExport', { treeId, chartId: doc.id });
  };
  return (
    <Row $gap="sm" $wrap>
      <Button
        isPill
        variant="secondary"
        style={GROW}
        label={t(isSaved ? 'chartEditor:saved' : 'common:save')}
        disabled={isSaved}
        onPress={saveChart}
      />
      {canEdit && (
        <Button
          isPill
          variant="secondary"
          style={GROW}
          label={t('chartEditor:addToBook')}
          onPress={() => saveChart().then(setIsAddingToBook)}
        />
      )}
      <Button isPill style={GROW} label={t('chartEditor:export.open')} onPress={openExport} />
      <AddToBookSheet doc={doc} isOpen={isAddingToBook} onClose={() => setIsAddingToBook(false)} />
    </Row>
  );
}
