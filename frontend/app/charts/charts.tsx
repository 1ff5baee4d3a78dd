import { CHART_DEFINITIONS } from '@kinbough/core/charts/catalogue';
import { CHART_TEMPLATES } from '@kinbough/core/charts/style/templates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartChooser } from '@/components/charts/gallery/ChartChooser';
import { SavedCharts } from '@/components/charts/gallery/SavedCharts';
import { PreviewTiles } from '@/components/charts/PreviewTiles';
import { NoPeopleState } from '@/components/people/NoPeopleState';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Section } from '@/components/ui/Section';
import { useTreeSummary } from '@/hooks/use-tree';

export function ChartsScreen(): ReactElement {
  const { t } = useTranslation();
  const personCount = useTreeSummary('personCount');
  const [chosenType, setChosenType] = useState<string>();
  return (
    <Screen
      variant="root"
      title={t('common:tabs.Charts')}
      subtitle={t('chartEditor:gallery.subtitle')}
      helpKey="chartEditor:gallery.help"
    >
      {personCount === 0 ? (
        <NoPeopleState />
      ) : (
        <ScrollContent>
          <SavedCharts />
          <Section title={t('chartEditor:gallery.newChart')}>
            <PreviewTiles
              minTileWidth={150}
              tiles={CHART_DEFINITIONS.map(({ type }) => ({
                type,
                templateId: CHART_TEMPLATES[0].id,
                title: t(`charts:type.${type}`),
                detail: t(`chartEditor:gallery.description.${type}`),
                onPress: () => setChosenType(type),
              }))}
            />
          </Section>
        </ScrollContent>
      )}
      {chosenType ? (
        <ChartChooser type={chosenType} onClose={() => setChosenType(undefined)} />
      ) : null}
    </Screen>
  );
}
