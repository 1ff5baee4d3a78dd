import type { Feature } from '@/navigation/routes';
import { FamilyEditorScreen } from './family-editor';

declare module '@/navigation/routes' {
  interface RouteParams {
    FamilyEditor: { treeId: string; familyId: string };
  }
}

export const familyFeature: Feature = {
  screens: {
    FamilyEditor: {
      getComponent: () => FamilyEditorScreen,
      path: 'tree/:treeId/edit-family/:familyId',
      parent: 'People',
      isEditor: true,
    },
  },
};
