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

/** Where the sign-in page is served. The API is always on loopback, since only the backend calls it. */
interface SignInAddress {
  listenHost: string;
  /** The name under which browsers reach `listenHost`. */
  publicHostname: string;
}

const LOOPBACK = '127.0.0.1';

/** Starts a records database. It speaks GEDCOM X and OAuth 2 as FamilySearch documents them. */
export async function startRecordsStandIn(
  population = createSamplePopulation(),
  { listenHost, publicHostname }: SignInAddress = {
    listenHost: LOOPBACK,
    publicHostname: LOOPBACK,
  },
): Promise<RecordsStandIn> {
  const state: StandInState = {
    population,
    accessTokens: new Set(),
    scriptedReplies: [],
    requestUrls: [],
  };
  const apiServer = fastify({ forceCloseConnections: true });
  await apiServer.register(async (api) => registerApiRoutes(api, state), { prefix: '/platform' });
  const apiUrl = await apiServer.listen({ host: LOOPBACK, port: 0 });

  const identityServer = fastify({ forceCloseConnections: true });
  await identityServer.register(fastifyFormbody);
  registerIdentityRoutes(identityServer, state.accessTokens);
  const { port } = new URL(await identityServer.listen({ host: listenHost, port: 0 }));
  return {
    state,
    settings: {
      name: 'Sample Records',
      apiUrl,
      identityUrl: `http://${publicHostname}:${port}`,
      clientId: CLIENT_ID,
      tokenKey: randomBytes(32),
    },
    async close() {
      await Promise.all([apiServer.close(), identityServer.close()]);
    },
  };
}
