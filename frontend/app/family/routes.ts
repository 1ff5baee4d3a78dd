import type { Feature } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    FamilyEditor: { treeId: string; familyId: string };
  }
}

export const familyFeature: Feature = { screens: {} };
