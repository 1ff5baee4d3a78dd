import type { Chart } from '@kinbough/core/charts/chart';
import { getPrintedSize } from '@kinbough/core/charts/export/write-chart';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useLocale } from '@/hooks/use-locale';
import { describeSize } from './describe-paper';

/** Tells the user when a chart is split over several sheets, or reduced until its text is hard to read. */
export function PaperNotices({ chart }: { chart: Chart }): ReactElement {
  const { t } = useLocale();
  const { paper, sheets } = chart;
  return (
    <>
      {sheets.length > 1 && (
        <Banner
          icon="grid-outline"
          message={t(paper.isTiled ? 'chartEditor:page.tiled' : 'chartEditor:page.continued', {
            sheetCount: sheets.length,
            size: describeSize(getPrintedSize(chart), t),
          })}
        />
      )}
      {!paper.isLegible && (
        <Banner icon="warning-outline" color="warning" message={t('chartEditor:page.illegible')} />
      )}
    </>
  );
}
