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
    Sources: { component: SourcesScreen, path: 'tree/:treeId/sources', parent: 'More' },
    Source: { component: SourceScreen, path: 'tree/:treeId/source/:sourceId', parent: 'Sources' },
    SourceEditor: {
      component: SourceEditorScreen,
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
