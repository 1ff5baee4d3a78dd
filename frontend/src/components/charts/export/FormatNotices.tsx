import type { ExportableChart } from '@kinbough/core/charts/export/exportable-chart';
import { getPrintedSize, getRasterSize } from '@kinbough/core/charts/export/write-chart';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { useServices } from '@/services/app-services';
import { describePaper, describeSize } from '../describe-paper';
import { PaperNotices } from '../PaperNotices';
import type { ChartFormat } from './use-chart-export';

/** An SVG is built in memory as one text, which for more elements exceeds what a phone can hold. */
const MAX_SVG_ELEMENT_COUNT = 60_000;

export function isFormatAvailable(chart: ExportableChart, format: ChartFormat): boolean {
  return format !== 'svg' || chart.elements.length <= MAX_SVG_ELEMENT_COUNT;
}

/** Says how large the file will be, and whether the chart has to be split or reduced for it. */
export function FormatNotices({
  chart,
  format,
  dpi,
}: {
  chart: ExportableChart;
  format: ChartFormat;
  dpi: number;
}): ReactElement {
  const { t } = useLocale();
  const {
    width,
    height,
    dpi: finalDpi,
    isReduced,
    omitsDetails,
  } = getRasterSize(chart, dpi, useServices().platform.rasterizer.limits);
  const summaries = {
    pdf: describePaper(chart, t),
    png: t('chartEditor:export.pixels', { width, height }),
    svg: describeSize(getPrintedSize(chart), t),
  };
  const warnings = [
    format === 'png' && isReduced && t('chartEditor:export.reduced', { dpi: finalDpi }),
    format === 'png' && omitsDetails && t('chartEditor:export.withoutNames'),
    !isFormatAvailable(chart, format) && t('chartEditor:export.svgTooLarge'),
  ].filter(Boolean);
  return (
    <>
      <Text color="secondary" align="center">
        {summaries[format]}
      </Text>
      {format === 'pdf' && <PaperNotices chart={chart} />}
      {warnings.length > 0 && (
        <Banner icon="warning-outline" color="warning" message={warnings.join(' ')} />
      )}
    </>
  );
}
