import { useField } from 'formik';
import type { ReactElement } from 'react';
import { PersonField } from './PersonField';

/** Edits the optional person id in the Formik field `name`. */
export function FormPersonField({ name, label }: { name: string; label: string }): ReactElement {
  const [{ value }, , { setValue }] = useField<string | undefined>(name);
  return (
    <PersonField
      label={label}
      personId={value}
      onChange={(personId) => void setValue(personId)}
      onClear={() => void setValue(undefined)}
    />
  );
}
