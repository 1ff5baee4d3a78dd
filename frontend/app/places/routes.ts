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
    Places: { component: PlacesScreen, path: 'tree/:treeId/places' },
    Place: { component: PlaceScreen, path: 'tree/:treeId/place/:placeId' },
    PlaceEditor: {
      component: PlaceEditorScreen,
      path: 'tree/:treeId/edit-place/:placeId?',
      isEditor: true,
    },
    PlaceLookup: { component: PlaceLookupScreen, path: 'tree/:treeId/place-lookup' },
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
