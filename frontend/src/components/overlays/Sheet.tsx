import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useId,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useOverlays } from '@/state/overlays';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/theme/theme';
import { OverlayHost } from './OverlayHost';
import { Scrim } from './Scrim';
import { SlideIn } from './SlideIn';
import { useRestoreFocus } from './use-restore-focus';

export interface SheetControl {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends PropsWithChildren, SheetControl {
  title: string;
  /** Gives the sheet a fixed height and no scroll view, for content that is a list itself. */
  hasList?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** iOS only: called once the sheet has closed, when another modal can be presented. */
  onDismiss?: () => void;
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    maxWidth: 640,
    maxHeight: '88%',
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  centeredContainer: { justifyContent: 'center' },
  centeredPanel: {
    borderRadius: RADII.sheet,
    borderBottomWidth: 1,
    paddingBottom: 0,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.md,
    paddingLeft: SPACING.gutter,
  },
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter, gap: SPACING.md },
});

function SheetContent({ title, hasList, footer, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetId = useId();
  const isCentered = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  const navigation = useContext(NavigationContext);
  useRestoreFocus();

  // The browser's back button and deep links blur a screen without unmounting its modal.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  useEffect(() => {
    useOverlays.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useOverlays.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
  }, [sheetId]);

  return (
    <GestureHandlerRootView>
      <OverlayHost sheetId={sheetId}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.container,
            isCentered && styles.centeredContainer,
            { paddingTop: insets.top },
          ]}
        >
          <Scrim onPress={onClose} />
          <SlideIn
            fromY={48}
            style={[
              styles.panel,
              hasList && { flex: 1 },
              {
                backgroundColor: colors.page,
                borderColor: colors.border,
                paddingBottom: insets.bottom,
              },
              isCentered && styles.centeredPanel,
            ]}
          >
            <View style={styles.header}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              <IconButton icon="close" color="text" label={t('common:close')} onPress={onClose} />
            </View>
            {hasList ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer ? (
              <View style={[styles.content, { paddingTop: SPACING.sm }]}>{footer}</View>
            ) : null}
          </SlideIn>
        </KeyboardAvoidingView>
      </OverlayHost>
    </GestureHandlerRootView>
  );
}

/** A bottom sheet, centred in a wide window. On iOS a second sheet can open only from inside the first one's children. */
export function Sheet(props: SheetProps): ReactElement {
  // Android sends its back button to the modal, never to the `BackHandler` of a dialog inside it.
  const closeTopmostOverlay = (): void => {
    const { dialogs, progress } = useOverlays.getState();
    if (dialogs.length > 0) dialogs[0].close();
    else if (progress) progress.cancel();
    else props.onClose();
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={props.title}
      visible={props.isOpen}
      onRequestClose={closeTopmostOverlay}
      onDismiss={props.onDismiss}
    >
      <SheetContent {...props} />
    </Modal>
  );
}
