import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';
import { SPACING } from '@/theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

const Frame = styled.View`
  flex-grow: 1;
  align-self: center;
  align-items: center;
  justify-content: center;
  width: 100%;
  max-width: 400px;
  gap: ${SPACING.sm}px;
  padding: ${SPACING.xl}px ${SPACING.gutter}px;
`;

const Actions = styled.View`
  align-self: stretch;
  gap: ${SPACING.md}px;
  margin-top: ${SPACING.lg}px;
`;

/** Says why there is nothing to show. `children` are the buttons for what to do next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    // Large text and landscape phones make it taller than the screen.
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <Frame>
        <Icon name={icon} size={68} color="connector" />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center" style={{ alignSelf: 'stretch' }}>
            {message}
          </Text>
        ) : null}
        {children ? <Actions>{children}</Actions> : null}
      </Frame>
    </ScrollView>
  );
}
