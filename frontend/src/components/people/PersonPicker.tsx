import type { Person } from '@kinbough/core/model/person';
import type { ReactElement } from 'react';
import { RecordPicker } from '@/components/overlays/RecordPicker';
import type { SheetControl } from '@/components/overlays/Sheet';
import { PersonRow } from './PersonRow';

interface PersonPickerProps extends SheetControl {
  title: string;
  onPick: (person: Person) => void;
  excludedIds?: string[];
  renderHeader?: (search: string) => ReactElement;
}

export function PersonPicker({
  onPick,
  excludedIds = [],
  ...props
}: PersonPickerProps): ReactElement {
  const pickPerson = (person: Person): void => {
    props.onClose();
    onPick(person);
  };
  return (
    <RecordPicker
      {...props}
      kind="person"
      renderRow={(person) =>
        excludedIds.includes(person.id) ? null : (
          <PersonRow person={person} trailing={null} onPress={() => pickPerson(person)} />
        )
      }
    />
  );
}
