import { useState } from 'react';
import type { TextInput } from 'react-native';
import type { TextFieldProps } from '@/components/ui/TextField';

export type FocusProps = Pick<
  TextFieldProps,
  'ref' | 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing' | 'onFocus'
>;

/** Returns the props of the Formik field `name`, whose return key moves the focus to `nextName`. */
export type ChainField = (name: string, nextName?: string) => FocusProps & { name: string };

export function useFocusChain(): ChainField {
  const [inputs] = useState(() => new Map<string | undefined, TextInput | null>());
  return (name, nextName) => ({
    name,
    ref: (input) => void inputs.set(name, input),
    returnKeyType: nextName ? 'next' : 'done',
    submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: () => inputs.get(nextName)?.focus(),
  });
}
