import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ItemCheckboxProps {
  label: string;
  value: boolean | undefined;
  onChange: (value: boolean) => void;
}

/** A compact checkbox for an option of one item in a list. */
export function ItemCheckbox({ label, value = false, onChange }: ItemCheckboxProps): ReactElement {
  const color = value ? 'accent' : 'secondary';
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={{ flex: 1 }}
    >
      <Row $gap="sm">
        <Icon name={value ? 'checkbox' : 'square-outline'} color={color} />
        <Text variant="label" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
