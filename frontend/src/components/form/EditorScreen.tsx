import type { Tree } from '@kinbough/core/store/tree';
import type { FormikValues } from 'formik';
import type { ReactElement } from 'react';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { ReadOnlyState } from '@/components/sync/ReadOnlyState';
import { useTreeSummary } from '@/hooks/use-tree';
import { useTreeSnapshot } from '@/hooks/use-tree-query';
import { EditorForm, type EditorOptions } from './EditorForm';
import { getDraftName, type Draft } from './use-draft';

interface EditorScreenProps<Values> extends EditorOptions<Values> {
  /** Reads the form's starting values, which must survive JSON. Null means the record no longer exists. */
  loadValues: (tree: Tree) => Promise<Values | null>;
}

/** A Formik editor with a close cross, a save pill, a stored draft and an undo toast. */
export function EditorScreen<Values extends FormikValues>({
  loadValues,
  ...options
}: EditorScreenProps<Values>): ReactElement {
  const isViewer = useTreeSummary('role') === 'viewer';
  const query = useTreeSnapshot([options.draftKey], async (tree) => {
    const storedValues = await loadValues(tree);
    const draft = await tree.localValues.getValue<Draft<Values>>(getDraftName(options.draftKey));
    return storedValues && { storedValues, draft };
  });

  if (query.data && !isViewer)
    return <EditorForm key={options.draftKey} {...options} {...query.data} />;
  return (
    <Screen variant="editor" title={options.title} helpKey={options.helpKey}>
      <QueryContent query={query}>{() => <ReadOnlyState />}</QueryContent>
    </Screen>
  );
}
