import { getMergedItemId } from '@kinbough/core/model/merged-item-id';
import { createRecord, updateRecord } from '@kinbough/core/store/changes';
import { getRecord } from '@kinbough/core/store/tree-reader';
import { beforeAll, describe, expect, it } from 'vitest';
import { createPerson, openOwner, openSecondDevice, setUpServer, syncInTurn } from './device';

const server = setUpServer();

const survivor = createPerson('ana', 'Ana');
const occupation = { id: '1', type: 'occupation', description: 'Baker' };
const duplicate = { ...createPerson('duplicate', 'Ana'), events: [occupation] };

describe.each([
  ['the merge', (merger, editor) => [merger, editor, merger]],
  ['the edit', (merger, editor) => [editor, merger, editor]],
])(
  'when a person is merged and edited at once, and %s reaches the server first',
  (_name, getSyncOrder) => {
    let devices;

    beforeAll(async () => {
      const merger = await openOwner(server, {}, [survivor, duplicate]);
      const editor = await openSecondDevice(server, merger);
      await editor.commitChanges(
        updateRecord(duplicate, {
          ...duplicate,
          sex: 'f',
          events: [
            { ...occupation, description: 'Master baker' },
            { id: '2', type: 'burial' },
          ],
        }),
        createRecord({
          kind: 'family',
          id: 'family',
          type: 'unknown',
          events: [],
          children: [{ id: duplicate.id, childId: duplicate.id }],
        }),
      );
      await merger.commitChanges(
        updateRecord(survivor, {
          ...survivor,
          events: [{ ...occupation, id: getMergedItemId(duplicate.id, '1') }],
        }),
        updateRecord(duplicate, { ...duplicate, deleted: true, mergedInto: survivor.id }),
      );
      await syncInTurn(...getSyncOrder(merger, editor));
      devices = [merger, editor, await openSecondDevice(server, merger)];
    });

    it('the edit shows on the survivor', async () => {
      for (const { tree } of devices) {
        expect(await getRecord(tree, 'person', survivor.id)).toMatchObject({
          sex: 'f',
          events: [{ description: 'Master baker' }, { type: 'burial' }],
        });
      }
    });

    it('a new link leads to the survivor', async () => {
      for (const { tree } of devices)
        expect((await getRecord(tree, 'family', 'family')).children).toEqual([
          { id: 'ana', childId: 'ana' },
        ]);
    });
  },
);
