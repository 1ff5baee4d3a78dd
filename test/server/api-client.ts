import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createSession } from '@kinbough/backend/auth/sessions';
import { LOG_IN, REQUEST_EMAIL_LINK } from '@kinbough/core/protocol/auth';
import { ACCEPT_INVITE, CREATE_INVITE } from '@kinbough/core/protocol/sharing';
import { PUSH_BATCH } from '@kinbough/core/protocol/sync';
import { CREATE_TREE } from '@kinbough/core/protocol/trees';
import { getStreamUrl } from '@kinbough/core/sync/sync-stream';
import { seedUser } from '@kinbough/dev/server/seeded-accounts';
import { WebSocket } from 'ws';

// These helpers call the API directly. The server cannot tell their random payloads from ciphertext.

export function createPayload(byteCount = 32) {
  return randomBytes(byteCount).toString('base64');
}

export function createRing(keyId, recipientPublicKey = createPayload()) {
  return { keyId, recipientPublicKey, senderPublicKey: createPayload(), payload: createPayload() };
}

export function createBatch({ treeId, keyId }) {
  return { treeId, keyId, since: 0, batchId: randomUUID(), payload: createPayload() };
}

/** Signs in a new user, or `existingUser` on another device. */
export async function createClient(server, existingUser) {
  const user = existingUser ?? (await seedUser(server));
  const session = await createSession(server, user, 'Test');
  const call = (endpoint, input = {}, options = {}) =>
    server.transport(endpoint, input, { ...options, accessToken: session.accessToken });
  return { ...user, ...session, call };
}

export async function createOwnedTree(server) {
  const owner = await createClient(server);
  const [treeId, keyId] = [randomUUID(), randomUUID()];
  await owner.call(CREATE_TREE, { treeId, sealedRing: createRing(keyId, owner.keyPair.publicKey) });
  return { owner, treeId, keyId };
}

export async function pushBatch(tree, overrides = {}) {
  const batch = { ...createBatch(tree), ...overrides };
  return { ...batch, ...(await tree.owner.call(PUSH_BATCH, batch)) };
}

export function createInvite({ treeId, keyId }, { email, keyPair }, role = 'editor') {
  return {
    treeId,
    email,
    role,
    sealedRing: createRing(keyId, keyPair?.publicKey),
    linkRing: createPayload(),
  };
}

export async function inviteClient(server, tree, role) {
  const client = await createClient(server);
  const { inviteId } = await tree.owner.call(CREATE_INVITE, createInvite(tree, client, role));
  return { ...client, memberId: inviteId };
}

export async function addMember(server, tree, role) {
  const member = await inviteClient(server, tree, role);
  await member.call(ACCEPT_INVITE, { inviteId: member.memberId });
  return member;
}

export async function requestCode(server, email, purpose = 'signIn') {
  await server.transport(REQUEST_EMAIL_LINK, { email, purpose, language: 'en' });
  return /^\d{8}$/m.exec(server.mails.at(-1).text)[0];
}

export function logIn(server, credentials) {
  return server.transport(LOG_IN, { ...credentials, deviceName: 'Test' });
}

/** Resolves to "ok", or to the code of the error that `call` rejects with. */
export function getOutcome(call) {
  return call.then(
    () => 'ok',
    (error) => error.message.replace('sync:errors.', ''),
  );
}

/** Resolves once the server has accepted or closed the stream. */
export async function openStream(server, { accessToken }) {
  const socket = new WebSocket(getStreamUrl(server.url));
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(JSON.stringify({ accessToken }));
  await Promise.race([once(socket, 'message'), closeCode]);
  return { messages, closeCode };
}
