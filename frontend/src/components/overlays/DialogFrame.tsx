import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { BackHandler, Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { styled } from 'styled-components/native';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING, tintColor } from '@/theme/theme';
import { Scrim } from './Scrim';

interface DialogFrameProps extends PropsWithChildren {
  title: string;
  /** Called for Android's back button and the Escape key. */
  onCancel: () => void;
  onPressOutside?: () => void;
}

const Panel = styled.View`
  width: 100%;
  max-width: 340px;
  max-height: 85%;
  border-radius: ${RADII.dialog}px;
  border: 1px solid ${({ theme }) => tintColor(theme.colors.gold, 0.3)};
  background-color: ${({ theme }) => theme.colors.card};
`;

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.gutter },
  content: { padding: SPACING.section, gap: SPACING.lg },
});

/** Phones get a plain view: a native modal would block the share sheet that often follows a dialog. */
function NativeLayer({ onCancel, children }: DialogFrameProps): ReactElement {
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onCancel();
      return true;
    });
    return () => subscription.remove();
  }, [onCancel]);
  return (
    <View aria-modal onAccessibilityEscape={onCancel} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/** The browser gets a modal, which traps the keyboard focus. */
function WebLayer({ title, onCancel, children }: DialogFrameProps): ReactElement {
  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      {children}
    </Modal>
  );
}

const Layer = Platform.OS === 'web' ? WebLayer : NativeLayer;

export function DialogFrame({
  title,
  onCancel,
  onPressOutside,
  children,
}: DialogFrameProps): ReactElement {
  return (
    <Layer title={title} onCancel={onCancel}>
      <View style={styles.center}>
        <Scrim onPress={onPressOutside} />
        {/* The panel takes the first focus, so a second Enter cannot confirm a destructive action. */}
        <Panel tabIndex={-1}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            {children}
          </ScrollView>
        </Panel>
      </View>
    </Layer>
  );
}
