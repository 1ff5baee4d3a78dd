import type { Feature } from '@/navigation/routes';
import { mediaFeature } from './media/routes';
import { peopleFeature } from './people/routes';
import { placesFeature } from './places/routes';
import { settingsFeature } from './settings/routes';
import { sourcesFeature } from './sources/routes';
import { todosFeature } from './todos/routes';
import { transferFeature } from './transfer/routes';
import { treeDetailsFeature } from './tree-details/routes';
import { treesFeature } from './trees/routes';

/** Every subject of the app. The order is that of the rows within each group of the More tab. */
export const FEATURES: Feature[] = [
  treesFeature,
  peopleFeature,
  placesFeature,
  sourcesFeature,
  mediaFeature,
  todosFeature,
  treeDetailsFeature,
  transferFeature,
  settingsFeature,
];
