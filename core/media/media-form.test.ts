import { expect, it } from 'vitest';
import { createTreeWith } from '../../test/support/edited-trees';
import { getRecord } from '../store/tree-reader';
import { buildMediaChanges, loadMediaFormValues } from './media-form';

const ana = { kind: 'person', id: 'ana', sex: 'f', names: [], events: [] };

async function saveLinks(person, linkedPersons) {
  const tree = await createTreeWith([person, { kind: 'media', id: 'photo', mediaKind: 'photo' }]);
  const values = await loadMediaFormValues(tree, 'photo');
  const changes = await buildMediaChanges(tree, { ...values, linkedPersons }, values);
  await tree.commitEdit({ label: { textKey: 'test' }, changes });
  return getRecord(tree, 'person', person.id);
}

it('links a person and sets their portrait', async () => {
  expect(await saveLinks(ana, [{ personId: 'ana', isPortrait: true }])).toMatchObject({
    portraitMediaId: 'photo',
    media: [{ mediaId: 'photo' }],
  });
});

it('clears the portrait of an unlinked person', async () => {
  const linkedAna = { ...ana, portraitMediaId: 'photo', media: [{ id: '1', mediaId: 'photo' }] };
  expect(await saveLinks(linkedAna, [])).toEqual(ana);
});

it('keeps another portrait when linking', async () => {
  const saved = await saveLinks({ ...ana, portraitMediaId: 'other' }, [
    { personId: 'ana', isPortrait: false },
  ]);
  expect(saved.portraitMediaId).toBe('other');
});
