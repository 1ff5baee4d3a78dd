import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SPACING } from '@/theme/theme';
import { useContentStyle } from './content-style';

/** The scrolling body of a screen. Its children are sections. */
export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  const contentStyle = useContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, { gap: SPACING.section }]}
    >
      {children}
    </ScrollView>
  );
}
