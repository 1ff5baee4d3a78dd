import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChoiceProps } from '@/components/ui/choice';
import { ChoiceTiles, type ChoiceTilesProps } from '@/components/ui/ChoiceTiles';
import { SelectField } from '@/components/ui/SelectField';
import { SwitchRow, type SwitchRowProps } from '@/components/ui/SwitchRow';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

/** A control's props with its value bound to the Formik field `name`. */
type Bound<Props> = Omit<Props, 'value' | 'onChange'> & { name: string };

/** Yup messages are text keys, translated here. */
export function FormTextField({ name, ...props }: Bound<TextFieldProps>): ReactElement {
  const { t } = useTranslation();
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string | undefined>(
    name,
  );
  return (
    <TextField
      {...props}
      value={value ?? ''}
      onChangeText={(text) => void setValue(text)}
      onBlur={() => void setTouched(true)}
      error={touched && error ? t(error) : undefined}
    />
  );
}

export function FormChoiceTiles<Value>({
  name,
  ...props
}: Bound<ChoiceTilesProps<Value>>): ReactElement {
  const [{ value }, , { setValue }] = useField<Value>(name);
  return <ChoiceTiles {...props} value={value} onChange={(choice) => void setValue(choice)} />;
}

export function FormSelectField<Value>({
  name,
  ...props
}: Bound<ChoiceProps<Value>>): ReactElement {
  const [{ value }, , { setValue }] = useField<Value>(name);
  return <SelectField {...props} value={value} onChange={(choice) => void setValue(choice)} />;
}

export function FormSwitchRow({ name, ...props }: Bound<SwitchRowProps>): ReactElement {
  const [{ value }, , { setValue }] = useField<boolean | undefined>(name);
  return <SwitchRow {...props} value={value ?? false} onChange={(isOn) => void setValue(isOn)} />;
}
