import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { CONTENT_COLUMN_STYLE } from '@/components/screen/content-style';
import { RADII, SPACING, tintColor, type ColorName } from '@/theme/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

interface BannerProps {
  message: string;
  icon?: IconName;
  color?: ColorName;
  action?: ReactNode;
  /** Spans the screen without rounded corners. */
  isFullWidth?: boolean;
}

/** A full-width banner does not scroll, so larger text would leave the screen no room. */
const MAX_FULL_WIDTH_FONT_SCALE = 1.4;

const Frame = styled.View<{ $color: ColorName; $isFullWidth?: boolean }>`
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
  return (
    <Frame $color={color} $isFullWidth={isFullWidth}>
      <Row $gap="sm" style={isFullWidth ? CONTENT_COLUMN_STYLE : { paddingHorizontal: SPACING.md }}>
        <Icon name={icon} size={18} color={color} />
        <Text
          aria-live="polite"
          variant="detail"
          maxFontSizeMultiplier={isFullWidth ? MAX_FULL_WIDTH_FONT_SCALE : undefined}
          color={color === 'accent' ? 'accent' : 'text'}
          style={{ flex: 1, paddingVertical: 10 }}
        >
          {message}
        </Text>
        {action}
      </Row>
    </Frame>
  );
}
