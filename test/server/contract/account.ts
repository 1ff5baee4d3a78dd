import {
  DELETE_ACCOUNT,
  GET_ACCOUNT_KEYS,
  GET_HANDOFF,
  LIST_DEVICES,
  PUT_ACCOUNT_KEYS,
  PUT_HANDOFF,
  SIGN_OUT_DEVICE,
} from '@kinbough/core/protocol/account';
import { LIST_MEMBERS } from '@kinbough/core/protocol/sharing';
import { PULL_BATCHES, PUSH_BATCH } from '@kinbough/core/protocol/sync';
import { DELETE_TREE } from '@kinbough/core/protocol/trees';
import { describe, expect, it } from 'vitest';
import {
  addMember,
  createBatch,
  createClient,
  createOwnedTree,
  createPayload,
  getOutcome,
  openStream,
} from '../api-client';

export function describeAccountContract(server) {
  describe('an account', () => {
    it('replaces its keys only for a caller who names the present ones', async () => {
      const client = await createClient(server);
      const keys = {
        version: 1,
        publicKey: createPayload(),
        salt: createPayload(),
        wrappedPrivateKey: createPayload(),
      };
      expect(await getOutcome(client.call(PUT_ACCOUNT_KEYS, { keys }))).toBe('accountKeyChanged');
      await client.call(PUT_ACCOUNT_KEYS, { keys, previousPublicKey: client.keyPair.publicKey });
      expect(await client.call(GET_ACCOUNT_KEYS)).toEqual({ keys });
    });

    it('signs out another of its devices and closes its stream', async () => {
      const phone = await createClient(server);
      const tablet = await createClient(server, phone);
      const stream = await openStream(server, tablet);
      await phone.call(SIGN_OUT_DEVICE, { sessionId: tablet.sessionId });
      expect(await stream.closeCode).toBe(4401);
      expect(await phone.call(LIST_DEVICES)).toMatchObject([{ sessionId: phone.sessionId }]);
    });

    it("cannot sign out someone else's device", async () => {
      const [client, otherUser] = [await createClient(server), await createClient(server)];
      await otherUser.call(SIGN_OUT_DEVICE, { sessionId: client.sessionId });
      expect(await client.call(LIST_DEVICES)).toHaveLength(1);
    });

    it('can be deleted only after the trees that it owns', async () => {
      const { owner, treeId } = await createOwnedTree(server);
      expect(await getOutcome(owner.call(DELETE_ACCOUNT))).toBe('ownsTrees');
      await owner.call(DELETE_TREE, { treeId });
      await owner.call(DELETE_ACCOUNT);
      expect(await getOutcome(owner.call(LIST_DEVICES))).toBe('unauthorized');
    });

    it('leaves its edits but not its address in a shared tree when it is deleted', async () => {
      const tree = await createOwnedTree(server);
      const editor = await addMember(server, tree, 'editor');
      await editor.call(PUSH_BATCH, createBatch(tree));
      await editor.call(DELETE_ACCOUNT);
      const page = await tree.owner.call(PULL_BATCHES, { treeId: tree.treeId, since: 0 });
      const memberList = await tree.owner.call(LIST_MEMBERS, { treeId: tree.treeId });
      expect(page.batches).toHaveLength(1);
      expect(JSON.stringify([page, memberList])).not.toContain(editor.email);
    });
  });

  describe('handoff', () => {
    it("reaches only the account's other devices", async () => {
      const phone = await createClient(server);
      const payload = createPayload();
      await phone.call(PUT_HANDOFF, { payload });
      expect(await (await createClient(server, phone)).call(GET_HANDOFF)).toMatchObject({
        handoff: { payload },
      });
      expect(await (await createClient(server)).call(GET_HANDOFF)).toEqual({});
      expect(await phone.call(GET_HANDOFF)).toEqual({});
    });

    it('lapses after ten minutes', async () => {
      const phone = await createClient(server);
      await phone.call(PUT_HANDOFF, { payload: createPayload() });
      server.switches.clockOffsetMs = 10 * 60_000 + 1;
      expect(await (await createClient(server, phone)).call(GET_HANDOFF)).toEqual({});
    });
  });
}
