import type { Chart, ChartElement } from '@kinbough/core/charts/chart';
import {
  findElementAt,
  getSelectionKey,
  isMovable,
  type Adjustment,
} from '@kinbough/core/charts/edit-chart';
import { useState, type ReactElement, type RefObject } from 'react';
import type { Point } from '@/components/canvas/camera';
import { ZoomableCanvas, type CanvasHandle } from '@/components/canvas/ZoomableCanvas';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { ChartLayer } from '../ChartLayer';
import { GlobeControl } from './GlobeControl';
import { PersonListSheet } from './PersonListSheet';
import { SelectionFrame } from './SelectionFrame';
import { useGlobeSpin } from './use-globe-spin';

interface EditorCanvasProps {
  chart: Chart;
  showsSheets: boolean;
  selection: ChartElement | undefined;
  onSelect: (selectionKey: string | undefined) => void;
  onAdjust: (adjustment: Adjustment) => void;
  canvasRef: RefObject<CanvasHandle | null>;
}

/** Below this scale no box can be told from the next, so a tap zooms in. */
const MIN_SELECTION_SCALE = 0.12;
const FOCUS_SCALE = 2;

export function EditorCanvas({
  chart,
  showsSheets,
  selection,
  onSelect,
  onAdjust,
  canvasRef,
}: EditorCanvasProps): ReactElement {
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const { shownChart, spinGlobe } = useGlobeSpin(chart);
  const [personList, setPersonList] = useState<{ title: string; personIds: string[] }>();

  const handleTap = (point: Point, scale: number): void => {
    if (scale < MIN_SELECTION_SCALE) {
      canvasRef.current?.centerOn({ ...point, width: 0, height: 0 });
      return;
    }
    const target = findElementAt(chart, point)?.target;
    onSelect(getSelectionKey(target));
    if (target?.kind === 'personList') setPersonList(target);
    if (target?.kind === 'missingParent') {
      const { childId, sex, familyId } = target;
      navigation.navigate('AddRelative', {
        treeId,
        personId: childId,
        relation: 'parent',
        sex,
        ...(familyId && { familyId }),
      });
    }
  };
  const openPersonAt = (point: Point): void => {
    const target = findElementAt(chart, point)?.target;
    if (target?.kind === 'person')
      navigation.navigate('Person', { treeId, personId: target.personId });
  };

  return (
    <>
      <ZoomableCanvas
        ref={canvasRef}
        label={chart.title}
        bounds={chart.bounds}
        focusScale={FOCUS_SCALE}
        onTap={handleTap}
        onLongPress={openPersonAt}
        renderContent={(viewport) => (
          <ChartLayer chart={shownChart} showsSheets={showsSheets} {...viewport} />
        )}
        renderOverlay={(camera) => (
          <>
            {chart.globe && <GlobeControl camera={camera} onAdjust={spinGlobe} />}
            {selection && isMovable(selection.target) && (
              <SelectionFrame
                bounds={selection}
                camera={camera}
                isResizable={selection.target?.kind === 'item'}
                onAdjust={onAdjust}
              />
            )}
          </>
        )}
      />
      {personList && (
        <PersonListSheet
          title={personList.title}
          personIds={personList.personIds}
          onClose={() => setPersonList(undefined)}
        />
      )}
    </>
  );
}
