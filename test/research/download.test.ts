import { createJob } from '@kinbough/core/jobs/job';
import { formatPersonName } from '@kinbough/core/model/names';
import { importAncestry } from '@kinbough/core/research/import-ancestry';
import { RecordsImporter } from '@kinbough/core/research/records-importer';
import { readAllRecords } from '@kinbough/core/store/tree-reader';
import { exportText } from '@kinbough/dev/node/gedcom-text';
import { Population } from '@kinbough/dev/records/population';
import { ARTHUR_ID } from '@kinbough/dev/records/sample-population';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createTree, findPerson, PROVIDER, setUpRecordsFixture } from './fixture';

const ARTHUR = '0 @A@ INDI | 1 NAME Arthur /Alder/ | 1 SEX M | 1 BIRT | 2 DATE 9 SEP 1912';
const JOHN = '0 @J@ INDI | 1 NAME John /Alder/ | 1 SEX M';
const FATHER_LINK = '0 @F@ FAM | 1 HUSB @J@ | 1 CHIL @A@';

const fixture = setUpRecordsFixture();

async function downloadAncestors(tree, generationCount = 4) {
  const { edit, ...totals } = await importAncestry(
    new RecordsImporter(tree, PROVIDER, Date.now()),
    (await findPerson(tree, 'Arthur Alder')).id,
    await fixture.fetchAncestors(generationCount),
    createJob(),
  );
  return { ...totals, editId: await tree.commitEdit(edit) };
}

/** Returns "name (relation)" for each parent. */
async function listParents(tree, childName) {
  const edges = (await tree.getGraph()).getParents((await findPerson(tree, childName)).id);
  const persons = await tree.getRecords(
    'person',
    edges.map(({ parent }) => parent.id),
  );
  return edges
    .map(({ parent, relation }) => `${formatPersonName(persons.get(parent.id))} (${relation})`)
    .sort();
}

describe('twelve generations', () => {
  it('links and cites every ancestor', async () => {
    const tree = await createTree(ARTHUR);
    expect((await downloadAncestors(tree, 12)).addedPersonCount).toBe(46);
    const ancestors = (await readAllRecords(tree, 'person')).filter((person) => !person.importedId);
    const families = await readAllRecords(tree, 'family');
    const entries = [
      ...ancestors.flatMap(({ names, events }) => [...names, ...events]),
      ...families.flatMap(({ children, events }) => [...children, ...events]),
    ];
    expect(entries).toHaveLength(46 * 3 + 23 * 2);
    expect(entries.filter(({ citations }) => citations?.length !== 1)).toEqual([]);
    expect(ancestors.filter(({ externalLinks }) => externalLinks?.length !== 1)).toEqual([]);
  });

  it('runs no name search in the database for each ancestor', async () => {
    const tree = await createTree(ARTHUR);
    const findNames = vi.spyOn(tree.names, 'findNames');
    await downloadAncestors(tree, 12);
    expect(findNames).not.toHaveBeenCalled();
  });

  it('changes nothing when repeated', async () => {
    const tree = await createTree(ARTHUR);
    await downloadAncestors(tree, 12);
    expect(await downloadAncestors(tree, 12)).toEqual({
      editId: undefined,
      addedPersonCount: 0,
      reusedPersonCount: 46,
      conflicts: [],
    });
  });
});

