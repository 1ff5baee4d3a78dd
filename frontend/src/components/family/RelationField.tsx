import type { ChildRelation } from '@kinbough/core/model/family';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { SelectField } from '@/components/ui/SelectField';
import { useLocale } from '@/hooks/use-locale';
import { getRelationChoices } from './choices';

interface RelationFieldProps {
  name: string;
  label: string;
  /** What the field shows while it has no value. */
  defaultRelation?: ChildRelation;
}

/** A child's relation to one parent. */
export function RelationField({
  name,
  label,
  defaultRelation = 'birth',
}: RelationFieldProps): ReactElement {
  const { t } = useLocale();
  const [{ value }, , { setValue }] = useField<ChildRelation | undefined>(name);
  return (
    <SelectField
      label={label}
      choices={getRelationChoices(t)}
      value={value ?? defaultRelation}
      onChange={(relation) => void setValue(relation)}
    />
  );
}
