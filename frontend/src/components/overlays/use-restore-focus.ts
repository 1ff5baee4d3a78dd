import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** The focus targets of the mounted sheets, bottom sheet first. */
const mountedTargets = new Set<HTMLElement[]>();

/**
 * In the browser, returns the keyboard focus on unmount to the control that had it before the first
 * render. react-native-web's modal records that control only after an `autoFocus` field took over.
 * If the control was in a menu that has closed since, the focus goes to that menu's opener.
 */
export function useRestoreFocus(): void {
  const [targets] = useState(() =>
    Platform.OS === 'web' ? [...mountedTargets, document.activeElement as HTMLElement].flat() : [],
  );
  useEffect(() => {
    mountedTargets.add(targets);
    return () => {
      mountedTargets.delete(targets);
      targets
        .filter(({ isConnected }) => isConnected)
        .at(-1)
        ?.focus({ preventScroll: true });
    };
  }, [targets]);
}
