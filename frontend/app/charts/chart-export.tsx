import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartExport } from '@/components/charts/export/ChartExport';
import { useOpenChart } from '@/components/charts/use-open-chart';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import type { ScreenProps } from '@/navigation/routes';

export function ChartExportScreen({ route }: ScreenProps<'ChartExport'>): ReactElement {
  const { t } = useTranslation();
  const query = useOpenChart(route.params.chartId);
  return (
    <Screen isFullWidth title={t('chartEditor:export.title')} helpKey="chartEditor:export.help">
      <QueryContent query={query}>{({ doc }) => <ChartExport doc={doc} />}</QueryContent>
    </Screen>
  );
}
