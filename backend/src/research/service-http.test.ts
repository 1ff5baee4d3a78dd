import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { ServiceHttp } from './service-http';

it('reports a service that does not answer before the deadline', async () => {
  const silentServer = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => silentServer.close().closeAllConnections());
  await once(silentServer, 'listening');
  const url = new URL(`http://127.0.0.1:${silentServer.address().port}`);
  const http = new ServiceHttp({ warn: vi.fn() }, 20);
  await expect(http.sendRequest(url, { headers: {} })).rejects.toThrow('unavailable');
});
