import { updateRecord } from '@kinbough/core/store/changes';
import { getRecord } from '@kinbough/core/store/tree-reader';
import { describe, expect, it } from 'vitest';
import { commitMerge } from '../support/merging';
import { createPerson, openOwner, openSecondDevice, setUpServer, syncInTurn } from './device';

const server = setUpServer();

const keptBirth = { id: '1', type: 'birth', placeId: 'york' };
const foldedBirth = { id: '2', type: 'birth', placeId: 'yorke', description: 'At home' };
const person = { ...createPerson('ana', 'Ana'), events: [keptBirth, foldedBirth] };
const places = ['york', 'yorke'].map((id) => ({ kind: 'place', id, name: id }));

describe.each([
  ['the merge', (merger, editor) => [merger, editor, merger]],
  ['the edit', (merger, editor) => [editor, merger, editor]],
])(
  'when a place merge folds an event that was edited offline, and %s syncs first',
  (_name, getSyncOrder) => {
    /** Replaces the person's events on the offline device, and returns those of each device after sync. */
    async function syncLateEdit(events) {
      const merger = await openOwner(server, {}, [person, ...places]);
      const editor = await openSecondDevice(server, merger);
      await editor.commitChanges(updateRecord(person, { ...person, events }));
      await commitMerge(merger.tree, ['york', 'yorke'], { kind: 'place' });
      await syncInTurn(...getSyncOrder(merger, editor));
      return Promise.all(
        [merger, editor].map(async ({ tree }) => (await getRecord(tree, 'person', 'ana')).events),
      );
    }

    it('the remaining event takes the edit', async () => {
      const editedFields = { description: 'At sea', citations: [{ id: '1', sourceText: 'Log' }] };
      const expected = [{ ...keptBirth, ...editedFields }];
      expect(await syncLateEdit([keptBirth, { ...foldedBirth, ...editedFields }])).toEqual([
        expected,
        expected,
      ]);
    });

    it('the remaining event outlasts a removal of the folded one', async () => {
      expect(await syncLateEdit([keptBirth])).toMatchObject([[keptBirth], [keptBirth]]);
    });
  },
);
