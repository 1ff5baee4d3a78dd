import { number, object, type InferType } from 'yup';
import { defineEndpoint } from './endpoint';
import { createBase64Field, PUBLIC_KEY_FIELD, UUID_FIELD } from './fields';

export const HANDOFF_LIFETIME_MS = 10 * 60 * 1000;

const ACCOUNT_KEYS_SCHEMA = object({
  version: number().required().integer(),
  publicKey: PUBLIC_KEY_FIELD,
  salt: createBase64Field(64),
  wrappedPrivateKey: createBase64Field(256),
});

/** An account's key pair, with the private key encrypted under the passphrase. */
export type AccountKeys = InferType<typeof ACCOUNT_KEYS_SCHEMA>;

export interface Device {
  sessionId: string;
  deviceName: string;
  /** Epoch milliseconds. */
  lastSeenAt: number;
}

export const GET_ACCOUNT_KEYS = defineEndpoint<{ keys?: AccountKeys }>()(
  'GET',
  '/account/keys',
  object({}),
);

/** Succeeds only while the account's public key is `previousPublicKey`. */
export const PUT_ACCOUNT_KEYS = defineEndpoint()(
  'PUT',
  '/account/keys',
  object({ keys: ACCOUNT_KEYS_SCHEMA, previousPublicKey: PUBLIC_KEY_FIELD.optional() }),
);

export const LIST_DEVICES = defineEndpoint<Device[]>()('GET', '/account/devices', object({}));

export const SIGN_OUT_DEVICE = defineEndpoint()(
  'DELETE',
  '/account/devices/:sessionId',
  object({ sessionId: UUID_FIELD }),
);

/** Refused while the account owns a cloud tree. */
export const DELETE_ACCOUNT = defineEndpoint()('DELETE', '/account', object({}));

export const PUT_HANDOFF = defineEndpoint()(
  'PUT',
  '/handoff',
  object({ payload: createBase64Field(4096) }),
);

/** Returns the latest position that another device saved within `HANDOFF_LIFETIME_MS`. */
export const GET_HANDOFF = defineEndpoint<{
  handoff?: { payload: string; deviceName: string; savedAt: number };
}>()('GET', '/handoff', object({}));
