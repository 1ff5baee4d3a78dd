import { join } from 'node:path';
import { openNodeAccount } from '@kinbough/dev/node/node-account';

/** Holds one directory for each release that changed a stored format. Its files never change. */
export const SAMPLES_DIRECTORY = join(import.meta.dirname, 'releases');

export const SAMPLE_FILE_NAMES = {
  deviceDatabase: 'device.db.gz',
  backup: 'backup.kinbough.gz',
  serverDump: 'server.sql.gz',
  expected: 'expected.json.gz',
};

export const SAMPLE_CREDENTIALS = { email: 'sample@example.com', password: 'a sample password' };
export const SAMPLE_PASSPHRASE = 'a sample passphrase';

export async function signInSampleUser(server) {
  const account = await openNodeAccount(server.transport);
  await account.logIn(SAMPLE_CREDENTIALS);
  return account;
}

/** Returns every record of `tree`, deleted ones included. */
export async function readStoredRecords(tree) {
  const records = [];
  for await (const page of tree.readStatePages()) records.push(...page.map(({ record }) => record));
  return records;
}
