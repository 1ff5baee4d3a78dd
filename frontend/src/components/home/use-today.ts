import { getLocalDay } from '@kinbough/core/anniversaries/upcoming';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns today's Julian day number. It is read again when the app returns to the foreground. */
export function useToday(): number {
  return useSyncExternalStore(subscribeToAppState, () => getLocalDay(new Date()));
}
