import { loadPersonProfile, type PersonProfile } from '@kinbough/core/profile/person-profile';
import { useNavigationState, useRoute } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTreeQuery } from '@/hooks/use-tree-query';

/** The props of every section of the Person page. */
export interface ProfileProps {
  profile: PersonProfile;
}

/** The data is null when the person does not exist. */
export function usePersonProfile(personId: string): UseQueryResult<PersonProfile | null> {
  const { key } = useRoute();
  // The page below an editor reloads while the editor is still closing.
  const isBelowTopScreen = useNavigationState(({ routes }) => routes.at(-2)?.key === key);
  return useTreeQuery(['personProfile', personId], (tree) => loadPersonProfile(tree, personId), {
    refetchesUnfocused: isBelowTopScreen,
  });
}
