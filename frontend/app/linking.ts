import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { addEventListener, clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import compact from 'lodash/compact';
import mapValues from 'lodash/mapValues';
import type { StackParamList } from '@/navigation/routes';
import { addParentRoutes } from './parent-routes';
import { SCREENS } from './screens';
import { TAB_DEFINITIONS } from './tabs/tab-definitions';

/** Maps browser addresses, `kinbough://` links and universal links under `appUrl` to screens. */
export function createLinkingOptions(appUrl?: string): LinkingOptions<StackParamList> {
  const screens: Record<string, string | object> = {
    ...Object.fromEntries(SCREENS.map(([name, { path }]) => [name, path])),
    TreeTabs: { path: 'tree/:treeId', screens: mapValues(TAB_DEFINITIONS, 'path') },
  };
  return {
    prefixes: compact([createURL('/'), appUrl]),
    config: { screens },

    // React Native's initial URL misses a link that brings back a task whose process Android killed.
    // A handled link is cleared, or the next activity in this process would open it again.
    getInitialURL() {
      const url = getLinkingURL();
      clearInitialURL();
      return url;
    },
    subscribe(listener) {
      const subscription = addEventListener('url', ({ url }) => {
        clearInitialURL();
        listener(url);
      });
      return () => subscription.remove();
    },

    getStateFromPath(path, options) {
      // A link's fragment holds a secret, which must not become part of the navigation state.
      const state = getStateFromPath(path.split('#')[0], options);
      return state && { routes: addParentRoutes(state.routes[0]) };
    },
    // In a running app a link opens over the current screens, so that no open form is closed.
    getActionFromState: ({ routes }, options) =>
      getActionFromState({ routes: routes.slice(-1) }, options),
  };
}
