import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useBarFontScale } from '@/hooks/use-bar-font-scale';
import { useGoBack } from '@/navigation/use-go-back';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/theme';
import { HelpButton } from './HelpButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** The key of this screen's help text; see `HelpButton`. */
  helpKey: string;
  /** `root` has a large title, `detail` a back arrow and `editor` a close cross. */
  variant?: 'root' | 'detail' | 'editor';
  /** Replaces the back arrow or close cross. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Spans the window, above a canvas that does. */
  isFullWidth?: boolean;
  /** Replaces going back. */
  onClose?: () => void;
}

const Bar = styled.View`
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.divider};
`;

const BarContent = styled.View<{ $isRoot: boolean }>`
  flex-direction: row;
  align-items: center;
  align-self: center;
  width: 100%;
  max-width: ${MAX_CONTENT_WIDTH}px;
  gap: ${SPACING.xs}px;
  padding: ${({ $isRoot }) => ($isRoot ? SPACING.md : SPACING.sm)}px ${SPACING.md}px;
  padding-left: ${({ $isRoot }) => ($isRoot ? SPACING.gutter : SPACING.sm)}px;
`;

export function ScreenHeader({
  title,
  subtitle,
  helpKey,
  variant = 'detail',
  leading,
  actions,
  isFullWidth,
  onClose,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const barFontScale = useBarFontScale();
  const isRoot = variant === 'root';
  const isEditor = variant === 'editor';
  const align = isEditor ? 'center' : 'left';
  const closeButton = (
    <IconButton
      icon={isEditor ? 'close' : 'arrow-back'}
      color="text"
      label={t(isEditor ? 'common:close' : 'common:back')}
      onPress={onClose ?? goBack}
    />
  );
  return (
    <Bar>
      <BarContent $isRoot={isRoot} style={isFullWidth && { maxWidth: '100%' }}>
        {leading ?? (!isRoot && closeButton)}
        {isEditor && <HelpButton helpKey={helpKey} />}
        <Column $fill $gap="none">
          <Text
            role="heading"
            variant={isRoot ? 'screenTitle' : 'heading'}
            align={align}
            numberOfLines={2}
            maxFontSizeMultiplier={barFontScale}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant={isRoot ? 'label' : 'caption'}
              color="muted"
              align={align}
              numberOfLines={2}
              maxFontSizeMultiplier={barFontScale}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions}
        {!isEditor && <HelpButton helpKey={helpKey} />}
      </BarContent>
    </Bar>
  );
}
