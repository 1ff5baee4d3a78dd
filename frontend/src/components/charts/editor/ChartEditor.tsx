import { buildChart } from '@kinbough/core/charts/build-chart';
import { getChartDefinition } from '@kinbough/core/charts/catalogue';
import type { OpenChart } from '@kinbough/core/charts/chart-storage';
import {
  adjustSelection,
  getSelectionKey,
  type Adjustment,
} from '@kinbough/core/charts/edit-chart';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { CanvasHandle } from '@/components/canvas/ZoomableCanvas';
import { Screen } from '@/components/screen/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/hooks/use-locale';
import { useCanEdit } from '@/hooks/use-tree';
import { useGoBack } from '@/navigation/use-go-back';
import { createChartEditorStore } from '@/state/chart-editor';
import { ChartQueryContent } from '../ChartQueryContent';
import { describePaper } from '../describe-paper';
import { ColorPanel } from '../panels/ColorPanel';
import { ContentPanel } from '../panels/ContentPanel';
import { InsertPanel } from '../panels/InsertPanel';
import { PagePanel } from '../panels/PagePanel';
import { SelectionPanel } from '../panels/SelectionPanel';
import { TemplatePanel } from '../panels/TemplatePanel';
import { TextPanel } from '../panels/TextPanel';
import { EditedChartContext } from '../setting-fields';
import { useChartQuery } from '../use-chart-query';
import { EditorActions } from './EditorActions';
import { EditorCanvas } from './EditorCanvas';
import { CanvasLayout, useHasSidebar } from '../CanvasLayout';
import { PlacesBanner } from './PlacesBanner';
import { Toolbar, type PanelName } from './Toolbar';
import { useChartSaving } from './use-chart-saving';

export function ChartEditor({ openedChart }: { openedChart: OpenChart }): ReactElement {
  const { t } = useLocale();
  const isEditable = useCanEdit();
  const goBack = useGoBack();
  const [store] = useState(() => createChartEditorStore(openedChart.doc));
  const { doc, undoStack, redoStack, changeDoc, undo, redo } = useStore(store);
  const definition = getChartDefinition(doc.type);
  const chartQuery = useChartQuery([doc, isEditable], (tree, options) =>
    buildChart(tree, doc, { ...options, isEditable }),
  );
  const chart = chartQuery.query.data;
  const saving = useChartSaving(store, openedChart, chart);
  const canvasRef = useRef<CanvasHandle>(null);
  const hasSidebar = useHasSidebar();
  const [openPanel, setOpenPanel] = useState<PanelName | undefined>(
    hasSidebar ? 'template' : undefined,
  );
  const [selectionKey, setSelectionKey] = useState<string>();
  const selection = useMemo(
    () =>
      selectionKey
        ? chart?.elements.find(({ target }) => getSelectionKey(target) === selectionKey)
        : undefined,
    [chart, selectionKey],
  );

  const adjustSelected = (adjustment: Adjustment): void => {
    if (chart && selectionKey && selection)
      changeDoc((current) =>
        adjustSelection(current, selectionKey, adjustment, chart.bounds, selection),
      );
  };
  const showPerson = (personId: string): void => {
    const element = chart?.elements.find(({ target }) => getSelectionKey(target) === personId);
    if (element) canvasRef.current?.centerOn(element);
    setSelectionKey(personId);
  };
  const switchPanel = (panel: PanelName | undefined): void => {
    setSelectionKey(undefined);
    if (panel || !hasSidebar) setOpenPanel(panel);
  };
  const panels: Record<PanelName, ReactNode> = {
    content: <ContentPanel definition={definition} facts={chart} onFindPerson={showPerson} />,
    template: <TemplatePanel />,
    colors: <ColorPanel definition={definition} />,
    text: <TextPanel definition={definition} />,
    insert: chart && (
      <InsertPanel poster={chart.bounds} canvasRef={canvasRef} onSelect={setSelectionKey} />
    ),
    page: <PagePanel chart={chart} />,
  };

  return (
    <Screen
      isFullWidth
      title={t(`charts:type.${doc.type}`)}
      subtitle={chart && describePaper(chart, t)}
      helpKey="chartEditor:help"
      actions={
        <>
          <IconButton
            icon="arrow-undo-outline"
            color="text"
            label={t('common:undo')}
            disabled={undoStack.length === 0}
            onPress={undo}
          />
          <IconButton
            icon="arrow-redo-outline"
            color="text"
            label={t('common:redo')}
            disabled={redoStack.length === 0}
            onPress={redo}
          />
        </>
      }
    >
      <EditedChartContext value={{ doc, changeDoc }}>
        <CanvasLayout
          toolbar={<Toolbar openPanel={selection ? undefined : openPanel} onChange={switchPanel} />}
          panelKey={selection ? selectionKey : openPanel}
          panel={
            selection ? (
              <SelectionPanel
                selection={selection}
                onAdjust={adjustSelected}
                onClose={() => setSelectionKey(undefined)}
              />
            ) : (
              openPanel && panels[openPanel]
            )
          }
          actions={<EditorActions {...saving} />}
        >
          {chart?.unlocatedPlaceCount ? <PlacesBanner count={chart.unlocatedPlaceCount} /> : null}
          <ChartQueryContent {...chartQuery} onCancel={undoStack.length > 0 ? undo : goBack}>
            {(readyChart) => (
              <EditorCanvas
                canvasRef={canvasRef}
                showsSheets={
                  openPanel === 'page' ||
                  doc.layout.split === 'manual' ||
                  doc.layout.pageSize !== undefined
                }
                chart={readyChart}
                selection={selection}
                onSelect={setSelectionKey}
                onAdjust={adjustSelected}
              />
            )}
          </ChartQueryContent>
        </CanvasLayout>
      </EditedChartContext>
    </Screen>
  );
}
