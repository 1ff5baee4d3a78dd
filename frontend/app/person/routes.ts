import type { RelativeKind } from '@kinbough/core/editing/link-relatives';
import type { Sex } from '@kinbough/core/model/person';
import type { Feature } from '@/navigation/routes';
import { AddRelativeScreen } from './add-relative';
import { PersonScreen } from './person';
import { PersonEditorScreen } from './person-editor';

declare module '@/navigation/routes' {
  interface RouteParams {
    Person: { treeId: string; personId: string };
    PersonEditor: { treeId: string; personId?: string };
    AddRelative: {
      treeId: string;
      personId: string;
      relation?: RelativeKind;
      sex?: Sex;
      familyId?: string;
    };
  }
}

export const personFeature: Feature = {
  screens: {
    Person: {
      getComponent: () => PersonScreen,
      path: 'tree/:treeId/person/:personId',
      parent: 'People',
    },
    PersonEditor: {
      getComponent: () => PersonEditorScreen,
      path: 'tree/:treeId/edit-person/:personId?',
      parent: 'Person',
      isEditor: true,
    },
    AddRelative: {
      getComponent: () => AddRelativeScreen,
      path: 'tree/:treeId/person/:personId/add-relative',
      parent: 'Person',
      isEditor: true,
    },
  },
};
