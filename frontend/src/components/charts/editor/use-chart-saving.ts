import type { Chart } from '@kinbough/core/charts/chart';
import { ChartSaver } from '@kinbough/core/charts/chart-saver';
import type { OpenChart } from '@kinbough/core/charts/chart-storage';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCanEdit, useTree } from '@/hooks/use-tree';
import { showError } from '@/services/errors';
import type { ChartEditorStore } from '@/state/chart-editor';
import { showToast } from '@/state/overlays';
import { useRefreshChartList } from '../use-refresh-chart-list';

export interface ChartSaving {
  isSaved: boolean;
  /** Saves into the tree, or onto this device for a viewer. Resolves to false after showing an error. */
  saveChart: () => Promise<boolean>;
  waitForWrites: () => Promise<void>;
}

/** Stores each edit as a draft at once, and saves the edited chart when the editor closes. */
export function useChartSaving(
  store: ChartEditorStore,
  opened: OpenChart,
  chart: Chart | undefined,
): ChartSaving {
  const { t } = useTranslation();
  const tree = useTree();
  const canEdit = useCanEdit();
  const refreshList = useRefreshChartList();

  const [saver] = useState(() => new ChartSaver(tree, opened.base));
  const [status, setStatus] = useState(opened.status);

  useEffect(
    () =>
      store.subscribe((state) => {
        setStatus('draft');
        // A draft that cannot be stored must not interrupt editing. Saving the chart reports the cause.
        saver.saveDraft(state.doc).catch(() => undefined);
      }),
    [store, saver],
  );

  const saveChart = async (): Promise<boolean> => {
    const { doc } = store.getState();
    const title = doc.layout.title ?? chart?.title ?? t('model:kind.chart');
    try {
      await (canEdit
        ? saver.saveToTree({ ...doc, pages: chart?.sheets.length ?? doc.pages }, title)
        : saver.saveDraft(doc));
      if (store.getState().doc === doc) setStatus('saved');
      showToast({
        message: t(canEdit ? 'charts:edits.saved' : 'chartEditor:savedOnDevice', { title }),
      });
      return true;
    } catch (error) {
      showError(error, t('common:errors.notSaved'));
      return false;
    } finally {
      void refreshList();
    }
  };

  const saveEdits = useEffectEvent(() => {
    if (status === 'draft') void saveChart();
  });
  useEffect(() => () => saveEdits(), []);

  return { isSaved: status === 'saved', saveChart, waitForWrites: () => saver.waitForWrites() };
}
