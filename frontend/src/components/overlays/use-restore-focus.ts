import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/**
 * In the browser, returns the keyboard focus on unmount to the control that had it before the first
 * render. react-native-web's modal records that control only after an `autoFocus` field took over.
 */
export function useRestoreFocus(): void {
  const [opener] = useState(() =>
    Platform.OS === 'web' ? (document.activeElement as HTMLElement | null) : null,
  );
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
}
