import { afterAll, afterEach, beforeAll, describe } from 'vitest';
import { describeAccountContract } from './contract/account';
import { describeAuthContract } from './contract/auth';
import { describePublishingContract } from './contract/publishing';
import { describeRoleContract } from './contract/roles';
import { describeSharingContract } from './contract/sharing';
import { describeSwitchContract } from './contract/switches';
import { describeSyncContract } from './contract/sync';
import { describeVisitingContract } from './contract/visiting';
import { startMemoryServer } from './memory-server';
import { startPostgresServer } from './test-server';

describe.each([
  ['the in-memory server', startMemoryServer],
  ['the backend on PostgreSQL', startPostgresServer],
])('%s', (_name, startServer) => {
  const server = {};
  let defaultSwitches;

  beforeAll(async () => {
    Object.assign(server, await startServer());
    defaultSwitches = { ...server.switches };
  });
  afterEach(() => void Object.assign(server.switches, defaultSwitches));
  afterAll(() => server.close());

  describeAuthContract(server);
  describeAccountContract(server);
  describeSyncContract(server);
  describeSharingContract(server);
  describePublishingContract(server);
  describeVisitingContract(server);
  describeRoleContract(server);
  describeSwitchContract(server);
});
