import { changeSettings, getChartSettings } from '@kinbough/core/charts/settings';
import type { ChartDoc, ChartSettings } from '@kinbough/core/model/chart-doc';
import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import type { ChangeDoc } from '@/state/chart-editor';

interface EditedChart {
  doc: ChartDoc;
  changeDoc: ChangeDoc;
}

interface ChartForm extends EditedChart {
  settings: ChartSettings;
  setSettings: (changes: Partial<ChartSettings>, mergeKey?: string) => void;
}

export type SettingOfType<Value> = {
  [Key in keyof ChartSettings]-?: NonNullable<ChartSettings[Key]> extends Value ? Key : never;
}[keyof ChartSettings];

/** The chart that the fields below it show and change. */
export const EditedChartContext = createContext<EditedChart | undefined>(undefined);

export function useChartForm(): ChartForm {
  const editedChart = use(EditedChartContext);
  if (!editedChart) throw new Error('useChartForm was called outside EditedChartContext');
  return {
    ...editedChart,
    settings: getChartSettings(editedChart.doc),
    setSettings: (changes, mergeKey) =>
      editedChart.changeDoc((doc) => changeSettings(doc, changes), mergeKey),
  };
}

export function ChoiceSetting<Key extends SettingOfType<string | number>>({
  name,
  values,
  defaultValue,
}: {
  name: Key;
  values: readonly ChartSettings[Key][];
  defaultValue?: ChartSettings[Key];
}): ReactElement {
  const { t } = useTranslation();
  const { settings, setSettings } = useChartForm();
  return (
    <ChoiceTiles
      label={t(`chartEditor:settings.${name}`)}
      columnCount={values.length === 4 ? 2 : Math.min(3, values.length)}
      choices={values.map((value) => ({ value, label: t(`chartEditor:choices.${name}.${value}`) }))}
      value={settings[name] ?? defaultValue}
      onChange={(value) => setSettings({ [name]: value })}
    />
  );
}

export function SwitchSetting({
  name,
  detail,
}: {
  name: SettingOfType<boolean>;
  detail?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { settings, setSettings } = useChartForm();
  return (
    <SwitchRow
      title={t(`chartEditor:settings.${name}`)}
      detail={detail}
      value={settings[name]}
      onChange={(value) => setSettings({ [name]: value })}
    />
  );
}

export function CountSetting({
  name,
  max,
  step = 1,
  defaultValue = step,
}: {
  name: SettingOfType<number>;
  max: number;
  step?: number;
  defaultValue?: number;
}): ReactElement {
  const { t } = useTranslation();
  const { settings, setSettings } = useChartForm();
  return (
    <Stepper
      label={t(`chartEditor:settings.${name}`)}
      min={step}
      max={max}
      step={step}
      value={settings[name] ?? defaultValue}
      onChange={(value) => setSettings({ [name]: value })}
    />
  );
}

export function TextSetting({
  name,
  placeholder,
}: {
  name: 'title' | 'subtitle' | 'surname';
  placeholder: string;
}): ReactElement {
  const { t } = useTranslation();
  const { settings, setSettings } = useChartForm();
  return (
    <TextField
      label={t(`chartEditor:settings.${name}`)}
      placeholder={placeholder}
      value={settings[name] ?? ''}
      onChangeText={(text) => setSettings({ [name]: text || undefined }, name)}
    />
  );
}
