import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useBottomInset } from '@/components/screen/content-style';
import { Column } from '@/components/ui/layout';
import { SPACING, tintColor } from '@/theme/theme';

interface CanvasLayoutProps extends PropsWithChildren {
  toolbar?: ReactNode;
  panel: ReactNode;
  /** A new key scrolls the panel back to its top. Without one the panel is closed. */
  panelKey: string | undefined;
  /** On a narrow screen with a toolbar, these give way to an open panel. */
  actions: ReactNode;
}

const SIDEBAR_WIDTH = 380;

export function useHasSidebar(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width >= 1.7 * SIDEBAR_WIDTH;
}

/** Keeps the chart in view beside its controls on a wide screen, and above them on a narrow one. */
export function CanvasLayout({
  toolbar,
  panel,
  panelKey,
  actions,
  children,
}: CanvasLayoutProps): ReactElement {
  const { colors } = useTheme();
  const hasSidebar = useHasSidebar();
  const paddingBottom = useBottomInset();
  const borderColor = colors.border;
  return (
    <View style={{ flex: 1, flexDirection: hasSidebar ? 'row' : 'column' }}>
      <Column $fill $gap="none" style={{ backgroundColor: tintColor(colors.muted, 0.22) }}>
        {children}
      </Column>
      <View style={[hasSidebar ? styles.sidebar : styles.drawer, { borderColor, paddingBottom }]}>
        {hasSidebar && toolbar}
        {panelKey ? (
          <ScrollView
            key={panelKey}
            keyboardShouldPersistTaps="handled"
            style={[hasSidebar ? styles.sidePanel : styles.bottomPanel, { borderColor }]}
            contentContainerStyle={styles.panelContent}
          >
            {panel}
          </ScrollView>
        ) : null}
        {(hasSidebar || !panelKey || !toolbar) && <View style={styles.actions}>{actions}</View>}
        {!hasSidebar && toolbar}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: SIDEBAR_WIDTH, borderLeftWidth: 1, justifyContent: 'space-between' },
  drawer: { maxHeight: '56%', borderTopWidth: 1 },
  sidePanel: { borderTopWidth: 1, borderBottomWidth: 1 },
  bottomPanel: { borderBottomWidth: 1 },
  panelContent: { padding: SPACING.lg, gap: SPACING.md },
  actions: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
