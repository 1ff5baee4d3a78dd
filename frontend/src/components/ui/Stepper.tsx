import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row $gap="xs">
      <Text style={{ flex: 1 }}>{label}</Text>
      <IconButton
        icon="remove-circle-outline"
        size={30}
        label={t('common:decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text aria-live="polite" variant="heading" align="center" style={{ minWidth: 36 }}>
        {value}
      </Text>
      <IconButton
        icon="add-circle-outline"
        size={30}
        label={t('common:increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}
