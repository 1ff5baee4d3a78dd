import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

const Track = styled.View`
  height: 8px;
  border-radius: 4px;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Fill = styled.View`
  height: 8px;
  background-color: ${({ theme }) => theme.colors.gold};
`;

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  // Phones convert `aria-valuenow` to an integer, which fails for the NaN of an empty job.
  const percent = Number.isNaN(fraction) ? 0 : Math.round(Math.min(1, fraction) * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Fill style={{ width: `${percent}%` }} />
    </Track>
  );
}
