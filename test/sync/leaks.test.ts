import { createJob } from '@kinbough/core/jobs/job';
import { Handoff } from '@kinbough/core/sync/handoff';
import { seedUser } from '@kinbough/dev/server/seeded-accounts';
import { beforeAll, expect, it } from 'vitest';
import { logIn, requestCode } from '../server/api-client';
import { dumpDatabase } from './database-tools';
import { createPerson, Device, setUpServer, syncInTurn } from './device';

const PASSWORD = 'a sign-in password';
const PASSPHRASE = 'an encryption passphrase';
const PHOTO_TEXT = 'the bytes of a photograph';

const server = setUpServer();
const secrets = {};
let ownerEmail;

/** Returns how `secret` would look as text, inside hex, and inside base64 at each of its three alignments. */
function listEncodings(secret) {
  const bytes = Buffer.from(secret);
  const base64Forms = [0, 1, 2].map((offset) =>
    bytes.subarray(offset).toString('base64').slice(0, -4),
  );
  return [bytes.toString(), bytes.toString('hex'), ...base64Forms];
}

function findLeaks(text, candidates) {
  return Object.keys(candidates).filter((name) =>
    listEncodings(candidates[name]).some((form) => text.includes(form)),
  );
}

beforeAll(async () => {
  const owner = await Device.open(server, { user: await seedUser(server, { hasKeys: false }) });
  ownerEmail = owner.user.email;
  await owner.account.createKeys(PASSPHRASE, createJob());
  owner.restartEngine();
  await owner.createCloudTree([createPerson('ana', 'Wilhelmina-Theodora')]);
  await owner.sync();
  await owner.editName('surname', 'Featherstonehaugh');
  await owner.addPhoto(new TextEncoder().encode(PHOTO_TEXT));
  const { linkSecret } = await owner.sharing.inviteMember('invitee@example.com', 'viewer');
  const position = {
    treeId: owner.tree.id,
    screen: 'Person',
    params: {},
    screenTitle: 'Wilhelmina-Theodora',
  };
  await new Handoff(owner.engine.context).savePosition(position);
  await syncInTurn(owner);

  const email = 'invitee@example.com';
  const session = await logIn(server, {
    email,
    code: await requestCode(server, email),
    newPassword: PASSWORD,
  });
  await logIn(server, { email: 'invalid', password: PASSWORD }).catch(() => undefined);
  const { keys, currentKeyId } = owner.cloudTree.ring;
  Object.assign(secrets, {
    treeName: 'Silva family',
    givenName: 'Wilhelmina-Theodora',
    surname: 'Featherstonehaugh',
    photo: PHOTO_TEXT,
    password: PASSWORD,
    passphrase: PASSPHRASE,
    accessToken: session.accessToken,
    usedAccessToken: owner.account.getSession().accessToken,
    refreshToken: session.refreshToken,
    linkSecret: Buffer.from(linkSecret, 'hex'),
    privateKey: owner.account.getKeyPair().privateKey,
    treeKey: Buffer.from(keys[currentKeyId], 'base64'),
    encodedTreeKey: keys[currentKeyId],
  });
});

it('a dump of the database shows addresses, but no name, photo, password or key', async () => {
  expect(findLeaks(await dumpDatabase(server.databaseUrl), { ...secrets, ownerEmail })).toEqual([
    'ownerEmail',
  ]);
});

it('a dump of the database holds no usable sign-in code', async () => {
  const code = await requestCode(server, 'someone@example.com');
  expect(await dumpDatabase(server.databaseUrl)).not.toContain(code);
});

it('the log shows routes, but no secret or address', () => {
  const candidates = { ...secrets, ownerEmail, route: '/sync/push' };
  expect(findLeaks(server.logLines.join(''), candidates)).toEqual(['route']);
});

it("the mail shows the inviter's address, but no name or key", () => {
  expect(findLeaks(JSON.stringify(server.mails), { ...secrets, ownerEmail })).toEqual([
    'ownerEmail',
  ]);
});
