import { buildFamily, buildPerson } from '@kinbough/test/support/awkward-families';
import { createTreeWith } from '@kinbough/test/support/edited-trees';
import { describe, expect, it } from 'vitest';
import { parseDate } from '../dates/parse-date';
import { createLocale } from '../i18n/locale';
import { getRecord, getTreeSettings, readAllRecords } from '../store/tree-reader';
import { describeLink } from './describe-link';
import { checkFormRecords } from './form-warnings';
import { previewLinks } from './link-preview';
import { buildPersonEdit, getPersonEditorRecords, loadPersonEditorValues } from './person-edit';
import { createRelativeValues } from './relative-form';

const locale = createLocale();
const unread = [{ tag: '_UID', value: '42' }];
const importedPerson = {
  kind: 'person',
  id: 'ana',
  sex: 'f',
  living: false,
  unread,
  names: [{ id: '1', given: 'Ana ', surname: 'Test', unread }],
  events: [
    {
      id: '2',
      type: 'birth',
      date: parseDate('03/04/1950', 'mdy'),
      placeId: 'deleted-place',
      unread,
    },
    { id: '3', type: 'death' },
  ],
  dnaTests: [{ id: '4', kind: 'atDNA', sharedCm: 12.345, testDate: '2020-02-29' }],
};

async function buildEditFrom(tree, personId, changeValues) {
  const initialValues = await loadPersonEditorValues(tree, personId);
  // A draft passes through JSON.
  const values = JSON.parse(JSON.stringify(initialValues));
  changeValues(values);
  return buildPersonEdit(values, initialValues, tree);
}

async function saveNewPerson(changePerson) {
  const tree = await createTreeWith([]);
  await tree.commitEdit(await buildEditFrom(tree, undefined, ({ person }) => changePerson(person)));
  const [person] = await readAllRecords(tree, 'person');
  return { tree, person };
}

describe('editing a person', () => {
  it('writes nothing for an untouched form', async () => {
    const edit = await buildEditFrom(await createTreeWith([importedPerson]), 'ana', () => {});
    expect(edit.changes).toEqual([]);
  });

  it('writes only the field that changed', async () => {
    const edit = await buildEditFrom(
      await createTreeWith([importedPerson]),
      'ana',
      ({ person }) => {
        person.names[0].surname = ' Berg ';
      },
    );
    expect(edit.changes).toEqual([
      { kind: 'person', id: 'ana', fields: { 'names/1/surname': 'Berg' } },
    ]);
  });

  it('keeps an event whose date was cleared, with its unread data', async () => {
    const tree = await createTreeWith([importedPerson]);
    await tree.commitEdit(
      await buildEditFrom(tree, 'ana', ({ person }) => delete person.events[0].date),
    );
    expect((await getRecord(tree, 'person', 'ana')).events[0]).toEqual({
      ...importedPerson.events[0],
      date: undefined,
    });
  });

  it('shows a warning beside the later of the clashing fields', async () => {
    const tree = await createTreeWith([importedPerson]);
    const values = await loadPersonEditorValues(tree, 'ana');
    values.person.events[1].date = parseDate('1940');
    const warnings = await checkFormRecords(
      tree,
      await getPersonEditorRecords(values, tree),
      locale,
    );
    expect(warnings).toMatchObject([{ eventId: '3' }]);
  });
});

describe('adding a person', () => {
  it('stores no empty event or name part', async () => {
    const { person } = await saveNewPerson((values) =>
      Object.assign(values.names[0], { given: 'Ana', surname: '' }),
    );
    expect(person).toEqual({
      kind: 'person',
      id: person.id,
      sex: 'u',
      names: [{ id: expect.any(String), given: 'Ana' }],
      events: [],
    });
  });

  it('makes the first person the home person', async () => {
    const { tree, person } = await saveNewPerson((values) => (values.sex = 'f'));
    expect((await getTreeSettings(tree)).homePersonId).toBe(person.id);
  });

  it('creates a place that two events name once', async () => {
    const { tree, person } = await saveNewPerson((values) => {
      for (const event of values.events) event.place = { name: 'York' };
    });
    const places = await readAllRecords(tree, 'place');
    expect(places).toHaveLength(1);
    expect(person.events.map(({ placeId }) => placeId)).toEqual([places[0].id, places[0].id]);
  });

  it('refuses a blank form', async () => {
    await expect(saveNewPerson(() => {})).rejects.toMatchObject({
      textKey: 'editing:errors.blankPerson',
    });
  });
});

