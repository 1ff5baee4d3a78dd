import { randomUUID } from 'node:crypto';
import { GET_MEDIA, PULL_BATCHES, PUT_MEDIA } from '@kinbough/core/protocol/sync';
import { CREATE_TREE, DELETE_TREE } from '@kinbough/core/protocol/trees';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createOwnedTree,
  createPayload,
  createRing,
  getOutcome,
  openStream,
  pushBatch,
} from '../api-client';

export function describeSyncContract(server) {
  describe("a tree's log", () => {
    let tree;
    beforeEach(async () => {
      tree = await createOwnedTree(server);
    });

    const pullPage = (cursor = { since: 0 }) =>
      tree.owner.call(PULL_BATCHES, { treeId: tree.treeId, ...cursor });

    it('returns the batches after a cursor, with their author', async () => {
      const first = await pushBatch(tree);
      const { batchId, keyId, payload } = await pushBatch(tree);
      const { batches } = await pullPage({ since: 1, sinceBatchId: first.batchId });
      expect(batches).toEqual([
        { sequence: 2, batchId, keyId, payload, authorEmail: tree.owner.email },
      ]);
    });

    it('stores a repeated batch once', async () => {
      const batch = await pushBatch(tree);
      expect((await pushBatch(tree, batch)).sequence).toBe(1);
      expect((await pullPage()).batches).toHaveLength(1);
    });

    it('numbers concurrent pushes without gaps', async () => {
      await Promise.all(Array.from({ length: 8 }, () => pushBatch(tree)));
      expect((await pullPage()).batches.map(({ sequence }) => sequence)).toEqual([
        1, 2, 3, 4, 5, 6, 7, 8,
      ]);
    });

    it('limits a page by its size', async () => {
      for (let index = 0; index < 3; index++)
        await pushBatch(tree, { payload: createPayload(300_000) });
      const { batches, membership } = await pullPage();
      expect([batches.length, membership.lastSequence]).toEqual([2, 3]);
    });

    it('refuses a cursor that is not in the log', async () => {
      await pushBatch(tree);
      const cursor = { since: 1, sinceBatchId: randomUUID() };
      expect(await getOutcome(pullPage(cursor))).toBe('cursorMismatch');
      expect(await getOutcome(pushBatch(tree, cursor))).toBe('cursorMismatch');
    });

    it('answers 409 to a batch under any key but the current one', async () => {
      await expect(pushBatch(tree, { keyId: randomUUID() })).rejects.toMatchObject({
        status: 409,
        textKey: 'sync:errors.staleKey',
      });
    });

    it("does not reuse a deleted tree's id", async () => {
      const { owner, treeId, keyId } = tree;
      await owner.call(DELETE_TREE, { treeId });
      expect(
        await getOutcome(owner.call(CREATE_TREE, { treeId, sealedRing: createRing(keyId) })),
      ).toBe('treeExists');
    });

    it("announces batches on its members' streams only", async () => {
      const stream = await openStream(server, tree.owner);
      await pushBatch(await createOwnedTree(server));
      await pushBatch(tree);
      await expect
        .poll(() => stream.messages.filter(({ type }) => type === 'batch'))
        .toEqual([{ type: 'batch', treeId: tree.treeId, sequence: 1 }]);
    });

    it('closes a stream that has no valid token', async () => {
      const stream = await openStream(server, { accessToken: 'invalid' });
      expect(await stream.closeCode).toBe(4401);
    });

    it("keeps a media file's first content, apart from other trees' files", async () => {
      const remoteKey = 'a'.repeat(32);
      const putMedia = ({ owner, treeId, keyId }, ...bytes) =>
        owner.call(PUT_MEDIA, { treeId, keyId, remoteKey }, { bytes: Uint8Array.from(bytes) });
      await putMedia(await createOwnedTree(server), 7);
      await putMedia(tree, 0, 255, 128);
      await putMedia(tree, 9);
      const content = await tree.owner.call(
        GET_MEDIA,
        { treeId: tree.treeId, remoteKey },
        { isBinaryResponse: true },
      );
      expect(content).toEqual(Uint8Array.of(0, 255, 128));
    });
  });
}
