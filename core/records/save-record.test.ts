import { expect, it } from 'vitest';
import { buildSaveChanges } from './save-record';

const source = { kind: 'source', id: 'register', title: 'Register' };

it('creates only the new records that the form still points to', () => {
  const newRecords = ['kept', 'removed'].map((id) => ({ kind: 'media', id, mediaKind: 'photo' }));
  const changes = buildSaveChanges(
    source,
    { ...source, media: [{ id: '1', mediaId: 'kept' }] },
    newRecords,
  );
  expect(changes.map(({ id }) => id)).toEqual(['register', 'kept']);
});

it('stores no empty note, empty text or false flag', () => {
  const after = {
    ...source,
    author: ' ',
    hiddenFromExport: false,
    notes: [{ id: '1', text: '\n' }],
  };
  expect(buildSaveChanges(source, after)[0].fields).toEqual({});
});

it('leaves the spacing of an untouched text alone', () => {
  const before = { ...source, text: '  indented' };
  expect(buildSaveChanges(before, { ...before, author: 'Clerk' })[0].fields).toEqual({
    author: 'Clerk',
  });
});
