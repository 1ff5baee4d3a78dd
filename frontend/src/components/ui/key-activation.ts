import type { KeyboardEvent } from 'react';
import { Platform, type Role } from 'react-native';

/** The standard activation keys that react-native-web ignores for these roles. */
const UNHANDLED_KEYS: Partial<Record<Role, string>> = {
  checkbox: ' ',
  radio: ' ',
  switch: ' ',
  link: 'Enter',
};

function clickOnActivationKey(event: KeyboardEvent<HTMLElement>): void {
  const control = event.currentTarget;
  if (event.key !== UNHANDLED_KEYS[control.role as Role]) return;
  event.preventDefault();
  if (!event.repeat) control.click();
}

/** Spread into a Pressable, so that the keyboard operates it like the browser's own controls. */
export const KEY_ACTIVATION_PROPS: object =
  Platform.OS === 'web' ? { onKeyDown: clickOnActivationKey } : {};
