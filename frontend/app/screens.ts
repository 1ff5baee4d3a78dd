import type { RouteName, ScreenDefinition } from '@/navigation/routes';
import { FEATURES } from './features';

export const SCREENS = FEATURES.flatMap(({ screens }) => Object.entries(screens)) as [
  RouteName,
  ScreenDefinition<RouteName>,
][];
