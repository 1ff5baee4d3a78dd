import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { sanitizeFileName } from '../file-name';
import type { Files, PickedFile } from '../platform';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;
/** Creating a blob waits for the browser's main process, so small writes are joined first. */
const MIN_BLOB_BYTES = 4 * 2 ** 20;

export function openPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    mimeType: file.type || undefined,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

async function downloadBlob(blob: Blob, name: string): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(blob);
  anchor.download = name;
  anchor.click();
  setTimeout(() => URL.revokeObjectURL(anchor.href), DOWNLOAD_URL_LIFETIME_MS);
}

export const files: Files = {
  async pickFiles({ mimeTypes, multiple } = {}) {
    const { output } = await getDocumentAsync({ type: mimeTypes, multiple, base64: false });
    return Array.from(output ?? [], openPickedFile);
  },

  async createOutputFile(requestedName, mimeType, write) {
    const name = sanitizeFileName(requestedName);
    // The browser can page blobs to disk, which it cannot do with arrays.
    const parts: Blob[] = [];
    let pendingChunks: BlobPart[] = [];
    let pendingByteCount = 0;
    await write({
      async writeBytes(bytes) {
        pendingChunks.push(bytes.slice());
        pendingByteCount += bytes.length;
        if (pendingByteCount < MIN_BLOB_BYTES) return;
        parts.push(new Blob(pendingChunks));
        pendingChunks = [];
        pendingByteCount = 0;
      },
    });
    const blob = new Blob([...parts, ...pendingChunks], { type: mimeType });
    return { name, size: blob.size, shareFile: () => downloadBlob(blob, name) };
  },

  async readAsset(assetModule) {
    const { uri } = Asset.fromModule(assetModule);
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`Loading asset ${uri} failed with status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  },
};
