import { createAssociatedData, openJson, sealJson } from '../crypto/cipher';
import { deriveSharedKey } from '../crypto/key-pair';
import type { JsonObject } from '../model/json';
import { GET_HANDOFF, PUT_HANDOFF } from '../protocol/account';
import type { SyncContext } from './cloud-tree';

/** Where the user is in the app. */
export interface HandoffPosition {
  treeId: string;
  screen: string;
  /** The screen's parameters other than `treeId`, such as the id of the entity that it shows. */
  params: JsonObject;
  screenTitle: string;
}

export interface HandoffOffer extends HandoffPosition {
  deviceName: string;
  /** Epoch milliseconds on the server's clock. */
  savedAt: number;
}

/** Exchanges positions between the account's devices, sealed under a key that only they can derive. */
export class Handoff {
  private key?: Uint8Array;

  constructor(private readonly context: SyncContext) {}

  /** Does nothing for a local tree, or while the device is locked. */
  async savePosition(position: HandoffPosition): Promise<void> {
    const { store, cipher, callEndpoint } = this.context;
    const link = store.getCloudLink(position.treeId);
    const key = this.getKey();
    if (!link || !key) return;
    const sharedPosition = { ...position, treeId: link.cloudId };
    const payload = await sealJson(cipher, key, sharedPosition, createAssociatedData('handoff'));
    await callEndpoint(PUT_HANDOFF, { payload });
  }

  /** Returns another device's recent position if its tree can be opened on this device. */
  async fetchOffer(): Promise<HandoffOffer | undefined> {
    const { store, cipher, callEndpoint } = this.context;
    const key = this.getKey();
    if (!key) return undefined;
    const { handoff } = await callEndpoint(GET_HANDOFF, {});
    if (!handoff) return undefined;
    const { payload, deviceName, savedAt } = handoff;
    const associatedData = createAssociatedData('handoff');
    const position = await openJson<HandoffPosition>(cipher, key, payload, associatedData);
    const entry = store.listCloudTrees().find(({ link }) => link.cloudId === position.treeId);
    if (!entry || entry.link.isJoining) return undefined;
    return { ...position, treeId: entry.tree.id, deviceName, savedAt };
  }

  private getKey(): Uint8Array | undefined {
    const { keyPair } = this.context;
    this.key ??= keyPair && deriveSharedKey(keyPair, keyPair.publicKey);
    return this.key;
  }
}
