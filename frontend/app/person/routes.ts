import type { RelativeKind } from '@kinbough/core/editing/link-relatives';
import type { Sex } from '@kinbough/core/model/person';
import type { Feature } from '@/navigation/routes';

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

export const personFeature: Feature = { screens: {} };
