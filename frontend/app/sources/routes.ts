import type { Feature } from '@/navigation/routes';
import { SourceScreen } from './source';
import { SourceEditorScreen } from './source-editor';
import { SourcesScreen } from './sources';

declare module '@/navigation/routes' {
  interface RouteParams {
    Sources: { treeId: string };
    Source: { treeId: string; sourceId: string };
    SourceEditor: { treeId: string; sourceId?: string };
  }
}

export const sourcesFeature: Feature = {
  screens: {
    Sources: { getComponent: () => SourcesScreen, path: 'tree/:treeId/sources', parent: 'More' },
    Source: {
      getComponent: () => SourceScreen,
      path: 'tree/:treeId/source/:sourceId',
      parent: 'Sources',
    },
    SourceEditor: {
      getComponent: () => SourceEditorScreen,
      path: 'tree/:treeId/edit-source/:sourceId?',
      parent: 'Source',
      isEditor: true,
    },
  },
  menuItems: [
    {
      group: 'records',
      titleKey: 'library:sources.title',
      icon: 'library-outline',
      color: 'info',
      openScreen: (navigation, treeId) => navigation.navigate('Sources', { treeId }),
    },
  ],
};
