import { buildFamily, buildPerson, createTreeOf } from '@kinbough/test/support/awkward-families';
import { describe, expect, test, vi } from 'vitest';
import { createLocale } from '../i18n/locale';
import { getRecord, getTreeSettings, readAllRecords } from '../store/tree-reader';
import { createExportableTree } from './exportable-tree';

const locale = createLocale();
const father = buildPerson('father', 'Frank/Root', 'm', { birth: '1900', death: '1980' });
const mother = buildPerson('mother', 'Mary/Miller', 'f', { birth: '1905', death: '1990' });
const child = buildPerson('root', 'Rita/Root', 'f', { birth: '1945' });
const family = {
  ...buildFamily(['father', 'mother'], [['root', 'adopted']], { marriage: '1930' }),
  id: 'family',
};
const photo = { kind: 'media', id: 'photo', mediaKind: 'photo', fileKey: 'photo.jpg' };
const source = { kind: 'source', id: 'source', title: 'Register' };
const photoLink = { id: '1', mediaId: 'photo' };
const citation = { id: '1', sourceId: 'source' };

const hideEntry = (entry) => ({ ...entry, hiddenFromExport: true });

async function exportRecords(records, options = {}) {
  const tree = await createTreeOf(records);
  await tree.writeMediaFile('photo.jpg', Uint8Array.of(1));
  return createExportableTree(tree, { locale, ...options });
}

async function exportFather(changes, otherRecords = [], options = {}) {
  return getRecord(
    await exportRecords([{ ...father, ...changes }, ...otherRecords], options),
    'person',
    'father',
  );
}

async function listIds(exportable, kind) {
  return (await readAllRecords(exportable, kind)).map(({ id }) => id);
}

describe('a hidden person', () => {
  test('loses the child link', async () => {
    const exportable = await exportRecords([father, mother, hideEntry(child), family]);
    expect((await getRecord(exportable, 'family', 'family')).children).toEqual([]);
  });

  test('is no longer the home person', async () => {
    const exportable = await exportRecords([hideEntry(child)]);
    expect((await getTreeSettings(exportable)).homePersonId).toBeUndefined();
  });

  test('leaves an empty partner slot and no relation to it', async () => {
    const exportable = await exportRecords([father, hideEntry(mother), child, family]);
    expect(await getRecord(exportable, 'family', 'family')).toMatchObject({
      partner2Id: undefined,
      children: [{ relToP1: 'adopted', relToP2: undefined }],
    });
  });

  test('takes along a family that would link nobody', async () => {
    const exportable = await exportRecords([hideEntry(father), hideEntry(mother), child, family]);
    expect(await listIds(exportable, 'family')).toEqual([]);
  });

  test('takes along a source and the picture that only this source used', async () => {
    const exportable = await exportRecords([
      hideEntry({ ...child, citations: [citation] }),
      { ...source, media: [photoLink] },
      photo,
    ]);
    expect(await listIds(exportable, 'source')).toEqual([]);
    expect(await exportable.readMediaFile('photo.jpg')).toBeUndefined();
  });

  test('leaves a picture that a visible person uses too', async () => {
    const exportable = await exportRecords([
      hideEntry({ ...child, media: [photoLink] }),
      { ...father, media: [photoLink] },
      photo,
    ]);
    expect(await exportable.readMediaFile('photo.jpg')).toEqual(Uint8Array.of(1));
  });

  test('leaves a source that nobody cited', async () => {
    expect(await listIds(await exportRecords([hideEntry(child), source]), 'source')).toEqual([
      'source',
    ]);
  });

  test('stays with includeHidden', async () => {
    expect(
      await listIds(await exportRecords([hideEntry(child)], { includeHidden: true }), 'person'),
    ).toEqual(['root']);
  });
});

