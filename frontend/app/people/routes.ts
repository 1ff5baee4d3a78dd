import type { Feature } from '@/navigation/routes';
import { PeopleScreen } from './people';

declare module '@/navigation/routes' {
  interface RouteParams {
    Person: { treeId: string; personId: string };
    PersonEditor: { treeId: string; personId?: string };
  }
}

export const peopleFeature: Feature = { screens: {}, tabs: { People: PeopleScreen } };
