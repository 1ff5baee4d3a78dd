import { css, styled } from 'styled-components/native';
import { RADII, SPACING } from '@/theme/theme';

interface StackProps {
  $gap?: keyof typeof SPACING | 'none';
  /** Takes the remaining space of the parent. */
  $fill?: boolean;
}

const stackStyles = css<StackProps>`
  gap: ${({ $gap = 'md' }) => ($gap === 'none' ? 0 : SPACING[$gap])}px;
  ${({ $fill }) => ($fill ? 'flex: 1; min-width: 0px;' : '')}
`;

export const cardStyles = css`
  background-color: ${({ theme }) => theme.colors.card};
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${RADII.md}px;
`;

export const Column = styled.View<StackProps>`
  ${stackStyles}
`;

export const Row = styled.View<
  StackProps & { $align?: 'center' | 'flex-start' | 'flex-end' | 'stretch'; $wrap?: boolean }
>`
  ${stackStyles}
  flex-direction: row;
  align-items: ${({ $align = 'center' }) => $align};
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
`;

export const Card = styled.View<StackProps>`
  ${stackStyles}
  ${cardStyles}
  padding: ${SPACING.lg}px;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;
