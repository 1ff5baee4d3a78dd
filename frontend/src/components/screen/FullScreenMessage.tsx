import type { ComponentProps, ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { EmptyState } from '@/components/ui/EmptyState';

/** Replaces a screen that cannot be shown. It needs neither navigation nor the store. */
export function FullScreenMessage(props: ComponentProps<typeof EmptyState>): ReactElement {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.page }}>
      <EmptyState {...props} />
    </SafeAreaView>
  );
}
