import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import uniqueId from 'lodash/uniqueId';

/** A browser can refuse the wake lock, and the work then runs without it. */
function ignoreRefusal(): void {}

/** Keeps the screen from locking, which would suspend the app. Returns a function that releases the lock. */
export function keepScreenAwake(): () => void {
  const tag = uniqueId('job');
  const activation = activateKeepAwakeAsync(tag).catch(ignoreRefusal);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
}
