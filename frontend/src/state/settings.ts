import type { Language } from '@kinbough/core/i18n/languages';
import type { DateFormat } from '@kinbough/core/i18n/locale';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Settings {
  hasSeenWelcome: boolean;
  /** Some account has signed in since the app was installed. */
  hasSignedIn: boolean;
  /** The sample family, until the user keeps or removes it. */
  sampleTreeId?: string;
  theme: 'system' | 'light' | 'dark';
  language: Language | 'system';
  dateFormat: DateFormat;
  /** The author that new trees start with. */
  authorName: string;
  authorNote: string;
  /** The storage mode of new trees. */
  storageMode: 'local' | 'cloud';
  maskLivingInFiles: boolean;
  maskLivingOnWebsites: boolean;
}

const DEFAULT_SETTINGS: Settings = {
  hasSeenWelcome: false,
  hasSignedIn: false,
  theme: 'system',
  language: 'system',
  dateFormat: 'dayMonthName',
  authorName: '',
  authorNote: '',
  storageMode: 'local',
  maskLivingInFiles: false,
  maskLivingOnWebsites: true,
};

export const useSettings = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'kinbough.settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}
