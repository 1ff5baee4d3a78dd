import type { AppNavigation } from '@/navigation/routes';

/** Returns to the tabs and selects `personId` in the Research tab. */
export function openResearchTab(navigation: AppNavigation, treeId: string, personId: string): void {
  navigation.navigate(
    'TreeTabs',
    { treeId, screen: 'Research', params: { personId } },
    { pop: true },
  );
}
