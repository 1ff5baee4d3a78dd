import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { toByteArray } from 'base64-js';
import { strFromU8, strToU8 } from 'fflate';
import { createAssociatedData, NewerFormatError } from '../crypto/cipher';
import type { KeyRing } from '../crypto/key-ring';
import { GET_MEDIA, LIST_MEDIA, PUT_MEDIA } from '../protocol/sync';
import type { CloudTree } from './cloud-tree';
import { getTrustedRing, KeyUnavailableError } from './tree-keys';

/** A sealed file is this version byte, the key's id, and the AES-GCM output. */
const MEDIA_FORMAT_VERSION = 1;
const KEY_ID_LENGTH = 36;

/** Hides the file's extension from the server. */
function getRemoteKey(fileKey: string): string {
  return bytesToHex(sha256(strToU8(fileKey))).slice(0, 32);
}

/** Splits the files of the tree's media records, those in the trash included, by whether this device has them. */
export async function listMediaFileKeys({
  context,
  tree,
}: CloudTree): Promise<{ presentKeys: string[]; absentKeys: string[] }> {
  const fileKeys = await tree.fileReferences.listMediaFileKeys();
  const storedKeys = new Set(await context.store.context.mediaFiles.listFileKeys(tree.id));
  return {
    presentKeys: fileKeys.filter((fileKey) => storedKeys.has(fileKey)),
    absentKeys: fileKeys.filter((fileKey) => !storedKeys.has(fileKey)),
  };
}

/** Lists the files that this device has and the server lacks. */
export async function listUnsentFileKeys(cloudTree: CloudTree): Promise<string[]> {
  const { presentKeys } = await listMediaFileKeys(cloudTree);
  if (presentKeys.length === 0) return [];
  const treeId = cloudTree.cloudId;
  const remoteKeys = new Set(await cloudTree.context.callEndpoint(LIST_MEDIA, { treeId }));
  return presentKeys.filter((fileKey) => !remoteKeys.has(getRemoteKey(fileKey)));
}

export async function uploadFile(
  { context, tree, cloudId: treeId }: CloudTree,
  { currentKeyId: keyId, keys }: KeyRing,
  fileKey: string,
): Promise<void> {
  const content = await context.store.context.mediaFiles.readFile(tree.id, fileKey);
  if (!content) return;
  const sealed = await context.cipher.sealBytes(
    toByteArray(keys[keyId]),
    content,
    createAssociatedData('media', treeId, fileKey),
  );
  await context.callEndpoint(
    PUT_MEDIA,
    { treeId, keyId, remoteKey: getRemoteKey(fileKey) },
    { bytes: concatBytes(Uint8Array.of(MEDIA_FORMAT_VERSION), strToU8(keyId), sealed) },
  );
}

/** Fetches a file, stores it on this device and returns its content. */
export async function downloadFile(cloudTree: CloudTree, fileKey: string): Promise<Uint8Array> {
  const { context, tree, cloudId: treeId } = cloudTree;
  const bytes = await context.callEndpoint(
    GET_MEDIA,
    { treeId, remoteKey: getRemoteKey(fileKey) },
    { isBinaryResponse: true },
  );
  if (bytes[0] > MEDIA_FORMAT_VERSION) throw new NewerFormatError();
  const ring = await cloudTree.runExclusive(() => getTrustedRing(cloudTree));
  const key = ring?.keys[strFromU8(bytes.subarray(1, 1 + KEY_ID_LENGTH))];
  if (!key) throw new KeyUnavailableError();
  const content = await context.cipher.openBytes(
    toByteArray(key),
    bytes.slice(1 + KEY_ID_LENGTH),
    createAssociatedData('media', treeId, fileKey),
  );
  await tree.writeMediaFile(fileKey, content);
  return content;
}
