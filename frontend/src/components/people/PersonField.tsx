import { getDisplayName } from '@kinbough/core/model/names';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/layout';
import { PickerField } from '@/components/ui/PickerField';
import { useLocale } from '@/hooks/use-locale';
import { useRecord } from '@/hooks/use-record';
import { PersonPicker } from './PersonPicker';

interface PersonFieldProps {
  label: string;
  personId: string | undefined;
  onChange: (personId: string) => void;
  /** Makes the field optional and shows a button that empties it. */
  onClear?: () => void;
}

/** A form field that holds one person of the tree. */
export function PersonField({
  label,
  personId,
  onChange,
  onClear,
}: PersonFieldProps): ReactElement {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const person = useRecord('person', personId).data;
  return (
    <Row $align="flex-end" $gap="xs">
      <Column $fill $gap="none">
        <PickerField
          label={label}
          valueText={person ? getDisplayName(person, t) : undefined}
          placeholder={t('people:choosePerson')}
          onPress={() => setIsOpen(true)}
        />
        <PersonPicker
          title={label}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          onPick={({ id }) => onChange(id)}
        />
      </Column>
      {onClear && personId ? (
        <IconButton
          icon="close-circle-outline"
          color="muted"
          label={t('common:clearField', { label })}
          onPress={onClear}
        />
      ) : null}
    </Row>
  );
}
