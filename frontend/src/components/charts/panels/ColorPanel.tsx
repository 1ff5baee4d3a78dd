import type { ChartDefinition } from '@kinbough/core/charts/chart';
import { COLOR_MODES } from '@kinbough/core/model/chart-doc';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { ColorPicker } from '@/components/ui/ColorPicker';
import { ChoiceSetting, useChartForm } from '../setting-fields';

const COLOR_SETTINGS = ['backgroundColor', 'boxColor', 'lineColor', 'textColor'] as const;

export function ColorPanel({ definition }: { definition: ChartDefinition }): ReactElement {
  const { t } = useTranslation();

  const { settings, setSettings } = useChartForm();
  const [name, setName] = useState<(typeof COLOR_SETTINGS)[number]>('backgroundColor');
  // A colour for the boxes would not show while they are coloured by something else.
  const setColor = (color: string | undefined): void =>
    setSettings(
      name === 'boxColor' && color ? { boxColor: color, colorMode: 'single' } : { [name]: color },
    );
  return (
    <>
      {definition.personDisplay !== 'none' && (
        <ChoiceSetting name="colorMode" values={COLOR_MODES} />
      )}
      <ChoiceTiles
        label={t('chartEditor:colors.part')}
        choices={COLOR_SETTINGS.map((value) => ({
          value,
          label: t(`chartEditor:settings.${value}`),
        }))}
        value={name}
        onChange={setName}
      />
      <ColorPicker
        key={name}
        label={t(`chartEditor:settings.${name}`)}
        value={settings[name]}
        onChange={setColor}
      />
    </>
  );
}
