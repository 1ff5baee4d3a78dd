import { describeHomeKinship } from '@kinbough/core/kinship/describe-home-kinship';
import { useLocale } from '@/hooks/use-locale';
import { useTreeQuery } from '@/hooks/use-tree-query';

/** Returns the lines that say what a person is to the home person, or undefined while they load. */
export function useHomeKinship(personId: string): string[] | undefined {
  const locale = useLocale();
  return useTreeQuery(['homeKinship', personId, locale.language], (tree, job) =>
    describeHomeKinship(tree, personId, locale, job),
  ).data;
}
