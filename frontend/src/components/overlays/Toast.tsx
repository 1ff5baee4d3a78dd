import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { hideToast, type ToastRequest } from '@/state/overlays';
import { RADII, SPACING, tintColor } from '@/theme/theme';
import { SlideIn } from './SlideIn';
import { useToastClearance } from './toast-clearance';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

/** Clears the header. The toast moves there while a sheet or the keyboard takes the bottom. */
const TOP_CLEARANCE = 66;

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    padding: SPACING.sm,
    borderRadius: RADII.dialog,
    borderWidth: 1,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.md,
  },
});

/** Announces `toast` and hides it after its duration. `Toast` cannot, as it remounts in each sheet that opens. */
export function useToastTimeout(toast: ToastRequest | undefined): void {
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
}

export function Toast({
  toast,
  isInSheet,
}: {
  toast: ToastRequest;
  isInSheet: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const bottomClearance = useToastClearance();
  const isAtTop = useIsKeyboardVisible() || isInSheet;
  const position = isAtTop ? { top: top + TOP_CLEARANCE } : { bottom: bottom + bottomClearance };
  const { message, action } = toast;

  return (
    <View role="status" style={[styles.layer, position]}>
      <SlideIn
        fromY={isAtTop ? -24 : 24}
        style={[
          styles.toast,
          {
            backgroundColor: colors.toast,
            borderColor: colors.gold,
            boxShadow: `0 6px 20px ${tintColor(colors.onGold, 0.3)}`,
          },
        ]}
      >
        <Touchable onPress={hideToast} style={styles.message}>
          <IconDisc name="checkmark" color="success" size={40} />
          <Text variant="strongLabel">{message}</Text>
        </Touchable>
        {action && (
          <Button
            isPill
            variant="link"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </SlideIn>
    </View>
  );
}
