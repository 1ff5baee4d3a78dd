import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { RADII, SPACING, tintColor, type ColorName } from '@/theme/theme';
import { Text } from './Text';

const Frame = styled.View<{ $color: ColorName }>`
  padding: 2px ${SPACING.sm}px;
  border-radius: ${RADII.md}px;
  border: 1px solid ${({ theme, $color }) => tintColor(theme.colors[$color], 0.5)};
  background-color: ${({ theme, $color }) => tintColor(theme.colors[$color], $color === 'destructive' ? 1 : 0.15)};
`;

/** A small tinted tag. The `destructive` colour gives the solid red of an unread count. */
export function Badge({
  label,
  color = 'gold',
}: {
  label: string;
  color?: ColorName;
}): ReactElement {
  return (
    <Frame $color={color}>
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.3}
        color={color === 'destructive' ? 'onDestructive' : 'text'}
      >
        {label}
      </Text>
    </Frame>
  );
}
