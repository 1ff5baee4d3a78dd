import type { Feature } from '@/navigation/routes';
import { SpreadsheetImportScreen, SpreadsheetIntoTreeScreen } from './spreadsheet-import';

declare module '@/navigation/routes' {
  interface RouteParams {
    SpreadsheetImport: undefined;
    SpreadsheetIntoTree: { treeId: string };
  }
}

export const spreadsheetFeature: Feature = {
  screens: {
    SpreadsheetImport: { getComponent: () => SpreadsheetImportScreen, path: 'import-spreadsheet' },
    SpreadsheetIntoTree: {
      getComponent: () => SpreadsheetIntoTreeScreen,
      path: 'tree/:treeId/import-spreadsheet',
      parent: 'More',
    },
  },
  menuItems: [
    {
      group: 'adding',
      titleKey: 'household:spreadsheet.title',
      icon: 'grid-outline',
      color: 'success',
      minimumRole: 'editor',
      openScreen: (navigation, treeId) => navigation.navigate('SpreadsheetIntoTree', { treeId }),
    },
  ],
};
