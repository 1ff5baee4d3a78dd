import type { Feature } from '@/navigation/routes';
import { ChartEditorScreen } from './chart-editor';
import { ChartExportScreen } from './chart-export';
import { ChartsScreen } from './charts';

declare module '@/navigation/routes' {
  interface RouteParams {
    ChartEditor: { treeId: string; chartId: string };
    ChartExport: { treeId: string; chartId: string };
  }
}

export const chartsFeature: Feature = {
  screens: {
    ChartEditor: {
      getComponent: () => ChartEditorScreen,
      path: 'tree/:treeId/chart/:chartId',
      parent: 'Charts',
    },
    ChartExport: {
      getComponent: () => ChartExportScreen,
      path: 'tree/:treeId/chart/:chartId/export',
      parent: 'ChartEditor',
    },
  },
  tabs: { Charts: () => ChartsScreen },
};
