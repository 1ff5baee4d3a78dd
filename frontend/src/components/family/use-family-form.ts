import { assertNoNewCycle } from '@kinbough/core/editing/ancestry-check';
import {
  addFormMember,
  type FamilyEditorValues,
  type MemberRole,
} from '@kinbough/core/editing/family-edit';
import { removeMember } from '@kinbough/core/editing/family-members';
import { buildPerson, createPersonValues, isBlankPerson } from '@kinbough/core/editing/person-form';
import { WorkingSet } from '@kinbough/core/editing/working-set';
import { getMemberIds } from '@kinbough/core/model/family';
import type { Person } from '@kinbough/core/model/person';
import { useFormikContext } from 'formik';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTree } from '@/hooks/use-tree';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { showError } from '@/services/errors';

interface FamilyForm extends FamilyEditorValues {
  /** The members by id, saved or not. */
  persons: Map<string, Person>;
  /** Refuses, with the reason, a member who would become their own ancestor. */
  addExistingMember: (role: MemberRole, person: Person) => Promise<void>;
  startNewMember: (role: MemberRole) => void;
  /** Adds `pendingMember`, unless nothing was entered. */
  finishNewMember: () => void;
  removeMember: (personId: string) => void;
}

/** Reads and changes the members of the Family editor's form. */
export function useFamilyForm(): FamilyForm {
  const { t } = useTranslation();
  const tree = useTree();
  const { values, setValues, setFieldValue } = useFormikContext<FamilyEditorValues>();
  const { family, newPersons, pendingMember } = values;
  const memberIds = getMemberIds(family).sort();
  const storedPersons = useTreeQuery(
    ['persons', memberIds],
    () => tree.getRecords('person', memberIds),
    { keepPrevious: true },
  ).data;
  const persons = useMemo(
    () =>
      new Map([
        ...(storedPersons ?? []),
        ...newPersons.map((person) => [person.id, buildPerson(person)] as const),
      ]),
    [storedPersons, newPersons],
  );

  return {
    ...values,
    persons,
    async addExistingMember(role, person) {
      const changedFamily = addFormMember(family, role, person, persons);
      try {
        await assertNoNewCycle(new WorkingSet(tree), family, changedFamily);
        await setFieldValue('family', changedFamily);
      } catch (error) {
        showError(error, t('family:notLinked'));
      }
    },
    startNewMember: (role) =>
      void setFieldValue('pendingMember', { role, person: createPersonValues(tree.ids) }),
    finishNewMember() {
      if (!pendingMember || isBlankPerson(pendingMember.person))
        return void setFieldValue('pendingMember', undefined);
      void setValues({
        ...values,
        family: addFormMember(
          family,
          pendingMember.role,
          buildPerson(pendingMember.person),
          persons,
        ),
        newPersons: [...newPersons, pendingMember.person],
        pendingMember: undefined,
      });
    },
    removeMember: (personId) => void setFieldValue('family', removeMember(family, personId)),
  };
}
