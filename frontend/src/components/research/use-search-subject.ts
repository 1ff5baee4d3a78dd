import { convertTimeToDay } from '@kinbough/core/dates/day-range';
import { loadSearchSubject, type SearchSubject } from '@kinbough/core/research/search-terms';
import { getRecord } from '@kinbough/core/store/tree-reader';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTreeQuery } from '@/hooks/use-tree-query';

/** The data is null when the person is not in the tree. */
export function useSearchSubject(personId: string): UseQueryResult<SearchSubject | null> {
  return useTreeQuery(['searchSubject', personId], async (tree) => {
    const person = await getRecord(tree, 'person', personId);
    return person ? loadSearchSubject(tree, person, convertTimeToDay(Date.now())) : null;
  });
}
