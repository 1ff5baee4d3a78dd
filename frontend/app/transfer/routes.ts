import type { Feature } from '@/navigation/routes';
import { BackupScreen } from './backup';
import { ExportScreen } from './export';
import { ImportReceiptScreen } from './import-receipt';

declare module '@/navigation/routes' {
  interface RouteParams {
    Backup: { treeId: string };
    Export: { treeId: string };
    ImportReceipt: { treeId: string };
  }
}

export const transferFeature: Feature = {
  screens: {
    Backup: { getComponent: () => BackupScreen, path: 'tree/:treeId/backup', parent: 'More' },
    Export: { getComponent: () => ExportScreen, path: 'tree/:treeId/export', parent: 'More' },
    ImportReceipt: { getComponent: () => ImportReceiptScreen, path: 'tree/:treeId/import-receipt' },
  },
  menuItems: [
    {
      group: 'sharing',
      titleKey: 'transfer:export.title',
      icon: 'share-outline',
      color: 'info',
      openScreen: (navigation, treeId) => navigation.navigate('Export', { treeId }),
    },
    {
      group: 'sharing',
      titleKey: 'transfer:backup.title',
      icon: 'archive-outline',
      color: 'success',
      openScreen: (navigation, treeId) => navigation.navigate('Backup', { treeId }),
    },
    {
      group: 'adding',
      titleKey: 'transfer:receipt.title',
      icon: 'receipt-outline',
      color: 'muted',
      minimumRole: 'editor',
      openScreen: (navigation, treeId) => navigation.navigate('ImportReceipt', { treeId }),
    },
  ],
};
