import { openNodeStore } from '@kinbough/dev/node/node-store';
import { openSqliteConnection } from '@kinbough/dev/node/sqlite-connection';
import { describe, expect, it, vi } from 'vitest';
import { createRecord, deleteRecord, updateRecord } from './changes';
import { getRecord } from './tree-reader';

const label = { textKey: 'test' };

function buildPerson(id, given, surname, birthYear?) {
  const date = { qualifier: 'exact', y: birthYear, raw: String(birthYear) };
  const events = birthYear ? [{ id: '1', type: 'birth', date }] : [];
  return { kind: 'person', id, sex: 'u', names: [{ id: '1', given, surname }], events };
}

async function createTreeWith(records, options = {}) {
  const store = await openNodeStore(options);
  const tree = await store.createTree({ name: 'Test' });
  await tree.commitEdit({ label, changes: records.map(createRecord) });
  return tree;
}

const ana = buildPerson('ana', 'Ana', 'Müller', 1901);
const ben = buildPerson('ben', 'Ben', 'Łuk', 1880);
const cy = buildPerson('cy', 'Cy', 'Adler');
const family = {
  kind: 'family',
  id: 'f1',
  type: 'married',
  partner1Id: 'ben',
  events: [],
  children: [{ id: 'ana', childId: 'ana' }],
};
const getIds = (records) => records.map(({ id }) => id);

describe('commitEdit', () => {
  it('stores a record as it was given', async () => {
    const tree = await createTreeWith([ana]);
    expect(await getRecord(tree, 'person', 'ana')).toEqual(ana);
  });

  it('logs only the changed field with the value it replaced', async () => {
    const tree = await createTreeWith([ana]);
    await tree.commitEdit({ label, changes: [updateRecord(ana, { ...ana, sex: 'f' })] });
    const [{ id }] = await tree.history.listEdits();
    const entries = await tree.history.listEntries(id);
    expect(entries).toEqual([
      {
        entity: 'person',
        entityId: 'ana',
        op: 'upsert',
        payload: { sex: 'f' },
        replaced: { sex: 'u' },
      },
    ]);
  });

  it('returns no id when nothing changed', async () => {
    const tree = await createTreeWith([ana]);
    expect(await tree.commitEdit({ label, changes: [createRecord(ana)] })).toBeUndefined();
  });

  it('writes nothing when the disk is full', async () => {
    const connection = openSqliteConnection(':memory:');
    const tree = await createTreeWith([ana], { connection });
    await connection.executeScript('PRAGMA max_page_count = 1');
    const largePerson = { ...ben, notes: [{ id: '1', text: 'x'.repeat(200_000) }] };
    await expect(
      tree.commitEdit({ label, changes: [deleteRecord(ana), createRecord(largePerson)] }),
    ).rejects.toThrow(/full/);
    expect(await tree.queries.listRecords('person')).toEqual([ana]);
  });

  it('removes the draft of the edit', async () => {
    const tree = await createTreeWith([ana]);
    await tree.localValues.setValue('draft', 'Ben');
    await tree.commitEdit({ label, changes: [createRecord(ben)], draftName: 'draft' });
    expect(await tree.localValues.getValue('draft')).toBeUndefined();
  });

  it('keeps the draft of an edit that fails', async () => {
    const connection = openSqliteConnection(':memory:');
    const tree = await createTreeWith([ana], { connection });
    await tree.localValues.setValue('draft', 'Ben');
    await connection.executeScript('PRAGMA max_page_count = 1');
    const changes = [createRecord({ ...ben, notes: [{ id: '1', text: 'x'.repeat(200_000) }] })];
    await expect(tree.commitEdit({ label, changes, draftName: 'draft' })).rejects.toThrow(/full/);
    expect(await tree.localValues.getValue('draft')).toBe('Ben');
  });

  it('wins over an earlier edit after a restart with the clock set back', async () => {
    const connection = openSqliteConnection(':memory:');
    const { id } = await createTreeWith([ana], { connection });
    const tree = (await openNodeStore({ connection, getTime: () => 1000 })).getTree(id);
    await tree.commitEdit({ label, changes: [updateRecord(ana, { ...ana, sex: 'f' })] });
    expect((await getRecord(tree, 'person', 'ana')).sex).toBe('f');
  });

  it('updates a loaded graph', async () => {
    const tree = await createTreeWith([ana, ben]);
    const graph = await tree.getGraph();
    await tree.commitEdit({ label, changes: [createRecord(family)] });
    expect(graph.getParents('ana').map(({ parent }) => parent.id)).toEqual(['ben']);
  });
});

