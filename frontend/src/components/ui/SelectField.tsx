import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/components/overlays/ChoiceSheet';
import type { ChoiceProps } from './choice';
import { PickerField } from './PickerField';

/** Picks one of many values in a sheet. */
export function SelectField<Value>(props: ChoiceProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = props.choices.find(({ value }) => value === props.value);
  return (
    <>
      <PickerField
        label={props.label}
        valueText={selectedChoice?.label}
        placeholder={t('common:choose')}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
