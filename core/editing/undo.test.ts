import { buildFamily, buildPerson } from '@kinbough/test/support/awkward-families';
import {
  commitWorkingSet,
  createTreeWith,
  readEditableRecords,
} from '@kinbough/test/support/edited-trees';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseDate } from '../dates/parse-date';
import { UserError } from '../i18n/user-error';
import { CHILD_RELATIONS, getMemberIds } from '../model/family';
import { readAllRecords } from '../store/tree-reader';
import { deletePerson } from './delete-person';
import { buildFamilyEdit, loadFamilyEditorValues } from './family-edit';
import { unlinkPerson } from './family-members';
import { RELATIVE_KINDS } from './link-relatives';
import { buildPersonEdit, loadPersonEditorValues } from './person-edit';
import { createRelativeValues } from './relative-form';
import { stampChildOrder } from './reorder-children';

const INITIAL_RECORDS = [
  buildPerson('father', 'Frank/Root', 'm', { birth: '1820', death: '1890' }),
  buildPerson('mother', 'Mary/Miller', 'f'),
  buildPerson('ana', 'Ana/Root', 'f', { birth: '1850' }),
  buildPerson('ben', 'Ben/Root', 'm'),
  buildPerson('partner', '', 'u'),
  buildPerson('grandchild', 'Gus/Root', 'x'),
  buildFamily(['father', 'mother'], ['ana', ['ben', 'adopted']], { marriage: '1848' }),
  buildFamily(['ben', 'partner'], ['grandchild']),
];

async function savePersonForm(tree, personId, changeValues) {
  const initialValues = await loadPersonEditorValues(tree, personId);
  const values = structuredClone(initialValues);
  changeValues(values);
  return tree.commitEdit(await buildPersonEdit(values, initialValues, tree));
}

const EDITS = {
  editPerson: (tree, { person, year }) =>
    savePersonForm(tree, person.id, (values) => {
      values.person.names.push({ id: tree.ids.createItemId(), given: `Alias ${year}` });
      Object.assign(values.person.events[0], {
        date: parseDate(`abt ${year}`),
        place: { name: `Town ${year % 3}` },
      });
      values.person.events.pop();
    }),
  addRelative: (tree, { person, otherPerson, kind, relation, flag }) =>
    savePersonForm(tree, person.id, (values) =>
      values.relatives.push({
        ...createRelativeValues(tree.ids, kind, 'f'),
        relation,
        isExisting: flag,
        existingId: otherPerson.id,
      }),
    ),
  deletePerson: (tree, { person, flag }) =>
    commitWorkingSet(tree, (records) =>
      deletePerson(records, person.id, { deleteOrphanedEvents: flag }),
    ),
  unlinkMember: (tree, { family }) =>
    commitWorkingSet(tree, (records) =>
      unlinkPerson(records, family.id, getMemberIds(family).at(-1)),
    ),
  async reverseChildren(tree, { family }) {
    const values = await loadFamilyEditorValues(tree, family.id);
    const children = stampChildOrder([...values.family.children].reverse());
    return tree.commitEdit(
      await buildFamilyEdit({ ...values, family: { ...values.family, children } }, values, tree),
    );
  },
};

const stepArbitrary = fc.record({
  editName: fc.constantFrom(...Object.keys(EDITS)),
  index: fc.nat(),
  otherIndex: fc.nat(),
  kind: fc.constantFrom(...RELATIVE_KINDS),
  relation: fc.constantFrom(...CHILD_RELATIONS),
  year: fc.integer({ min: 1700, max: 2000 }),
  flag: fc.boolean(),
});

/** Returns the edit's id, or undefined when the edit was refused or had nothing to act on. */
async function runStep(tree, step) {
  const persons = await readAllRecords(tree, 'person');
  const families = await readAllRecords(tree, 'family');
  if (families.length === 0) return undefined;
  try {
    return await EDITS[step.editName](tree, {
      ...step,
      person: persons[step.index % persons.length],
      otherPerson: persons[step.otherIndex % persons.length],
      family: families[step.index % families.length],
    });
  } catch (error) {
    if (error instanceof UserError) return undefined;
    throw error;
  }
}

it('gives back the starting tree when any run of edits is undone', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 3, maxLength: 15 }),
    async (steps) => {
      const tree = await createTreeWith(INITIAL_RECORDS);
      const initialRecords = await readEditableRecords(tree);
      const editIds = [];
      for (const step of steps) editIds.push(await runStep(tree, step));
      fc.pre(editIds.some(Boolean));
      for (const editId of editIds.filter(Boolean).reverse()) await tree.undoEdit(editId);
      expect(await readEditableRecords(tree)).toEqual(initialRecords);
    },
  );
  await fc.assert(property, { numRuns: 40 });
});
