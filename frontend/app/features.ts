import type { Feature } from '@/navigation/routes';
import { peopleFeature } from './people/routes';
import { settingsFeature } from './settings/routes';
import { treesFeature } from './trees/routes';

/** Every subject of the app. The order is that of the rows within each group of the More tab. */
export const FEATURES: Feature[] = [treesFeature, peopleFeature, settingsFeature];
