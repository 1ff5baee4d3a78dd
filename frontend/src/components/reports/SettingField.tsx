import type { Json } from '@kinbough/core/model/json';
import type { SettingSpec } from '@kinbough/core/reports/settings-spec';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { ColorPicker } from '@/components/ui/ColorPicker';
import { Column } from '@/components/ui/layout';
import { SelectField } from '@/components/ui/SelectField';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';

const MAX_TILE_COUNT = 3;

interface SettingFieldProps {
  /** Has the texts `reportViewer:setting.<name>` and, for a choice, `reportViewer:choice.<name>.<value>`. */
  name: string;
  spec: SettingSpec;
  value: Json | undefined;
  onChange: (value: Json | undefined) => void;
}

const CHOICE_PREFIXES: Record<string, string> = {
  pageSize: 'paper:pageSize',
  orientation: 'paper:orientation',
  bodyFont: 'reportViewer:choice.font',
  headingFont: 'reportViewer:choice.font',
};

/** The control for one report parameter or style setting. */
export function SettingField({ name, spec, value, onChange }: SettingFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`reportViewer:setting.${name}`);
  switch (spec.kind) {
    case 'switch':
      return <SwitchRow title={label} value={value === true} onChange={onChange} />;
    case 'number':
      return (
        <Stepper
          label={label}
          value={Number(value)}
          min={spec.min}
          max={spec.max}
          step={spec.step}
          onChange={onChange}
        />
      );
    case 'text':
      return <TextField label={label} value={String(value ?? '')} onChangeText={onChange} />;
    case 'color':
      return (
        <Column $gap="sm">
          <Text variant="label" color="secondary">
            {label}
          </Text>
          <ColorPicker label={label} value={value?.toString()} onChange={onChange} />
        </Column>
      );
    case 'choice': {
      const prefix = CHOICE_PREFIXES[name] ?? `reportViewer:choice.${name}`;
      const choices = spec.values.map((choice) => ({
        value: choice,
        label: t(`${prefix}.${choice}`),
      }));
      const Control = choices.length <= MAX_TILE_COUNT ? ChoiceTiles : SelectField;
      return <Control label={label} choices={choices} value={String(value)} onChange={onChange} />;
    }
  }
}
