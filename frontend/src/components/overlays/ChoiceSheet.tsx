import type { ReactElement } from 'react';
import type { ChoiceProps } from '@/components/ui/choice';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type SheetControl } from './Sheet';

export function ChoiceSheet<Value>({
  label,
  choices,
  value,
  onChange,
  isOpen,
  onClose,
}: ChoiceProps<Value> & SheetControl): ReactElement {
  return (
    <Sheet title={label} isOpen={isOpen} onClose={onClose}>
      <Column $gap="sm" role="radiogroup" aria-label={label}>
        {choices.map((choice) => (
          <ListRow
            key={String(choice.value)}
            role="radio"
            aria-checked={choice.value === value}
            title={choice.label}
            detail={choice.detail}
            icon={choice.icon}
            trailing={choice.value === value && <Icon name="checkmark" color="accent" />}
            onPress={() => {
              onClose();
              onChange(choice.value);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
