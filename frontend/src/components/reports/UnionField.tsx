import { getPartnerIds } from '@kinbough/core/model/family';
import { getDisplayName } from '@kinbough/core/model/names';
import type { ReactElement } from 'react';
import { SelectField } from '@/components/ui/SelectField';
import { useLocale } from '@/hooks/use-locale';
import { useTreeQuery } from '@/hooks/use-tree-query';

interface UnionFieldProps {
  personId: string;
  familyId: string | undefined;
  onChange: (familyId: string | undefined) => void;
}

/** Chooses one of the families that a person belongs to. It is absent when there is nothing to choose. */
export function UnionField({ personId, familyId, onChange }: UnionFieldProps): ReactElement | null {
  const { t, language } = useLocale();
  const choices = useTreeQuery(['unionChoices', personId, language], async (tree, job) => {
    const graph = await tree.getGraph(job);
    const families = [...graph.getPartnerFamilies(personId), ...graph.getParentFamilies(personId)];
    const persons = await tree.getRecords('person', families.flatMap(getPartnerIds));
    return families.map((family) => {
      const partners = getPartnerIds(family).flatMap((id) => persons.get(id) ?? []);
      return {
        value: family.id,
        label:
          partners.map((partner) => getDisplayName(partner, t)).join(' & ') ||
          t('model:kind.family'),
      };
    });
  }).data;
  if (!choices || choices.length < 2) return null;

  return (
    <SelectField
      label={t('reportViewer:setting.familyId')}
      choices={[{ value: '', label: t('reportViewer:allUnions') }, ...choices]}
      value={choices.find(({ value }) => value === familyId)?.value ?? ''}
      onChange={(id) => onChange(id || undefined)}
    />
  );
}
