import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { useContentMargin } from '@/components/screen/content-style';
import { RADII, SPACING, tintColor, type ColorName } from '@/theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  icon?: IconName;
  color?: ColorName;
  action?: ReactNode;
  /** Spans the screen without rounded corners. */
  isFullWidth?: boolean;
}

const Frame = styled.View<{ $color: ColorName; $isFullWidth?: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.sm}px;
  border-radius: ${({ $isFullWidth }) => ($isFullWidth ? 0 : RADII.md)}px;
  background-color: ${({ theme, $color }) => tintColor(theme.colors[$color === 'accent' ? 'gold' : $color], 0.14)};
`;

export function Banner({
  message,
  icon = 'information-circle-outline',
  color = 'accent',
  action,
  isFullWidth,
}: BannerProps): ReactElement {
  const contentMargin = useContentMargin();
  const paddingHorizontal = isFullWidth ? contentMargin + SPACING.gutter : SPACING.md;
  return (
    <Frame $color={color} $isFullWidth={isFullWidth} style={{ paddingHorizontal }}>
      <Icon name={icon} size={18} color={color} />
      <Text
        aria-live="polite"
        variant="detail"
        color={color === 'accent' ? 'accent' : 'text'}
        style={{ flex: 1, paddingVertical: 10 }}
      >
        {message}
      </Text>
      {action}
    </Frame>
  );
}
