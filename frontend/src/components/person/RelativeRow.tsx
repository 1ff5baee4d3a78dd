import type { Person } from '@kinbough/core/model/person';
import type { ReactElement } from 'react';
import { PersonRow } from '@/components/people/PersonRow';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';

/** A row that opens a person's page. It renders nothing for a link to a deleted person. */
export function RelativeRow({
  person,
  detail,
}: {
  person?: Person;
  detail?: string;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  if (!person) return null;
  return (
    <PersonRow
      person={person}
      detail={detail}
      onPress={() => navigation.push('Person', { treeId, personId: person.id })}
    />
  );
}
