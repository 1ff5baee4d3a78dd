import { randomBytes } from 'node:crypto';
import { fastifyFormbody } from '@fastify/formbody';
import type { RecordsSettings } from '@kinbough/backend/research/settings';
import { fastify } from 'fastify';
import { registerApiRoutes, type StandInState } from './api-routes';
import { CLIENT_ID, registerIdentityRoutes } from './identity-routes';
import { createSamplePopulation } from './sample-population';

export interface RecordsStandIn {
  state: StandInState;
  /** The `records` option of a backend that is to use this stand-in. */
  settings: RecordsSettings;
  close(): Promise<void>;
}

/** Starts a records database on loopback. It speaks GEDCOM X and OAuth 2 as FamilySearch documents them. */
export async function startRecordsStandIn(
  population = createSamplePopulation(),
): Promise<RecordsStandIn> {
  const state: StandInState = {
    population,
    accessTokens: new Set(),
    scriptedReplies: [],
    requestUrls: [],
  };
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyFormbody);
  registerIdentityRoutes(server, state.accessTokens);
  await server.register(async (api) => registerApiRoutes(api, state), { prefix: '/platform' });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    state,
    settings: {
      name: 'Sample Records',
      apiUrl: url,
      identityUrl: url,
      clientId: CLIENT_ID,
      tokenKey: randomBytes(32),
    },
    close: () => server.close(),
  };
}
