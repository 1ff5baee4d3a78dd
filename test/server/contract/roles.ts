import * as accountProtocol from '@kinbough/core/protocol/account';
import * as sharingProtocol from '@kinbough/core/protocol/sharing';
import * as syncProtocol from '@kinbough/core/protocol/sync';
import * as treeProtocol from '@kinbough/core/protocol/trees';
import * as websiteProtocol from '@kinbough/core/protocol/website';
import { describe, expect, it } from 'vitest';
import {
  addMember,
  createBatch,
  createClient,
  createInvite,
  createOwnedTree,
  getOutcome,
  inviteClient,
} from '../api-client';
import { createSite, encodeChunk } from '../site-client';

const ENDPOINTS = Object.fromEntries(
  Object.entries({
    ...accountProtocol,
    ...sharingProtocol,
    ...syncProtocol,
    ...treeProtocol,
    ...websiteProtocol,
  }).filter(([, value]) => value.method),
);

const MEMBERS = ['owner', 'editor', 'viewer'];

/** Who may call each endpoint that names a tree or an invite. */
const ALLOWED_CALLERS = {
  PULL_BATCHES: MEMBERS,
  GET_MEDIA: MEMBERS,
  LIST_MEDIA: MEMBERS,
  LIST_MEMBERS: MEMBERS,
  PUSH_BATCH: ['owner', 'editor'],
  PUT_MEDIA: ['owner', 'editor'],
  CHANGE_ROLE: ['owner'],
  CREATE_INVITE: ['owner'],
  DELETE_TREE: ['owner'],
  GET_INVITEE_KEY: ['owner'],
  PUT_TREE_KEYS: ['owner'],
  REMOVE_MEMBER: ['owner'],
  TRANSFER_OWNERSHIP: ['owner'],
  GET_WEBSITE: ['owner'],
  PUBLISH_WEBSITE: ['owner'],
  UNPUBLISH_WEBSITE: ['owner'],
  LIST_SITE_PICTURES: ['owner'],
  UPLOAD_SITE_PICTURE: ['owner'],
  UPLOAD_SITE_RECORDS: ['owner'],
  ACCEPT_INVITE: ['invited'],
  DECLINE_INVITE: ['invited'],
  CREATE_TREE: [],
};

const CALL_OPTIONS = {
  PUT_MEDIA: { bytes: Uint8Array.of(1) },
  GET_MEDIA: { isBinaryResponse: true },
  UPLOAD_SITE_PICTURE: { bytes: Uint8Array.of(0xff, 0xd8, 0xff) },
  UPLOAD_SITE_RECORDS: { bytes: encodeChunk([]) },
};

function getExpectedOutcome(endpointName, callerName) {
  if (ALLOWED_CALLERS[endpointName].includes(callerName)) return 'ok';
  if (endpointName === 'CREATE_TREE') return 'treeExists';
  if (ALLOWED_CALLERS[endpointName].includes('invited')) return 'inviteUnavailable';
  return MEMBERS.includes(callerName) ? 'forbidden' : 'notMember';
}

/** Returns one caller of each kind, and an input that is valid for every endpoint. */
async function createScenario(server) {
  const tree = await createOwnedTree(server);
  const callers = {
    stranger: await createClient(server),
    removed: await addMember(server, tree, 'editor'),
    invited: await inviteClient(server, tree, 'editor'),
    viewer: await addMember(server, tree, 'viewer'),
    editor: await addMember(server, tree, 'editor'),
    owner: tree.owner,
  };
  const site = await createSite(server, tree);
  const input = {
    ...(await site.openDraft()),
    status: 'publishing',
    fileName: `${'a'.repeat(16)}.jpg`,
    ...createBatch(tree),
    ...createInvite(tree, { email: 'new@example.com' }),
    memberId: (await addMember(server, tree, 'viewer')).memberId,
    inviteId: callers.invited.memberId,
    remoteKey: 'b'.repeat(32),
    previousKeyId: tree.keyId,
    rings: [],
  };
  await tree.owner.call(ENDPOINTS.REMOVE_MEMBER, { ...input, memberId: callers.removed.memberId });
  await tree.owner.call(ENDPOINTS.PUT_MEDIA, input, CALL_OPTIONS.PUT_MEDIA);
  return { callers, input };
}

export function describeRoleContract(server) {
  describe('access', () => {
    const treeEndpointNames = Object.keys(ENDPOINTS).filter((name) => {
      const { fields } = ENDPOINTS[name].schema;
      return 'treeId' in fields || 'inviteId' in fields;
    });

    it.each(treeEndpointNames)('to %s follows the role', async (endpointName) => {
      const { callers, input } = await createScenario(server);
      const allowedNames = ALLOWED_CALLERS[endpointName];
      const refusedNames = Object.keys(callers).filter((name) => !allowedNames.includes(name));
      // An allowed call can change the tree, so the refused ones go first.
      for (const callerName of [...refusedNames, ...allowedNames]) {
        const call = callers[callerName].call(
          ENDPOINTS[endpointName],
          input,
          CALL_OPTIONS[endpointName],
        );
        expect(await getOutcome(call), callerName).toBe(
          getExpectedOutcome(endpointName, callerName),
        );
      }
    });

    it("to a tree's ring through the tree list is for members only", async () => {
      const { callers } = await createScenario(server);
      for (const [callerName, caller] of Object.entries(callers)) {
        const { memberships } = await caller.call(ENDPOINTS.LIST_MEMBERSHIPS);
        expect(
          memberships.some(({ sealedRing }) => sealedRing),
          callerName,
        ).toBe(MEMBERS.includes(callerName));
      }
    });

    it.each(Object.keys(ENDPOINTS))('to %s needs a token', async (endpointName) => {
      expect(await getOutcome(server.transport(ENDPOINTS[endpointName], {}))).toBe('unauthorized');
    });
  });
}
