import { describe, expect, it } from 'vitest';
import { openMember, openOwner, setUpServer, syncInTurn } from './device';

const server = setUpServer();

/** Returns an owner, and an editor whose clock runs ahead so that the editor wins every conflict. */
async function openOwnerAndEditor() {
  const owner = await openOwner(server);
  const editor = await openMember(server, owner, 'editor');
  editor.store.context.clock.setServerTime(Date.now() + 60_000);
  return { owner, editor };
}

async function listConflictIds({ tree }) {
  const edits = await tree.history.listEdits();
  return edits.filter(({ hasSupersededValues }) => hasSupersededValues).map(({ id }) => id);
}

describe('a synced edit', () => {
  it.each([
    ['changed', 'given', 'Anna'],
    ['cleared', 'given', null],
    ['filled', 'suffix', 'Jr'],
  ])('that %s a field is a conflict once a concurrent edit wins', async (_action, part, value) => {
    const { owner, editor } = await openOwnerAndEditor();
    const losingEditId = await owner.editName(part, value);
    await editor.editName(part, 'Anita');
    await syncInTurn(owner, editor, owner);
    expect(await listConflictIds(owner)).toEqual([losingEditId]);
  });

  it('is a conflict for a third member too', async () => {
    const { owner, editor } = await openOwnerAndEditor();
    const viewer = await openMember(server, owner, 'viewer');
    const losingEditId = await owner.editName('given', 'Anna');
    await editor.editName('given', 'Anita');
    await syncInTurn(owner, editor, viewer);
    expect(await listConflictIds(viewer)).toEqual([losingEditId]);
  });

  it('is no conflict when a member who has received it changes the field', async () => {
    const { owner, editor } = await openOwnerAndEditor();
    await owner.editName('given', 'Anna');
    await syncInTurn(owner, editor);
    await editor.editName('given', 'Anita');
    await editor.editName('given', 'Annie');
    await syncInTurn(editor, owner);
    expect(await listConflictIds(owner)).toEqual([]);
  });
});
