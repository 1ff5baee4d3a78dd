import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { Mutex } from 'async-mutex';
import { fromByteArray, toByteArray } from 'base64-js';
import { KEY_BYTES, type Cipher } from '../crypto/cipher';
import { createKeyPair, type KeyPair } from '../crypto/key-pair';
import { unwrapKeyPair, wrapKeyPair } from '../crypto/passphrase';
import { UserError } from '../i18n/user-error';
import type { Job } from '../jobs/job';
import type { RandomBytes } from '../model/ids';
import {
  DELETE_ACCOUNT,
  GET_ACCOUNT_KEYS,
  PUT_ACCOUNT_KEYS,
  type AccountKeys,
} from '../protocol/account';
import { LOG_IN, LOG_OUT, type Session, type SignOutRequest } from '../protocol/auth';
import { BackendClient, type SessionHolder } from '../protocol/backend-client';
import type { Transport } from '../protocol/http-transport';
import { Emitter } from '../store/emitter';

const SECRET_NAME = 'kinbough.account.v1';

/** The device's secure storage. */
export interface SecretStore {
  readSecret(name: string): Promise<string | undefined>;
  writeSecret(name: string, value: string): Promise<void>;
}

export interface AccountOptions {
  transport: Transport;
  secrets: SecretStore;
  cipher: Cipher;
  getRandomBytes: RandomBytes;
  deviceName: string;
}

export interface AccountState {
  /** The account whose cloud trees are open on this device. It outlasts an expired session. */
  email?: string;
  isSignedIn: boolean;
  /** This device holds the account's private key. */
  isUnlocked: boolean;
}

export type Credentials = { email: string } & (
  { password: string } | { code: string; newPassword?: string }
);

interface StoredAccount {
  email?: string;
  session?: Session;
  /** Base64. */
  privateKey?: string;
  /** The sessions that this device has left and the server has yet to end. */
  pendingSignOuts?: SignOutRequest[];
}

/** Returns the pending sign-outs, plus one for the stored session. */
function queueSignOut({ session, pendingSignOuts = [] }: StoredAccount): SignOutRequest[] {
  if (!session) return pendingSignOuts;
  const refreshHash = bytesToHex(sha256(utf8ToBytes(session.refreshToken)));
  return [...pendingSignOuts, { sessionId: session.sessionId, refreshHash }];
}

/** The user's session and private key on this device. */
export class Account implements SessionHolder {
  readonly backend: BackendClient;
  /** Emits after a sign-in, a sign-out or a change of key, but not after a token refresh. */
  readonly changes = new Emitter<AccountState>();
  private readonly storageMutex = new Mutex();

  private constructor(
    readonly options: AccountOptions,
    private stored: StoredAccount,
  ) {
    this.backend = new BackendClient(options.transport, this);
  }

  /** Makes no network call. */
  static async open(options: AccountOptions): Promise<Account> {
    const json = await options.secrets.readSecret(SECRET_NAME);
    return new Account(options, json ? (JSON.parse(json) as StoredAccount) : {});
  }

  getState(): AccountState {
    const { email, session, privateKey } = this.stored;
    return { email, isSignedIn: session !== undefined, isUnlocked: privateKey !== undefined };
  }

  getKeyPair(): KeyPair | undefined {
    const { privateKey } = this.stored;
    return privateKey ? createKeyPair(toByteArray(privateKey)) : undefined;
  }

  getSession(): Session | undefined {
    return this.stored.session;
  }

  replaceSession(session: Session | undefined): Promise<void> {
    return this.updateStored((stored) => (stored.session ? { ...stored, session } : stored));
  }

  async logIn(credentials: Credentials): Promise<void> {
    const { transport, deviceName } = this.options;
    const session = await transport(LOG_IN, { ...credentials, deviceName });
    await this.updateStored((stored) => ({
      email: session.email,
      session,
      privateKey: stored.email === session.email ? stored.privateKey : undefined,
      pendingSignOuts: queueSignOut(stored),
    }));
  }

  /** Erases the tokens and the key. It makes no network call; `sendPendingSignOuts` tells the server. */
  signOut(): Promise<void> {
    return this.updateStored((stored) => ({ pendingSignOuts: queueSignOut(stored) }));
  }

  /** Ends the server's sessions that this device has left. After a failure the rest stay pending. */
  async sendPendingSignOuts(): Promise<void> {
    for (const request of this.stored.pendingSignOuts ?? []) {
      await this.options.transport(LOG_OUT, request);
      await this.updateStored((stored) => ({
        ...stored,
        pendingSignOuts: stored.pendingSignOuts?.filter((other) => other !== request),
      }));
    }
  }

  async deleteAccount(): Promise<void> {
    await this.backend.callEndpoint(DELETE_ACCOUNT, {});
    await this.updateStored(({ pendingSignOuts }) => ({ pendingSignOuts }));
  }

  async fetchKeys(): Promise<AccountKeys | undefined> {
    return (await this.backend.callEndpoint(GET_ACCOUNT_KEYS, {})).keys;
  }

  /** Makes a new key pair. One that replaces `previousKeys` opens none of the account's trees. */
  async createKeys(passphrase: string, job: Job, previousKeys?: AccountKeys): Promise<void> {
    const keyPair = createKeyPair(this.options.getRandomBytes(KEY_BYTES));
    await this.uploadKeyPair(keyPair, passphrase, previousKeys?.publicKey, job);
    await this.storeKeyPair(keyPair);
  }

  async unlockKeys(keys: AccountKeys, passphrase: string, job: Job): Promise<void> {
    await this.storeKeyPair(await unwrapKeyPair(this.options.cipher, keys, passphrase, job));
  }

  async changePassphrase(passphrase: string, job: Job): Promise<void> {
    const keyPair = this.getKeyPair();
    if (!keyPair) throw new UserError('sync:errors.unlockFirst');
    await this.uploadKeyPair(keyPair, passphrase, keyPair.publicKey, job);
  }

  /** Undefined locks the device. */
  storeKeyPair(keyPair: KeyPair | undefined): Promise<void> {
    const privateKey = keyPair && fromByteArray(keyPair.privateKey);
    return this.updateStored((stored) => ({ ...stored, privateKey }));
  }

  private async uploadKeyPair(
    keyPair: KeyPair,
    passphrase: string,
    previousPublicKey: string | undefined,
    job: Job,
  ): Promise<void> {
    const keys = await wrapKeyPair(this.options, keyPair, passphrase, job);
    await this.backend.callEndpoint(PUT_ACCOUNT_KEYS, { keys, previousPublicKey });
  }

  /** Writes before it switches over: using an access token invalidates the previous refresh token. */
  private updateStored(update: (stored: StoredAccount) => StoredAccount): Promise<void> {
    return this.storageMutex.runExclusive(async () => {
      const previous = this.stored;
      const next = update(previous);
      await this.options.secrets.writeSecret(SECRET_NAME, JSON.stringify(next));
      this.stored = next;
      const isSameState =
        next.email === previous.email &&
        next.session?.sessionId === previous.session?.sessionId &&
        next.privateKey === previous.privateKey;
      if (!isSameState) this.changes.emit(this.getState());
    });
  }
}
