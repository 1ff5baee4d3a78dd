import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/theme/theme';

export type TabParamList = {
  Tree: { view?: 'home' | 'tree' | '3d'; focusId?: string } | undefined;
  People: undefined;
  Charts: undefined;
  Reports: undefined;
  Research: { personId?: string } | undefined;
  More: undefined;
};

/**
 * The parameters of every stack screen. Each feature's `routes.ts` adds its own by declaration
 * merging. They appear in the browser's address, so they are ids and short strings, never names.
 */
export interface RouteParams {
  TreeTabs: { treeId: string } & Partial<NavigatorScreenParams<TabParamList>>;
}

export type RouteName = keyof RouteParams;

export type StackParamList = { [Name in RouteName]: RouteParams[Name] };

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParamList, Name>;

export type TabProps<Name extends keyof TabParamList> = BottomTabScreenProps<TabParamList, Name>;

export type AppNavigation = NativeStackNavigationProp<StackParamList>;

export interface ScreenDefinition<Name extends RouteName> {
  /** Metro inlines imports, so the screen's modules run only when this is first called. */
  getComponent: () => ComponentType<ScreenProps<Name>>;
  /** The address pattern. A `:treeId` parameter makes `useTree` available to the screen. */
  path: string;
  /**
   * Where Back leads when the screen was opened by its address. It defaults to the Tree tab, or to
   * Trees for a screen without a `:treeId`. A parent is skipped if the address lacks its parameters.
   */
  parent?: RouteName | keyof TabParamList;
  /** Editors slide up from the bottom. */
  isEditor?: boolean;
}

export const MENU_GROUPS = ['records', 'tools', 'sharing', 'adding', 'app'] as const;

/** A row of the More tab. */
interface MenuItem {
  group: (typeof MENU_GROUPS)[number];
  titleKey: string;
  icon: IconName;
  color: ColorName;
  minimumRole?: 'editor' | 'owner';
  openScreen(navigation: AppNavigation, treeId: string): void;
}

/** What one subject contributes to navigation. */
export interface Feature {
  screens: { [Name in RouteName]?: ScreenDefinition<Name> };
  tabs?: { [Name in keyof TabParamList]?: () => ComponentType<TabProps<Name>> };
  menuItems?: MenuItem[];
}

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Returns to the tabs and centres the interactive tree on `focusId`. */
export function showPersonInTree(navigation: AppNavigation, treeId: string, focusId: string): void {
  navigation.navigate(
    'TreeTabs',
    { treeId, screen: 'Tree', params: { view: 'tree', focusId } },
    { pop: true },
  );
}
