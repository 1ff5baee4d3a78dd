import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { useContentMargin } from '@/components/screen/content-style';
import { ScreenBoundary } from '@/components/screen/ScreenBoundary';
import { Icon } from '@/components/ui/Icon';
import { useTree } from '@/hooks/use-tree';
import type { TabParamList } from '@/navigation/routes';
import { cancelConfirmations } from '@/state/overlays';
import { TEXT_STYLES } from '@/theme/theme';
import { FEATURES } from '../features';
import { MoreScreen } from './more';
import { TAB_DEFINITIONS } from './tab-definitions';

type TabName = keyof TabParamList;

const TAB_BAR_HEIGHT = 56;

/** Lets "Relatórios" and "Personnes" extend into a tab's padding, which has no option. */
const MIN_LABEL_WIDTH = 62;
const MAX_NARROW_WINDOW_WIDTH = 440;

/** A browser's back button retraces every step, while Android's returns to the first tab. */
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_COMPONENT_GETTERS: Record<TabName, () => ComponentType> = Object.assign(
  { More: () => MoreScreen },
  ...FEATURES.map(({ tabs }) => tabs),
);

const TAB_NAMES = (Object.keys(TAB_DEFINITIONS) as TabName[]).filter(
  (name) => name in TAB_COMPONENT_GETTERS,
);

export function TreeTabs(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom, left, right } = useSafeAreaInsets();
  const contentMargin = useContentMargin();
  const paddingHorizontal = contentMargin + Math.max(left, right);
  const isNarrow = useWindowDimensions().width <= MAX_NARROW_WINDOW_WIDTH;
  const tree = useTree();

  useEffect(() => () => tree.releaseGraph(), [tree]);

  return (
    <Tab.Navigator
      backBehavior={BACK_BEHAVIOR}
      screenListeners={{ focus: cancelConfirmations }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common:tabs.${route.name}`),
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingHorizontal },
        // Six larger labels would not fit a phone's width.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          ...(contentMargin > 0 ? TEXT_STYLES.label : { fontSize: 11, lineHeight: 14 }),
          // The navigator's default differs from the font of all other text in the browser.
          fontFamily: 'System',
          fontWeight: '500',
          minWidth: isNarrow ? MIN_LABEL_WIDTH : undefined,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_DEFINITIONS[route.name].icon}
            size={24}
            color={focused ? 'accent' : 'muted'}
          />
        ),
      })}
    >
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} name={name} getComponent={TAB_COMPONENT_GETTERS[name]} />
      ))}
    </Tab.Navigator>
  );
}
