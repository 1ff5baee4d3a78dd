import { loadNeighborhood, type Neighborhood } from '@kinbough/core/explorer/neighborhood';
import { getPortraits } from '@kinbough/core/media/portraits';
import { getHomePerson } from '@kinbough/core/store/tree-reader';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTreeQuery } from '@/hooks/use-tree-query';

export interface PicturedNeighborhood extends Neighborhood {
  /** The file key of each person's portrait, by person id. */
  portraitKeys: Map<string, string>;
}

/** Loads the relatives of `focusId`, or of the home person when that person is not given or gone. */
export function useNeighborhood(
  focusId: string | undefined,
): UseQueryResult<PicturedNeighborhood | null> {
  return useTreeQuery(
    ['neighborhood', focusId],
    async (tree) => {
      let neighborhood = focusId ? await loadNeighborhood(tree, focusId) : undefined;
      if (!neighborhood) {
        const homePerson = await getHomePerson(tree);
        neighborhood = homePerson && (await loadNeighborhood(tree, homePerson.id));
      }
      if (!neighborhood) return null;
      const portraits = await getPortraits(tree, [...neighborhood.persons.values()]);
      return {
        ...neighborhood,
        portraitKeys: new Map(
          Array.from(portraits, ([personId, { fileKey }]) => [personId, fileKey]),
        ),
      };
    },
    { keepPrevious: true },
  );
}
