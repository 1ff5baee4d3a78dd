import { useIsFocused } from '@react-navigation/native';
import {
  Fragment,
  useEffect,
  useRef,
  type KeyboardEvent,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Platform } from 'react-native';

function WebFocusScope({ children }: PropsWithChildren): ReactElement {
  const isActive = useIsFocused();
  const activatedControl = useRef<HTMLElement>(null);

  const recordActivation = ({ key, target }: KeyboardEvent): void => {
    activatedControl.current = key === 'Enter' || key === ' ' ? (target as HTMLElement) : null;
  };
  const clearActivation = (): void => {
    activatedControl.current = null;
  };

  useEffect(() => {
    if (isActive) activatedControl.current?.focus({ preventScroll: true });
  }, [isActive]);

  return (
    <div
      inert={!isActive}
      style={{ display: 'contents' }}
      onKeyDownCapture={recordActivation}
      onPointerDownCapture={clearActivation}
    >
      {children}
    </div>
  );
}

/**
 * In the browser, keeps the Tab key out of a covered screen and returns the keyboard focus to the
 * control that led away from it. On phones the native screen containers manage the focus.
 */
export const FocusScope = Platform.OS === 'web' ? WebFocusScope : Fragment;
