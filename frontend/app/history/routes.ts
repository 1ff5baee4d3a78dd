import type { Feature } from '@/navigation/routes';
import { HistoryScreen } from './history';
import { HistoryEditScreen } from './history-edit';
import { TrashScreen } from './trash';

declare module '@/navigation/routes' {
  interface RouteParams {
    History: { treeId: string; recordId?: string };
    HistoryEdit: { treeId: string; editId: string };
    Trash: { treeId: string };
  }
}

export const historyFeature: Feature = {
  screens: {
    History: { getComponent: () => HistoryScreen, path: 'tree/:treeId/history', parent: 'More' },
    HistoryEdit: {
      getComponent: () => HistoryEditScreen,
      path: 'tree/:treeId/history/:editId',
      parent: 'History',
    },
    Trash: { getComponent: () => TrashScreen, path: 'tree/:treeId/trash', parent: 'More' },
  },
  menuItems: [
    {
      group: 'tools',
      titleKey: 'history:title',
      icon: 'time-outline',
      color: 'info',
      openScreen: (navigation, treeId) => navigation.navigate('History', { treeId }),
    },
    {
      group: 'tools',
      titleKey: 'history:trash.title',
      icon: 'trash-outline',
      color: 'muted',
      openScreen: (navigation, treeId) => navigation.navigate('Trash', { treeId }),
    },
  ],
};
