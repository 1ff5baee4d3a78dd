import type { Feature } from '@/navigation/routes';
import { AncestorDownloadScreen } from './ancestor-download';
import { RecordReviewScreen } from './record-review';
import { RecordSearchScreen } from './record-search';
import { ResearchScreen } from './research';

declare module '@/navigation/routes' {
  interface RouteParams {
    RecordSearch: { treeId: string; personId: string };
    RecordReview: { treeId: string; personId: string; externalId: string };
    AncestorDownload: { treeId: string; personId: string };
  }
}

export const researchFeature: Feature = {
  screens: {
    RecordSearch: {
      getComponent: () => RecordSearchScreen,
      path: 'tree/:treeId/research/:personId/search',
      parent: 'Research',
    },
    RecordReview: {
      getComponent: () => RecordReviewScreen,
      path: 'tree/:treeId/research/:personId/match/:externalId',
      parent: 'RecordSearch',
    },
    AncestorDownload: {
      getComponent: () => AncestorDownloadScreen,
      path: 'tree/:treeId/research/:personId/download',
      parent: 'Research',
    },
  },
  tabs: { Research: () => ResearchScreen },
};