describe('adding a relative', () => {
  const father = buildPerson('father', 'Frank/Root', 'm');
  const mother = buildPerson('mother', 'Mary/Miller', 'f');
  const ana = buildPerson('ana', 'Ana/Root', 'f');
  const ben = buildPerson('ben', 'Ben/Root', 'm');

  function createRelative(tree, kind, fields = {}) {
    const relative = { ...createRelativeValues(tree.ids, kind, 'm'), ...fields };
    relative.newPerson.names[0].given = 'Ned';
    return relative;
  }

  async function previewRelative(family, person, kind, fields?) {
    const tree = await createTreeWith([father, mother, ana, ben, family]);
    const relative = createRelative(tree, kind, fields);
    return (await previewLinks(tree, person, [relative])).get(relative.id);
  }

  it('offers the only union for a child, and names both parents', async () => {
    const preview = await previewRelative(buildFamily(['father', 'mother']), father, 'child', {
      relation: 'adopted',
    });
    expect(describeLink(preview, locale.t)).toEqual([
      'Frank Root will be the adoptive father of Ned.',
      'Mary Miller will be the mother of Ned.',
    ]);
  });

  it('says that a new parent also gains the siblings', async () => {
    const preview = await previewRelative(
      buildFamily([undefined, 'mother'], ['ana', 'ben']),
      ana,
      'parent',
    );
    expect(describeLink(preview, locale.t)).toEqual([
      'Ned will be the father of Ana Root, Ben Root.',
    ]);
  });

  it('does not make a new partner the parent of existing children', async () => {
    const preview = await previewRelative(
      buildFamily([undefined, 'mother'], ['ana']),
      mother,
      'partner',
    );
    expect(describeLink(preview, locale.t)).toEqual(['Ned will be the partner of Mary Miller.']);
  });

  it('records a partner with a marriage date as married', async () => {
    const union = {
      events: [{ id: '1', type: 'marriage', date: parseDate('1975'), place: { name: '' } }],
    };
    const preview = await previewRelative(buildFamily(['father'], ['ana']), ana, 'partner', {
      union,
    });
    expect(preview.family).toMatchObject({ type: 'married', events: [{ date: { y: 1975 } }] });
  });

  it('does not record a couple twice when the mother’s partner becomes the father', async () => {
    const singleParentFamily = buildFamily([undefined, 'mother'], ['ana']);
    const union = buildFamily(['father', 'mother']);
    const tree = await createTreeWith([father, mother, ana, singleParentFamily, union]);
    const relative = createRelative(tree, 'parent', {
      isExisting: true,
      existingId: 'father',
      familyId: singleParentFamily.id,
    });
    expect((await previewLinks(tree, ana, [relative])).get(relative.id).family.id).toBe(union.id);
  });

  it('refuses a link that exists', async () => {
    const preview = await previewRelative(buildFamily(['father'], ['ana']), ana, 'parent', {
      isExisting: true,
      existingId: 'father',
    });
    expect(preview).toMatchObject({ textKey: 'editing:errors.alreadyLinked' });
  });

  it('saves a new person with a partner and their child as one family', async () => {
    const tree = await createTreeWith([]);
    const edit = await buildEditFrom(tree, undefined, (values) => {
      values.person.sex = 'f';
      values.relatives = [createRelative(tree, 'partner'), createRelative(tree, 'child')];
    });
    await tree.commitEdit(edit);
    expect(await readAllRecords(tree, 'family')).toMatchObject([
      { partner1Id: expect.any(String), partner2Id: expect.any(String), children: [{}] },
    ]);
  });
});
