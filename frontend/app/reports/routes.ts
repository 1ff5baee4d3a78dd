import type { ReportTypeId } from '@kinbough/core/reports/catalogue';
import type { Feature } from '@/navigation/routes';
import { ReportScreen } from './report';
import { ReportsScreen } from './reports';

declare module '@/navigation/routes' {
  interface RouteParams {
    /** Opens the saved `reportId`, the unsaved `draftId`, or else a new report of `type` about `personId` or the home person. */
    Report: {
      treeId: string;
      reportId?: string;
      draftId?: string;
      type?: ReportTypeId;
      personId?: string;
    };
  }
}

export const reportsFeature: Feature = {
  screens: {
    Report: { getComponent: () => ReportScreen, path: 'tree/:treeId/report', parent: 'Reports' },
  },
  tabs: { Reports: () => ReportsScreen },
};
