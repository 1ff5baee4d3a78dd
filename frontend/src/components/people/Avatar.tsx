import type { Person, Sex } from '@kinbough/core/model/person';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SEX_COLORS } from '@/theme/theme';

export const SEX_ICONS: Record<Sex, IconName> = {
  m: 'male',
  f: 'female',
  x: 'male-female',
  u: 'person-outline',
};

const Ring = styled.View<{ $sex: Sex; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  border: ${({ $size }) => ($size > 60 ? 3 : 2)}px solid
    ${({ theme, $sex }) => theme.colors[SEX_COLORS[$sex]]};
  background-color: ${({ theme }) => theme.colors.page};
  align-items: center;
  justify-content: center;
  overflow: hidden;
`;

export function Avatar({ person, size = 48 }: { person: Person; size?: number }): ReactElement {
  return (
    <Ring $sex={person.sex} $size={size}>
      <Icon name={SEX_ICONS[person.sex]} size={size / 2} color={SEX_COLORS[person.sex]} />
    </Ring>
  );
}
