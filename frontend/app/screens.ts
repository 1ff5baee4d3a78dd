import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import mapValues from 'lodash/mapValues';
import type { RouteName, ScreenDefinition, StackParamList } from '@/navigation/routes';
import { FEATURES } from './features';
import { TAB_DEFINITIONS } from './tabs/tab-definitions';

export const SCREENS = FEATURES.flatMap(({ screens }) => Object.entries(screens)) as [
  RouteName,
  ScreenDefinition<RouteName>,
][];

/** Maps browser addresses and deep links to screens. */
export function createLinkingOptions(): LinkingOptions<StackParamList> {
  const screens: Record<string, string | object> = {
    ...Object.fromEntries(SCREENS.map(([name, { path }]) => [name, path])),
    TreeTabs: { path: 'tree/:treeId', screens: mapValues(TAB_DEFINITIONS, 'path') },
  };
  return {
    prefixes: [createURL('/')],
    config: { screens },
    // A link's fragment holds a secret, which must not become part of the navigation state.
    getStateFromPath: (path, options) => getStateFromPath(path.split('#')[0], options),
  };
}
