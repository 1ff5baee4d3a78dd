import { LIST_DEVICES } from '@kinbough/core/protocol/account';
import { createHttpTransport } from '@kinbough/core/protocol/http-transport';
import { describe, expect, it } from 'vitest';
import { createClient, createOwnedTree, getOutcome, pushBatch } from '../api-client';

export function describeSwitchContract(server) {
  describe('a call', () => {
    it('times out when the server is slow', async () => {
      const client = await createClient(server);
      server.switches.delayMs = 300;
      const call = createHttpTransport(server.url, 20)(LIST_DEVICES, {}, client);
      expect(await getOutcome(call)).toBe('needsConnection');
    });

    it('needs a connection when the server is offline', async () => {
      const client = await createClient(server);
      server.switches.isOffline = true;
      expect(await getOutcome(client.call(LIST_DEVICES))).toBe('needsConnection');
    });

    it('gets 403 when the server refuses writes', async () => {
      const tree = await createOwnedTree(server);
      server.switches.isRefusingWrites = true;
      await expect(pushBatch(tree)).rejects.toMatchObject({ status: 403 });
    });
  });
}
