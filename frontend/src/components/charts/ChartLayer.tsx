import type { Chart, ChartElement } from '@kinbough/core/charts/chart';
import { drawSheetGuides } from '@kinbough/core/charts/export/sheet-pages';
import { drawOverview, findIndexesInView } from '@kinbough/core/charts/overview';
import { drawElement } from '@kinbough/core/charts/scenes';
import { intersectsRect } from '@kinbough/core/paper/geometry';
import { memo, type ReactElement } from 'react';
import { SceneShapes } from '@/components/canvas/SceneShapes';
import type { Viewport } from '@/components/canvas/ZoomableCanvas';

/** From this scale a name is over 4 points high, and can just be read. */
const MIN_LEGIBLE_SCALE = 0.42;

/** The most elements that are drawn in full. Illegible text is worth drawing only while it is cheap. */
const MAX_DETAILED_COUNTS = { legible: 3000, illegible: 400 };
const MAX_GUIDE_COUNT = 120;

const ElementShapes = memo(function ElementShapes({
  element,
}: {
  element: ChartElement;
}): ReactElement {
  return <SceneShapes shapes={drawElement(element)} />;
});

/** Draws the part of `chart` that is in view, with less detail from a distance, and its page split. */
export const ChartLayer = memo(function ChartLayer({
  chart,
  showsSheets,
  ...viewport
}: Viewport & { chart: Chart; showsSheets: boolean }): ReactElement {
  const { elements, sheets, paper } = chart;
  const indexes = findIndexesInView(elements, viewport);
  const maxCount =
    MAX_DETAILED_COUNTS[viewport.scale >= MIN_LEGIBLE_SCALE ? 'legible' : 'illegible'];
  const shownSheets = new Set(
    showsSheets && paper.isTiled
      ? sheets.filter(({ bounds }) => intersectsRect(bounds, viewport))
      : [],
  );
  return (
    <>
      {indexes.length <= maxCount ? (
        indexes.map((index) => <ElementShapes key={index} element={elements[index]} />)
      ) : (
        <SceneShapes
          shapes={drawOverview(
            indexes.map((index) => elements[index]),
            viewport,
            viewport.scale,
          )}
        />
      )}
      {shownSheets.size <= MAX_GUIDE_COUNT && (
        <SceneShapes
          shapes={drawSheetGuides(sheets, 1 / viewport.scale, (sheet) => shownSheets.has(sheet))}
        />
      )}
    </>
  );
});
