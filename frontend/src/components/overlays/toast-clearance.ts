import { NavigationContext } from '@react-navigation/native';
import max from 'lodash/max';
import omit from 'lodash/omit';
import { use, useEffect, useId } from 'react';
import { create } from 'zustand';

/** Clears the tab bar and the floating button or row of actions above it. */
export const DEFAULT_TOAST_CLEARANCE = 140;

const useClearancesById = create<Record<string, number>>(() => ({}));

/** Returns the toast's distance from the safe area's bottom: the largest that the focused screen requests. */
export function useToastClearance(): number {
  return useClearancesById(
    (clearances) => max(Object.values(clearances)) ?? DEFAULT_TOAST_CLEARANCE,
  );
}

/** Requests `clearance` points below the toast while the caller's screen is focused. */
export function useRequestToastClearance(clearance: number): void {
  const id = useId();
  // `useFocusEffect` would throw in the screens that render outside the navigator.
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (!navigation) return undefined;
    const addRequest = (): void => useClearancesById.setState({ [id]: clearance });
    const removeRequest = (): void =>
      useClearancesById.setState((clearances) => omit(clearances, id), true);
    if (navigation.isFocused()) addRequest();
    const unsubscribeFromFocus = navigation.addListener('focus', addRequest);
    const unsubscribeFromBlur = navigation.addListener('blur', removeRequest);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromBlur();
      removeRequest();
    };
  }, [navigation, id, clearance]);
}
