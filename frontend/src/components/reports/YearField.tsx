import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/TextField';

interface YearFieldProps {
  label: string;
  year: number | undefined;
  error?: string;
  onChange: (year: number | undefined) => void;
}

export function YearField({ year, onChange, ...props }: YearFieldProps): ReactElement {
  return (
    <TextField
      {...props}
      inputMode="numeric"
      maxLength={4}
      value={String(year ?? '')}
      onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')) || undefined)}
    />
  );
}