describe('a small pedigree', () => {
  const getRemote = (id) => fixture.state.population.persons.get(id);

  function createRemote(id, fullName, gender, birthDate, links) {
    const [given, surname] = fullName.split(' ');
    const facts = [
      ['Birth', birthDate],
      ['Occupation', undefined, undefined, 'Farmer'],
    ];
    return { id, given, surname, gender, facts, ...links };
  }

  beforeEach(() => {
    fixture.state.population = new Population([
      createRemote(ARTHUR_ID, 'Arthur Alder', 'Male', '+1912', { fatherId: 'J', motherId: 'M' }),
      createRemote('J', 'John Alder', 'Male', '+1880-02-03', { fatherId: 'G' }),
      createRemote('M', 'Mary Birch', 'Female', '+1884-05-06'),
      createRemote('G', 'George Alder', 'Male', '+1850-07-08'),
    ]);
  });

  it('completes a known parent without overwriting', async () => {
    const tree = await createTree(
      `${ARTHUR} | ${JOHN} | 1 BIRT | 2 DATE ABT 1881 | ${FATHER_LINK}`,
    );
    const before = await findPerson(tree, 'John Alder');
    expect((await downloadAncestors(tree)).addedPersonCount).toBe(2);
    const { names, events } = await findPerson(tree, 'John Alder');
    expect(names).toEqual(before.names);
    expect(events).toEqual([...before.events, expect.objectContaining({ type: 'occupation' })]);
  });

  it('recognises a mother under her married name', async () => {
    const mary = '0 @M@ INDI | 1 NAME Mary /Alder/ | 1 SEX F';
    const tree = await createTree(`${ARTHUR} | ${JOHN} | ${mary} | ${FATHER_LINK} | 1 WIFE @M@`);
    expect(await downloadAncestors(tree, 1)).toMatchObject({ reusedPersonCount: 2, conflicts: [] });
  });

  it('reuses a likely match from elsewhere in the tree', async () => {
    const tree = await createTree(`${ARTHUR} | ${JOHN} | 1 BIRT | 2 DATE 3 FEB 1880`);
    await downloadAncestors(tree);
    expect(await tree.countRecords('person')).toBe(4);
    expect(await listParents(tree, 'John Alder')).toEqual(['George Alder (birth)']);
  });

  it('does not reuse a mere namesake', async () => {
    const tree = await createTree(`${ARTHUR} | ${JOHN}`);
    expect((await downloadAncestors(tree)).addedPersonCount).toBe(3);
  });

  it('skips a couple that contradicts the known father', async () => {
    const father = '0 @J@ INDI | 1 NAME Zachary /Alder/ | 1 SEX M';
    const tree = await createTree(`${ARTHUR} | ${father} | ${FATHER_LINK}`);
    const { conflicts } = await downloadAncestors(tree);
    const names = conflicts.map(({ remoteParent }) => formatPersonName(remoteParent));
    expect(names).toEqual(['John Alder', 'Mary Birch']);
    expect(await tree.countRecords('person')).toBe(2);
  });

  it('follows the father’s line when only the mother differs', async () => {
    const mother = '0 @M@ INDI | 1 NAME Mary /Yew/ | 1 SEX F';
    const tree = await createTree(`${ARTHUR} | ${JOHN} | ${mother} | ${FATHER_LINK} | 1 WIFE @M@`);
    expect((await downloadAncestors(tree)).conflicts).toHaveLength(1);
    expect(await listParents(tree, 'John Alder')).toEqual(['George Alder (birth)']);
  });

  it('does not give the new mother to the father’s other children', async () => {
    const sibling = '0 @S@ INDI | 1 NAME Sam /Alder/';
    const tree = await createTree(`${ARTHUR} | ${JOHN} | ${sibling} | ${FATHER_LINK} | 1 CHIL @S@`);
    await downloadAncestors(tree);
    expect(await listParents(tree, 'Arthur Alder')).toEqual([
      'John Alder (birth)',
      'Mary Birch (birth)',
    ]);
    expect(await listParents(tree, 'Sam Alder')).toEqual(['John Alder (birth)']);
  });

  it('adds adoptive parents beside the birth father', async () => {
    getRemote(ARTHUR_ID).parentFactName = 'AdoptiveParent';
    const father = '0 @J@ INDI | 1 NAME Zachary /Yew/ | 1 SEX M';
    const tree = await createTree(`${ARTHUR} | ${father} | ${FATHER_LINK}`);
    await downloadAncestors(tree);
    expect(await listParents(tree, 'Arthur Alder')).toEqual([
      'John Alder (adopted)',
      'Mary Birch (adopted)',
      'Zachary Yew (birth)',
    ]);
  });

  it('adds an ancestor on two lines once', async () => {
    getRemote('M').fatherId = 'G';
    const tree = await createTree(ARTHUR);
    expect((await downloadAncestors(tree)).addedPersonCount).toBe(3);
    expect(await listParents(tree, 'Mary Birch')).toEqual(['George Alder (birth)']);
  });

  it('does not import a loop', async () => {
    getRemote('G').fatherId = ARTHUR_ID;
    const tree = await createTree(ARTHUR);
    expect((await downloadAncestors(tree, 12)).conflicts).toHaveLength(1);
    expect(await listParents(tree, 'George Alder')).toEqual([]);
  });

  it('updates the link of an entry that was merged into another', async () => {
    const tree = await createTree(ARTHUR);
    await downloadAncestors(tree);
    fixture.state.population.addPerson({ ...getRemote(ARTHUR_ID), id: 'NEW' });
    fixture.state.population.survivorIds.set(ARTHUR_ID, 'NEW');
    await downloadAncestors(tree);
    const { externalLinks } = await findPerson(tree, 'Arthur Alder');
    expect(externalLinks).toMatchObject([{ externalId: 'NEW' }]);
  });

  it('undoes in one step', async () => {
    const tree = await createTree(`${ARTHUR} | ${JOHN} | ${FATHER_LINK}`);
    const before = await exportText(tree);
    await tree.undoEdit((await downloadAncestors(tree)).editId);
    expect(await exportText(tree)).toBe(before);
  });
});
