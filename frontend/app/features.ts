import type { Feature } from '@/navigation/routes';
import { accountFeature } from './account/routes';
import { authFeature } from './auth/routes';
import { chartsFeature } from './charts/routes';
import { booksFeature } from './books/routes';
import { checksFeature } from './checks/routes';
import { duplicatesFeature } from './duplicates/routes';
import { historyFeature } from './history/routes';
import { householdFeature } from './household/routes';
import { mediaFeature } from './media/routes';
import { familyFeature } from './family/routes';
import { peopleFeature } from './people/routes';
import { personFeature } from './person/routes';
import { placesFeature } from './places/routes';
import { reportsFeature } from './reports/routes';
import { researchFeature } from './research/routes';
import { settingsFeature } from './settings/routes';
import { sharingFeature } from './sharing/routes';
import { sourcesFeature } from './sources/routes';
import { spreadsheetFeature } from './spreadsheet/routes';
import { todosFeature } from './todos/routes';
import { transferFeature } from './transfer/routes';
import { treeFeature } from './tree/routes';
import { treeDetailsFeature } from './tree-details/routes';
import { treesFeature } from './trees/routes';
import { websiteFeature } from './website/routes';

/** Every subject of the app. The order is that of the rows within each group of the More tab. */
export const FEATURES: Feature[] = [
  treesFeature,
  treeFeature,
  peopleFeature,
  personFeature,
  familyFeature,
  chartsFeature,
  reportsFeature,
  booksFeature,
  researchFeature,
  placesFeature,
  sourcesFeature,
  mediaFeature,
  todosFeature,
  treeDetailsFeature,
  householdFeature,
  checksFeature,
  duplicatesFeature,
  historyFeature,
  sharingFeature,
  websiteFeature,
  spreadsheetFeature,
  transferFeature,
  settingsFeature,
  authFeature,
  accountFeature,
];
