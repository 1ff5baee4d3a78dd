import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { LIST_DEVICES } from './account';
import { ConnectionError } from './api-error';
import { createHttpTransport } from './http-transport';

it.each([
  ["a Wi-Fi portal's page", 200, 'text/html', '<h1>Accept our terms</h1>'],
  ["a proxy's demand for a password", 401, 'text/html', 'Unauthorized'],
  ['a server that is shutting down', 503, 'application/json', '{"error":"Service Unavailable"}'],
])('%s counts as no connection', async (_name, status, contentType, body) => {
  const server = createServer((_request, response) =>
    response.writeHead(status, { 'Content-Type': contentType }).end(body),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const transport = createHttpTransport(`http://127.0.0.1:${server.address().port}`);
  await expect(transport(LIST_DEVICES, {})).rejects.toThrow(ConnectionError);
});