describe('a hidden entry', () => {
  test('family: loses the link and keeps the persons', async () => {
    const graph = await (
      await exportRecords([father, mother, child, hideEntry(family)])
    ).getGraph();
    expect([graph.persons.size, graph.families.size]).toEqual([3, 0]);
  });

  test('name: goes with the pointer to it and its mentions', async () => {
    const person = await exportFather({
      names: [...father.names, hideEntry({ id: '2', given: 'Max', surname: 'Alias' })],
      primaryNameId: '2',
      notes: [{ id: '1', text: 'Known as Max Alias' }],
    });
    expect(person).toEqual({ ...father, notes: [{ id: '1', text: 'Known as [private]' }] });
  });

  test('event: goes with its preference', async () => {
    const person = await exportFather({
      events: [hideEntry(father.events[0])],
      preferredEvents: [{ id: 'birth', eventId: '1' }],
    });
    expect(person).toMatchObject({ events: [], preferredEvents: [] });
  });

  test('marriage: no longer shows in the type of the family', async () => {
    const exportable = await exportRecords([
      father,
      mother,
      child,
      { ...family, events: family.events.map(hideEntry) },
    ]);
    expect((await getRecord(exportable, 'family', 'family')).type).toBe('unknown');
  });

  test('media link: goes with the portrait', async () => {
    const person = await exportFather({ media: [hideEntry(photoLink)], portraitMediaId: 'photo' }, [
      photo,
    ]);
    expect(person.portraitMediaId).toBeUndefined();
  });

  test('place: goes with its pointer and the imported coordinates', async () => {
    const event = { id: '1', type: 'residence', placeId: 'home', unread: [{ tag: 'MAP' }] };
    const place = hideEntry({ kind: 'place', id: 'home', name: 'Home' });
    const person = await exportFather({ events: [event] }, [place], { includeUnread: true });
    expect(person.events).toEqual([{ id: '1', type: 'residence', unread: [] }]);
  });

  test("child link: goes with the adoption's pointer to that family", async () => {
    const adoption = { id: '1', type: 'adoption', unread: [{ tag: 'FAMC', recordId: 'family' }] };
    const exportable = await exportRecords(
      [
        father,
        { ...child, events: [adoption] },
        { ...family, children: family.children.map(hideEntry) },
      ],
      { includeUnread: true },
    );
    expect((await getRecord(exportable, 'person', 'root')).events[0].unread).toEqual([]);
    expect((await exportable.getGraph()).getParents('root')).toEqual([]);
  });

  test('source: goes with its citations', async () => {
    expect((await exportFather({ citations: [citation] }, [hideEntry(source)])).citations).toEqual(
      [],
    );
  });
});

describe('masking', () => {
  const records = [father, mother, child, family];

  test('is off by default', async () => {
    expect(await getRecord(await exportRecords(records), 'person', 'root')).toEqual(child);
  });

  test('leaves "Living" and nothing else', async () => {
    const exportable = await exportRecords(records, { maskLiving: true });
    expect(await getRecord(exportable, 'person', 'root')).toEqual({
      kind: 'person',
      id: 'root',
      sex: 'u',
      names: [{ id: 'living', given: 'Living' }],
      events: [],
    });
  });

  test('keeps the link to the parents', async () => {
    const graph = await (await exportRecords(records, { maskLiving: true })).getGraph();
    expect(graph.getParents('root').map(({ parent }) => parent.id)).toEqual(['father', 'mother']);
  });

  test("removes the events of a living person's union", async () => {
    const exportable = await exportRecords([father, { ...mother, living: true }, child, family], {
      maskLiving: true,
    });
    expect((await getRecord(exportable, 'family', 'family')).events).toEqual([]);
  });
});

describe('DNA', () => {
  const dnaDetails = {
    dnaTests: [{ id: '1', kind: 'yDNA', haplogroup: 'R-M269', media: [photoLink] }],
    events: [{ id: '1', type: 'customFact', customLabel: 'DNA Markers' }],
    unread: [{ tag: '_DNA', value: 'R-M269' }],
  };

  test('is left out by default', async () => {
    expect(await exportFather(dnaDetails, [], { includeUnread: true })).toEqual({
      ...father,
      events: [],
    });
  });

  test('takes its documents along', async () => {
    expect(
      await listIds(await exportRecords([{ ...father, ...dnaDetails }, photo]), 'media'),
    ).toEqual([]);
  });

  test('stays when asked for', async () => {
    expect(
      await exportFather(dnaDetails, [], { includeUnread: true, includeDna: true }),
    ).toMatchObject(dnaDetails);
  });
});

