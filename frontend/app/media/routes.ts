import type { Feature } from '@/navigation/routes';
import { MediaScreen } from './media';
import { MediaEditorScreen } from './media-editor';
import { MediaGalleryScreen } from './media-gallery';
import { MediaViewerScreen } from './media-viewer';

declare module '@/navigation/routes' {
  interface RouteParams {
    MediaGallery: { treeId: string };
    Media: { treeId: string; mediaId: string };
    MediaViewer: { treeId: string; mediaId: string };
    MediaEditor: { treeId: string; mediaId: string };
  }
}

export const mediaFeature: Feature = {
  screens: {
    MediaGallery: {
      getComponent: () => MediaGalleryScreen,
      path: 'tree/:treeId/media',
      parent: 'More',
    },
    Media: {
      getComponent: () => MediaScreen,
      path: 'tree/:treeId/media/:mediaId',
      parent: 'MediaGallery',
    },
    MediaViewer: {
      getComponent: () => MediaViewerScreen,
      path: 'tree/:treeId/media/:mediaId/view',
      parent: 'Media',
    },
    MediaEditor: {
      getComponent: () => MediaEditorScreen,
      path: 'tree/:treeId/edit-media/:mediaId',
      parent: 'Media',
      isEditor: true,
    },
  },
  menuItems: [
    {
      group: 'records',
      titleKey: 'media:title',
      icon: 'images-outline',
      color: 'pink',
      openScreen: (navigation, treeId) => navigation.navigate('MediaGallery', { treeId }),
    },
  ],
};
