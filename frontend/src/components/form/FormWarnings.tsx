import {
  checkFormRecords,
  type FormRecords,
  type FormWarning,
} from '@kinbough/core/editing/form-warnings';
import type { Tree } from '@kinbough/core/store/tree';
import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useLocale } from '@/hooks/use-locale';
import { useFormQuery } from './use-form-query';

/** Long enough that a half-typed year raises no warning. */
const CHECK_DELAY_MS = 700;

const WarningsContext = createContext<FormWarning[] | undefined>(undefined);

interface FormWarningsProviderProps<Values> extends PropsWithChildren {
  getRecords: (values: Values, tree: Tree) => Promise<FormRecords> | FormRecords;
}

/** Checks a form's dates while the user types. The warnings never block a save. */
export function FormWarningsProvider<Values>({
  getRecords,
  children,
}: FormWarningsProviderProps<Values>): ReactElement {
  const locale = useLocale();
  const warnings = useFormQuery(
    'formWarnings',
    async (tree, values: Values) => checkFormRecords(tree, await getRecords(values, tree), locale),
    CHECK_DELAY_MS,
  );
  return <WarningsContext value={warnings}>{children}</WarningsContext>;
}

/** Shows the warnings that belong beside one event or, without `eventId`, beside none. */
export function FormWarnings({ eventId }: { eventId?: string }): ReactElement[] {
  return (use(WarningsContext) ?? [])
    .filter((warning) => warning.eventId === eventId)
    .map(({ id, message }) => (
      <Banner key={id} color="warning" icon="warning-outline" message={message} />
    ));
}
