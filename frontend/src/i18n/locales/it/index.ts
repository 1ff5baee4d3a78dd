import { it as coreTexts } from '@kinbough/core/i18n/locales/it/index';
import account from './account.json';
import books from './books.json';
import chartEditor from './chartEditor.json';
import checks from './checks.json';
import common from './common.json';
import duplicates from './duplicates.json';
import family from './family.json';
import history from './history.json';
import home from './home.json';
import household from './household.json';
import library from './library.json';
import media from './media.json';
import people from './people.json';
import person from './person.json';
import places from './places.json';
import publisher from './publisher.json';
import records from './records.json';
import reportViewer from './reportViewer.json';
import settings from './settings.json';
import sharing from './sharing.json';
import transfer from './transfer.json';
import treeView from './treeView.json';
import trees from './trees.json';
import welcome from './welcome.json';

export const it = {
  ...coreTexts,
  account,
  books,
  chartEditor,
  checks,
  common,
  duplicates,
  family,
  history,
  home,
  household,
  library,
  media,
  people,
  person,
  places,
  publisher,
  records,
  reportViewer,
  settings,
  sharing,
  transfer,
  treeView,
  trees,
  welcome,
};
