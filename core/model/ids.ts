import { bytesToHex } from '@noble/hashes/utils.js';

/** A cryptographically secure source of random bytes. */
export type RandomBytes = (byteCount: number) => Uint8Array;

const UUID_PREFIX_LENGTH = 28;

/** Creates the ids of records and of the items inside them. */
export class IdGenerator {
  private lastItemTime = 0;

  constructor(private readonly getRandomBytes: RandomBytes) {}

  /** Returns a version 4 UUID, for a tree, a record or an edit. */
  createUuid(): string {
    const bytes = this.getRandomBytes(16);
    bytes[6] = (bytes[6] & 0x0f) | 0x40;
    bytes[8] = (bytes[8] & 0x3f) | 0x80;
    return bytesToHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  /** Returns an id for a name, event or other item. Later ids sort after earlier ones. */
  createItemId(): string {
    this.lastItemTime = Math.max(Date.now(), this.lastItemTime + 1);
    return this.lastItemTime.toString(36).padStart(9, '0') + bytesToHex(this.getRandomBytes(4));
  }

  /** Returns a generator of UUIDs that share the prefix of `seedUuid`, so that an import compresses well. */
  createUuidSequence(seedUuid = this.createUuid()): () => string {
    const prefix = seedUuid.slice(0, UUID_PREFIX_LENGTH);
    let counter = 0;
    return () => prefix + (counter++).toString(16).padStart(8, '0');
  }
}
