import type { Tree } from '@kinbough/core/store/tree';
import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { useTreeQuery } from '@/hooks/use-tree-query';

/**
 * Reads from the tree with the current form's values, once they have rested for `delayMs`.
 * It keeps the last result while the next one loads.
 */
export function useFormQuery<Values, Data>(
  queryName: string,
  loadData: (tree: Tree, values: Values) => Promise<Data>,
  delayMs = 0,
): Data | undefined {
  const { values } = useFormikContext<Values>();
  const [debouncedValues, setDebouncedValues] = useState(values);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValues(values), delayMs);
    return () => clearTimeout(timer);
  }, [values, delayMs]);
  return useTreeQuery([queryName, debouncedValues], (tree) => loadData(tree, debouncedValues), {
    keepPrevious: true,
  }).data;
}
