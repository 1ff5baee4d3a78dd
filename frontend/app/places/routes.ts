import type { Feature } from '@/navigation/routes';
import { PlaceScreen } from './place';
import { PlaceEditorScreen } from './place-editor';
import { PlaceLookupScreen } from './place-lookup';
import { PlacesScreen } from './places';

declare module '@/navigation/routes' {
  interface RouteParams {
    Places: { treeId: string };
    Place: { treeId: string; placeId: string };
    PlaceEditor: { treeId: string; placeId?: string };
    PlaceLookup: { treeId: string };
  }
}

export const placesFeature: Feature = {
  screens: {
    Places: { getComponent: () => PlacesScreen, path: 'tree/:treeId/places', parent: 'More' },
    Place: {
      getComponent: () => PlaceScreen,
      path: 'tree/:treeId/place/:placeId',
      parent: 'Places',
    },
    PlaceEditor: {
      getComponent: () => PlaceEditorScreen,
      path: 'tree/:treeId/edit-place/:placeId?',
      parent: 'Place',
      isEditor: true,
    },
    PlaceLookup: {
      getComponent: () => PlaceLookupScreen,
      path: 'tree/:treeId/place-lookup',
      parent: 'Places',
    },
  },
  menuItems: [
    {
      group: 'records',
      titleKey: 'places:title',
      icon: 'location-outline',
      color: 'success',
      openScreen: (navigation, treeId) => navigation.navigate('Places', { treeId }),
    },
  ],
};
