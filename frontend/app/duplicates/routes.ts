import type { MergeableKind } from '@kinbough/core/matching/find-duplicates';
import type { Feature } from '@/navigation/routes';
import { DuplicatesScreen } from './duplicates';
import { ImportIntoTreeScreen } from './import-into-tree';
import { MergeScreen } from './merge';
import { MergeResultScreen } from './merge-result';

declare module '@/navigation/routes' {
  interface RouteParams {
    Duplicates: { treeId: string };
    Merge: { treeId: string; leftId: string; rightId: string; kind?: MergeableKind };
    MergeResult: { treeId: string; personId: string };
    ImportIntoTree: { treeId: string };
  }
}

export const duplicatesFeature: Feature = {
  screens: {
    Duplicates: {
      getComponent: () => DuplicatesScreen,
      path: 'tree/:treeId/duplicates',
      parent: 'More',
    },
    Merge: {
      getComponent: () => MergeScreen,
      path: 'tree/:treeId/merge/:leftId/:rightId',
      parent: 'Duplicates',
    },
    MergeResult: {
      getComponent: () => MergeResultScreen,
      path: 'tree/:treeId/merged/:personId',
      parent: 'Duplicates',
    },
    ImportIntoTree: {
      getComponent: () => ImportIntoTreeScreen,
      path: 'tree/:treeId/import',
      parent: 'More',
    },
  },
  menuItems: [
    {
      group: 'tools',
      titleKey: 'duplicates:title',
      icon: 'git-compare-outline',
      color: 'teal',
      openScreen: (navigation, treeId) => navigation.navigate('Duplicates', { treeId }),
    },
    {
      group: 'adding',
      titleKey: 'duplicates:import.title',
      icon: 'git-merge-outline',
      color: 'accent',
      minimumRole: 'editor',
      openScreen: (navigation, treeId) => navigation.navigate('ImportIntoTree', { treeId }),
    },
  ],
};
