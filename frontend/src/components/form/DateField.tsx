import {
  describeDateReading,
  getEditableDateText,
  parseTypedDate,
} from '@kinbough/core/editing/date-text';
import type { GenDate } from '@kinbough/core/model/gen-date';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/TextField';
import { useLocale } from '@/hooks/use-locale';
import type { FocusProps } from './use-focus-chain';

interface DateFieldProps extends FocusProps {
  /** The Formik field, which holds a `GenDate` or nothing. It changes only when the user types. */
  name: string;
  label: string;
  placeholder?: string;
}

/** A typed genealogical date, with its reading beneath. */
export function DateField({
  name,
  label,
  placeholder,
  ...focusProps
}: DateFieldProps): ReactElement {
  const locale = useLocale();
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<GenDate | undefined>(
    name,
  );
  const changeText = (text: string): void =>
    void setValue(text.trim() ? parseTypedDate(text, locale) : undefined);
  return (
    <TextField
      {...focusProps}
      label={label}
      placeholder={placeholder ?? locale.t('editing:date.placeholder')}
      autoCapitalize="none"
      autoCorrect={false}
      value={value ? getEditableDateText(value, locale) : ''}
      onChangeText={changeText}
      onBlur={() => void setTouched(true)}
      hint={value && describeDateReading(value, locale)}
      hintColor={value?.y === undefined ? 'warning' : 'muted'}
      error={touched && error ? locale.t(error) : undefined}
    />
  );
}
