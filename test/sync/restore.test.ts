import { describe, expect, it } from 'vitest';
import { dumpDatabase, restoreDatabase } from './database-tools';
import { Device, openMember, openOwner, openSecondDevice, setUpServer, syncInTurn } from './device';

const server = setUpServer();

/** Runs `work`, then restores the database to the state that it had before. */
async function runAndForget(work) {
  const dump = await dumpDatabase(server.databaseUrl);
  const result = await work();
  await restoreDatabase(server.databaseUrl, dump);
  return result;
}

describe('after the database is restored from an older dump', () => {
  it('a device sends the edits and photos that only it holds, though others have refilled the log', async () => {
    const owner = await openOwner(server);
    const editor = await openMember(server, owner, 'editor');
    await editor.editName('surname', 'Costa');
    const fileKey = await editor.addPhoto(Uint8Array.of(4, 5));
    await runAndForget(() => editor.sync());
    await owner.editName('given', 'Anna');
    await syncInTurn(owner, editor);
    const tablet = await openSecondDevice(server, owner);
    expect([await tablet.getName(), await editor.getName()]).toEqual(['Anna Costa', 'Anna Costa']);
    expect(await tablet.tree.readMediaFile(fileKey)).toEqual(Uint8Array.of(4, 5));
  });

  it('the owner recreates a forgotten tree, and its members return with their edits', async () => {
    const [owner, editor] = [await Device.open(server), await Device.open(server)];
    await owner.createCloudTree();
    await runAndForget(async () => {
      await owner.sync();
      await owner.sharing.inviteMember(editor.user.email, 'editor');
      await editor.acceptInvite();
      await syncInTurn(owner, editor);
      await editor.editName('surname', 'Costa');
      await editor.sync();
    });
    await syncInTurn(editor, owner);
    expect(editor.status.phase).toBe('missing');
    await editor.acceptInvite();
    await syncInTurn(editor, owner);
    expect(await owner.getName()).toBe('Ana Costa');
  });

  it('nothing is sent under the key of a removed member, whom the owner removes again', async () => {
    const owner = await openOwner(server);
    const editor = await openMember(server, owner, 'editor');
    const removed = await openMember(server, owner, 'viewer');
    await runAndForget(async () => {
      await owner.sharing.removeMember(await owner.findMember(removed));
      await owner.editName('given', 'Secret');
      await syncInTurn(owner, editor);
    });
    await syncInTurn(editor, removed, owner, editor, removed);
    expect([await removed.getName(), removed.status.phase]).toEqual(['Ana Silva', 'removed']);
    expect(await (await openSecondDevice(server, editor)).getName()).toBe('Secret Silva');
  });

  it('the owner repeats role changes and a handover', async () => {
    const founder = await openOwner(server);
    const demoted = await openMember(server, founder, 'editor');
    const successor = await openMember(server, founder, 'viewer');
    await runAndForget(async () => {
      await founder.sharing.changeRole(await founder.findMember(demoted), 'viewer');
      await founder.sharing.transferOwnership(await founder.findMember(successor));
      await founder.sync();
    });
    await founder.sync();
    const members = await Promise.all(
      [founder, demoted, successor].map((device) => founder.findMember(device)),
    );
    expect(members.map(({ role }) => role)).toEqual(['editor', 'viewer', 'owner']);
  });
});
