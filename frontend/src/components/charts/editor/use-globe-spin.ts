import type { Chart } from '@kinbough/core/charts/chart';
import type { Adjustment } from '@kinbough/core/charts/edit-chart';
import { moveGlobeView } from '@kinbough/core/charts/types/maps/globe-view';
import type { GlobeView } from '@kinbough/core/model/chart-doc';
import isEqual from 'lodash/isEqual';
import { useDeferredValue, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useChartForm } from '../setting-fields';

const SETTLE_DELAY_MS = 250;

/** Shows a coarse globe while the user turns it, and stores the view once it comes to rest. */
export function useGlobeSpin(chart: Chart): {
  shownChart: Chart;
  spinGlobe: (adjustment: Adjustment) => void;
} {
  const { settings, setSettings } = useChartForm();
  const [movingView, setMovingView] = useState<GlobeView>();
  const { globe } = chart;

  const storeView = useEffectEvent(() => {
    setSettings({ globeView: movingView }, 'globeView');
    setMovingView(undefined);
  });
  useEffect(() => {
    const timer = movingView && setTimeout(() => storeView(), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [movingView]);

  // Deferring skips the frames that a slow device has no time to draw.
  const view = useDeferredValue(movingView ?? settings.globeView);
  const shownChart = useMemo(() => {
    if (!globe || !view || isEqual(view, globe.view)) return chart;
    const draft = {
      ...globe.element,
      drawShapes: () => globe.drawDraft(view),
      drawDetails: undefined,
    };
    return {
      ...chart,
      elements: chart.elements.map((element) => (element === globe.element ? draft : element)),
    };
  }, [chart, globe, view]);

  return {
    shownChart,
    spinGlobe: ({ dx, dy, factor }) =>
      setMovingView(
        (current) =>
          globe && moveGlobeView(current ?? settings.globeView ?? globe.view, dx, dy, factor),
      ),
  };
}
