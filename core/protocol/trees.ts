import { array, object, type InferType } from 'yup';
import type { Role } from '../store/tree-rows';
import { defineEndpoint } from './endpoint';
import { createBase64Field, PUBLIC_KEY_FIELD, UUID_FIELD } from './fields';

export const RING_PAYLOAD_FIELD = createBase64Field(128 * 1024);

export const SEALED_RING_SCHEMA = object({
  /** The newest key in the ring. */
  keyId: UUID_FIELD,
  senderPublicKey: PUBLIC_KEY_FIELD,
  recipientPublicKey: PUBLIC_KEY_FIELD,
  payload: RING_PAYLOAD_FIELD,
});

/** A tree's keys, encrypted for one member and authenticated by the sender. */
export type SealedRing = InferType<typeof SEALED_RING_SCHEMA>;

export const TREE_INPUT = object({ treeId: UUID_FIELD });

/** The caller's standing in one tree. */
export interface Membership {
  treeId: string;
  memberId: string;
  role: Role;
  status: 'active' | 'removed' | 'deleted';
  /** The only key that the server accepts new batches and media under. */
  keyId: string;
  lastSequence: number;
  sealedRing?: SealedRing;
}

export const LIST_MEMBERSHIPS = defineEndpoint<{ memberships: Membership[]; serverTime: number }>()(
  'GET',
  '/trees',
  object({}),
);

export const CREATE_TREE = defineEndpoint()(
  'POST',
  '/trees',
  TREE_INPUT.shape({ sealedRing: SEALED_RING_SCHEMA }),
);

export const DELETE_TREE = defineEndpoint()('DELETE', '/trees/:treeId', TREE_INPUT);

/** Stores members' rings. A `keyId` that differs from `previousKeyId` rotates the tree's key. */
export const PUT_TREE_KEYS = defineEndpoint()(
  'PUT',
  '/trees/:treeId/keys',
  TREE_INPUT.shape({
    previousKeyId: UUID_FIELD,
    keyId: UUID_FIELD,
    rings: array(object({ memberId: UUID_FIELD, sealedRing: SEALED_RING_SCHEMA })).required(),
  }),
);