describe('queries', () => {
  it('searches without regard to accents, case or word order', async () => {
    const tree = await createTreeWith([ana, ben, cy]);
    expect(getIds(await tree.queries.listRecords('person', { search: 'LUK ben' }))).toEqual([
      'ben',
    ]);
  });

  it('treats SQL wildcards as text', async () => {
    const tree = await createTreeWith([ana]);
    expect(await tree.queries.countMatches('person', '%')).toBe(0);
  });

  it.each([
    [{ sortColumn: 'name' }, ['cy', 'ben', 'ana']],
    [{ sortColumn: 'birth' }, ['ben', 'ana', 'cy']],
    [{ sortColumn: 'birth', descending: true }, ['ana', 'ben', 'cy']],
    [{ offset: 1, limit: 1 }, ['ben']],
  ])('lists %j', async (query, expectedIds) => {
    const tree = await createTreeWith([ana, ben, cy]);
    expect(getIds(await tree.queries.listRecords('person', query))).toEqual(expectedIds);
  });

  it('stops finding a family for a child that was removed from it', async () => {
    const tree = await createTreeWith([ana, ben, family]);
    expect(await tree.queries.getFamilies(['ana'])).toEqual([family]);
    await tree.commitEdit({ label, changes: [updateRecord(family, { ...family, children: [] })] });
    expect(await tree.queries.getFamilies(['ana'])).toEqual([]);
  });
});

describe('undoEdit', () => {
  it('restores a removed event', async () => {
    const tree = await createTreeWith([ana]);
    await tree.undoEdit(
      await tree.commitEdit({ label, changes: [updateRecord(ana, { ...ana, events: [] })] }),
    );
    expect(await getRecord(tree, 'person', 'ana')).toEqual(ana);
  });

  it('skips a field that was changed since', async () => {
    const tree = await createTreeWith([ana]);
    const editId = await tree.commitEdit({
      label,
      changes: [updateRecord(ana, { ...ana, sex: 'f', living: true })],
    });
    await tree.commitEdit({ label, changes: [updateRecord(ana, { ...ana, sex: 'x' })] });
    await tree.undoEdit(editId);
    expect(await getRecord(tree, 'person', 'ana')).toEqual({ ...ana, sex: 'x' });
  });
});

describe('listTrash', () => {
  it.each([
    [29, 1],
    [31, 0],
  ])('after %i days lists %i deleted records', async (dayCount, expectedCount) => {
    let now = Date.UTC(2027, 0, 1);
    const tree = await createTreeWith([ana], { getTime: () => now });
    await tree.commitEdit({ label, changes: [deleteRecord(ana)] });
    now += dayCount * 86_400_000;
    expect(await tree.history.listTrash()).toHaveLength(expectedCount);
  });
});

describe('findReferrers', () => {
  const citeSource = (person, sourceId) => ({ ...person, citations: [{ id: '1', sourceId }] });

  it('tells apart ids that end alike', async () => {
    const tree = await createTreeWith([citeSource(ana, 'a-000001'), citeSource(ben, 'b-000001')]);
    expect(getIds(await tree.queries.findReferrers('b-000001'))).toEqual(['ben']);
  });

  it('finds an id that is shorter than a pointer key', async () => {
    const tree = await createTreeWith([citeSource(ana, 's'), ben]);
    expect(getIds(await tree.queries.findReferrers('s'))).toEqual(['ana']);
  });

  it('finds a pointer that an edit added', async () => {
    const tree = await createTreeWith([ana]);
    await tree.commitEdit({ label, changes: [updateRecord(ana, citeSource(ana, 'register'))] });
    expect(getIds(await tree.queries.findReferrers('register'))).toEqual(['ana']);
  });
});

describe('getAncestryGraph', () => {
  it('holds a person and the ancestors only', async () => {
    const tree = await createTreeWith([ana, ben, cy, family]);
    const graph = await tree.getAncestryGraph(['ana']);
    expect([...graph.persons.keys()].sort()).toEqual(['ana', 'ben']);
  });

  it('reads the ancestors of a person once', async () => {
    const connection = openSqliteConnection(':memory:');
    const tree = await createTreeWith([ana, ben, family], { connection });
    await tree.getAncestryGraph(['ana']);
    const selectRows = vi.spyOn(connection, 'selectRows');
    await tree.getAncestryGraph(['ana']);
    expect(selectRows).not.toHaveBeenCalled();
  });

  it('follows an edit of an ancestor', async () => {
    const tree = await createTreeWith([ana, ben, family]);
    await tree.getAncestryGraph(['ana']);
    await tree.commitEdit({ label, changes: [updateRecord(ben, { ...ben, sex: 'm' })] });
    expect((await tree.getAncestryGraph(['ana'])).getPerson('ben').sex).toBe('m');
  });

  it('follows a new link', async () => {
    const tree = await createTreeWith([ana, ben]);
    await tree.getAncestryGraph(['ana']);
    await tree.commitEdit({ label, changes: [createRecord(family)] });
    expect((await tree.getAncestryGraph(['ana'])).persons.has('ben')).toBe(true);
  });

  it('drops a deleted ancestor', async () => {
    const tree = await createTreeWith([ana, ben, family]);
    await tree.getAncestryGraph(['ana']);
    await tree.commitEdit({ label, changes: [deleteRecord(ben)] });
    expect((await tree.getAncestryGraph(['ana'])).persons.has('ben')).toBe(false);
  });

  it('ends on a person who is their own ancestor', async () => {
    const loop = {
      ...family,
      id: 'f2',
      partner1Id: 'ana',
      children: [{ id: 'ben', childId: 'ben' }],
    };
    const tree = await createTreeWith([ana, ben, family, loop]);
    expect((await tree.getAncestryGraph(['ana'])).families.size).toBe(2);
  });
});
