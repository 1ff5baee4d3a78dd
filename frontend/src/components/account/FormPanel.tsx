import type { PropsWithChildren, ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { IconDisc, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/theme';

const Frame = styled.View`
  align-self: center;
  width: 100%;
  max-width: 440px;
  gap: ${SPACING.lg}px;
`;

const Introduction = styled.View`
  align-items: center;
  gap: ${SPACING.md}px;
  padding: ${SPACING.sm}px 0px;
`;

/** The narrow column of an account form, under an icon and a line of explanation. */
export function FormPanel({
  icon,
  message,
  children,
}: PropsWithChildren<{ icon: IconName; message: string }>): ReactElement {
  return (
    <Frame>
      <Introduction>
        <IconDisc name={icon} size={72} />
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Introduction>
      {children}
    </Frame>
  );
}