describe('unread structures', () => {
  const phone = { tag: 'PHON', value: '555' };

  test('reach no writer but GEDCOM', async () => {
    expect(await exportFather({ unread: [phone], gedcomHints: { tag: 'X' } })).toEqual(father);
  });

  test.each([
    [
      'is marked private',
      { tag: 'ADDR', value: '1 High St', children: [{ tag: '_PRIV', value: 'Y' }] },
    ],
    [
      'is confidential',
      { tag: 'ADDR', children: [{ tag: 'RESN', value: 'LOCKED, CONFIDENTIAL' }] },
    ],
    [
      'points to a hidden person',
      { tag: 'ASSO', recordId: 'root', children: [{ tag: 'RELA', value: 'Friend' }] },
    ],
    ['names a hidden person', { tag: '_WITN', value: 'Rita /Root/' }],
    [
      'spells a hidden name in parts',
      {
        tag: '_SHAR',
        children: [
          { tag: 'GIVN', value: 'Rita' },
          { tag: 'SURN', value: 'Root' },
        ],
      },
    ],
    ['quotes a hidden record id', { tag: '_LINK', value: 'see @I7@' }],
  ])('lose a nested part that %s', async (_, node) => {
    const unread = [{ tag: '_CONTACT', children: [node, phone] }];
    const person = await exportFather({ unread }, [hideEntry({ ...child, importedId: 'I7' })], {
      includeUnread: true,
    });
    expect(person.unread).toEqual([{ tag: '_CONTACT', children: [phone] }]);
  });

  test('keep a part that is only locked', async () => {
    const unread = [{ tag: 'ADDR', children: [{ tag: 'RESN', value: 'locked' }] }];
    expect((await exportFather({ unread }, [], { includeUnread: true })).unread).toEqual(unread);
  });
});

describe('scope', () => {
  const records = [
    father,
    mother,
    child,
    ...['sister', 'husband', 'son'].map((id) => buildPerson(id, `${id}/Other`, 'u')),
    buildFamily(['father', 'mother'], ['root', 'sister']),
    buildFamily(['husband', 'root'], ['son']),
    source,
  ];

  test.each([
    ['ancestors', ['father', 'mother', 'root']],
    ['descendants', ['husband', 'root', 'son']],
  ])('%s are %o', async (direction, expectedIds) => {
    const exportable = await exportRecords(records, { scope: { personId: 'root', direction } });
    expect(await listIds(exportable, 'person')).toEqual(expectedIds);
  });

  test('leaves out the sources that nobody in it cites', async () => {
    const exportable = await exportRecords(records, {
      scope: { personId: 'root', direction: 'ancestors' },
    });
    expect(await listIds(exportable, 'source')).toEqual([]);
  });

  test('refuses to start from a hidden person', async () => {
    const scope = { personId: 'root', direction: 'ancestors' };
    await expect(exportRecords([hideEntry(child)], { scope })).rejects.toThrow(
      'privacy:scopePersonHidden',
    );
  });
});

test('counts included, hidden and living persons', async () => {
  const exportable = await exportRecords([father, hideEntry(mother), child, family]);
  expect(await exportable.countPersons()).toEqual({ included: 2, hidden: 1, living: 1 });
});

test('following pointers from one person pages through no records', async () => {
  const tree = await createTreeOf([
    { ...father, notes: [{ id: '1', text: 'Mary Miller' }] },
    hideEntry(mother),
    child,
    family,
  ]);
  const readPages = vi.spyOn(tree, 'readPages');
  const exportable = await createExportableTree(tree, { locale, maskLiving: true });
  await exportable.getGraph();
  const person = await getRecord(exportable, 'person', 'father');
  expect(await getRecord(exportable, 'place', person.events[0].placeId)).toBeDefined();
  expect(readPages).not.toHaveBeenCalled();
});
