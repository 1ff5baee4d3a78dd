import { createLocale } from '@kinbough/core/i18n/locale';
import { createJob } from '@kinbough/core/jobs/job';
import { formatPersonName } from '@kinbough/core/model/names';
import { fetchAncestry } from '@kinbough/core/research/fetch-ancestry';
import { readAllRecords } from '@kinbough/core/store/tree-reader';
import { buildGedcom, importContent } from '@kinbough/dev/node/gedcom-text';
import { connectAccount } from '@kinbough/dev/records/connect-account';
import { ARTHUR_ID, createSamplePopulation } from '@kinbough/dev/records/sample-population';
import { startRecordsStandIn } from '@kinbough/dev/records/stand-in';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createClient } from '../server/api-client';
import { startPostgresServer } from '../server/test-server';

export const PROVIDER = { id: '127.0.0.1', name: 'Sample Records' };
export const LOCALE = createLocale();

export async function createBackendClient(server) {
  const { call, userId } = await createClient(server);
  return { callEndpoint: call, userId };
}

/** Runs the backend and the stand-in for a test file. Each test gets a new connected user and fresh records. */
export function setUpRecordsFixture() {
  const fixture = {
    fetchAncestors: (generationCount, { job = createJob(), ...overrides } = {}) =>
      fetchAncestry(
        { backend: fixture.backend, externalId: ARTHUR_ID, generationCount, ...overrides },
        job,
      ),
  };
  beforeAll(async () => {
    fixture.standIn = await startRecordsStandIn();
    fixture.state = fixture.standIn.state;
    fixture.server = await startPostgresServer({ records: fixture.standIn.settings });
  });
  beforeEach(async () => {
    Object.assign(fixture.state, { population: createSamplePopulation(), scriptedReplies: [] });
    fixture.state.accessTokens.clear();
    fixture.backend = await createBackendClient(fixture.server);
    await connectAccount(fixture.backend);
    fixture.state.requestUrls = [];
  });
  afterAll(() => Promise.all([fixture.server.close(), fixture.standIn.close()]));
  return fixture;
}

export async function createTree(gedcomRecords) {
  return (await importContent(buildGedcom(gedcomRecords))).tree;
}

export async function findPerson(tree, name) {
  return (await readAllRecords(tree, 'person')).find((person) => formatPersonName(person) === name);
}
