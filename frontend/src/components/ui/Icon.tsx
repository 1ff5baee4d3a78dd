import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { tintColor, type ColorName } from '@/theme/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const Disc = styled.View<{ $size: number; $color: ColorName }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ theme, $color }) => tintColor(theme.colors[$color], 0.15)};
  align-items: center;
  justify-content: center;
`;

/** A decorative icon. The control around it carries the accessible label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

export function IconDisc({ name, size = 44, color = 'accent' }: IconProps): ReactElement {
  return (
    <Disc $size={size} $color={color}>
      <Icon name={name} size={size / 2} color={color} />
    </Disc>
  );
}
