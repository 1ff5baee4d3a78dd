import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { CloudNotices } from '@/components/sync/CloudNotices';
import { Column } from '@/components/ui/layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The frame of every screen: safe areas, keyboard avoidance, the header and its help button. */
export function Screen({
  children,
  ...headerProps
}: PropsWithChildren<ScreenHeaderProps>): ReactElement {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{
        flex: 1,
        backgroundColor: colors.page,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <ScreenHeader {...headerProps} />
      <CloudNotices title={headerProps.title} isEditor={headerProps.variant === 'editor'} />
      <Column $fill $gap="none">
        {children}
      </Column>
    </KeyboardAvoidingView>
  );
}
