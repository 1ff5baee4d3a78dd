import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartEditor } from '@/components/charts/editor/ChartEditor';
import { useOpenChart } from '@/components/charts/use-open-chart';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import type { ScreenProps } from '@/navigation/routes';

export function ChartEditorScreen({ route }: ScreenProps<'ChartEditor'>): ReactElement {
  const { t } = useTranslation();
  const query = useOpenChart(route.params.chartId);
  if (query.data) return <ChartEditor key={query.data.doc.id} openedChart={query.data} />;
  return (
    <Screen isFullWidth title={t('model:kind.chart')} helpKey="chartEditor:help">
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
