import type { ReactElement } from 'react';
import { useSettings } from '@/state/settings';
import { WelcomeScreen } from '../auth/welcome';
import { TreesScreen } from './trees';

/** The bottom of the stack: Welcome on first use, and the list of trees afterwards. */
export function StartScreen(): ReactElement {
  return useSettings((settings) => settings.hasSeenWelcome) ? <TreesScreen /> : <WelcomeScreen />;
}
