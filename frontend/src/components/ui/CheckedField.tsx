import { useState, type ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

interface CheckedFieldProps extends Omit<TextFieldProps, 'onChangeText'> {
  isValid: (text: string) => boolean;
  onValidText: (text: string) => void;
}

/** A field that applies each valid entry at once, and shows `error` beside any other. */
export function CheckedField({
  value,
  error,
  isValid,
  onValidText,
  ...fieldProps
}: CheckedFieldProps): ReactElement {
  const [typedText, setTypedText] = useState<string>();
  const changeText = (text: string): void => {
    setTypedText(text);
    if (isValid(text)) onValidText(text);
  };
  return (
    <TextField
      {...fieldProps}
      value={typedText ?? value}
      error={typedText === undefined || isValid(typedText) ? undefined : error}
      onChangeText={changeText}
      onBlur={() => setTypedText(undefined)}
    />
  );
}
