import { number, object, string } from 'yup';
import { defineEndpoint } from './endpoint';
import { createBase64Field, UUID_FIELD } from './fields';
import { TREE_INPUT, type Membership } from './trees';

export const MAX_BATCH_BYTES = 16 * 1024 * 1024;
export const MAX_MEDIA_BYTES = 100 * 1024 * 1024;

export const STREAM_PATH = '/sync/stream';
export const STREAM_HEARTBEAT_MS = 20_000;

/** The last batch that a device has applied. `since` is 0 before the first. */
export interface Cursor {
  since: number;
  sinceBatchId?: string;
}

const CURSOR_INPUT = TREE_INPUT.shape({
  since: number()
    .required()
    .integer()
    .min(0)
    .max(2 ** 31 - 1),
  sinceBatchId: UUID_FIELD.optional(),
});

export interface SealedBatch {
  batchId: string;
  keyId: string;
  payload: string;
}

export interface StoredBatch extends SealedBatch {
  sequence: number;
  /** Absent when the author's account was deleted. */
  authorEmail?: string;
}

export interface PullPage {
  batches: StoredBatch[];
  membership: Membership;
}

/** Appends a batch. Repeating a `batchId` returns the sequence number that it already has. */
export const PUSH_BATCH = defineEndpoint<{ sequence: number }>()(
  'POST',
  '/sync/push',
  CURSOR_INPUT.shape({
    batchId: UUID_FIELD,
    keyId: UUID_FIELD,
    payload: createBase64Field(MAX_BATCH_BYTES),
  }),
);

export const PULL_BATCHES = defineEndpoint<PullPage>()('GET', '/sync/pull', CURSOR_INPUT);

const MEDIA_INPUT = TREE_INPUT.shape({
  remoteKey: string()
    .required()
    .matches(/^[0-9a-f]{32}$/),
});

/** The body is the sealed file, so the input travels in the path and the query string. */
export const PUT_MEDIA = defineEndpoint()(
  'PUT',
  '/media/:remoteKey',
  MEDIA_INPUT.shape({ keyId: UUID_FIELD }),
);

export const GET_MEDIA = defineEndpoint<Uint8Array>()('GET', '/media/:remoteKey', MEDIA_INPUT);

export const LIST_MEDIA = defineEndpoint<string[]>()('GET', '/trees/:treeId/media', TREE_INPUT);

/** The client's first message. A token in the address would reach proxy logs. */
export const STREAM_HELLO_SCHEMA = object({ accessToken: string().required().max(100) });

export type StreamMessage =
  | { type: 'ready' }
  | { type: 'heartbeat' }
  /** The account's keys, trees, invites or fellow members changed. */
  | { type: 'account' }
  | { type: 'batch'; treeId: string; sequence: number };
