import { createRow, type HouseholdForm } from '@kinbough/core/household/household-form';
import type { Role } from '@kinbough/core/household/roles';
import { findRowMatches } from '@kinbough/core/household/row-matches';
import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { useFocusChain } from '@/components/form/use-focus-chain';
import { useFormQuery } from '@/components/form/use-form-query';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/use-locale';
import { useTree } from '@/hooks/use-tree';
import { AddRowButtons } from './AddRowButtons';
import { HouseholdRowView } from './HouseholdRowView';
import { RecordFields } from './RecordFields';
import { RowFields } from './RowFields';

const MATCH_DELAY_MS = 400;

export function HouseholdFields(): ReactElement {
  const locale = useLocale();
  const { ids } = useTree();
  const { values, errors, submitCount, setFieldValue } = useFormikContext<HouseholdForm>();
  const { rows, recordType } = values;
  const chainField = useFocusChain();
  // Without a selection the first row is open. A selection without a row closes them all.
  const [selection, setSelection] = useState<{ rowId?: string; isNew?: boolean }>();
  const openIndex = selection ? rows.findIndex(({ id }) => id === selection.rowId) : 0;
  const matchesByRowId = useFormQuery(
    'householdMatches',
    (tree, form: HouseholdForm) => findRowMatches(tree, form, locale),
    MATCH_DELAY_MS,
  );

  const addRow = (role: Role): void => {
    const row = createRow(role, rows, ids);
    void setFieldValue('rows', [...rows, row]);
    setSelection({ rowId: row.id, isNew: true });
  };

  return (
    <ScrollContent>
      <RecordFields
        chainField={chainField}
        nextName={rows[openIndex] && `rows.${openIndex}.given`}
      />
      <Section isForm title={locale.t('household:people')}>
        {rows.map((row, index) => (
          <HouseholdRowView
            key={row.id}
            row={row}
            matches={matchesByRowId?.get(row.id) ?? []}
            isOpen={index === openIndex || (submitCount > 0 && errors.rows?.[index] !== undefined)}
            onToggle={() => setSelection(index === openIndex ? {} : { rowId: row.id })}
          >
            <RowFields
              index={index}
              autoFocus={index === openIndex && selection?.isNew === true}
              chainField={(name, nextName) => ({
                ...chainField(name, nextName),
                // A row that an error opened must not close while the error is being corrected.
                onFocus: () => setSelection({ rowId: row.id }),
              })}
            />
          </HouseholdRowView>
        ))}
      </Section>
      <AddRowButtons recordType={recordType} onAdd={addRow} />
    </ScrollContent>
  );
}
