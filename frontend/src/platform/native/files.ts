import { Asset } from 'expo-asset';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sanitizeFileName } from '../file-name';
import type { Files, PickedFile } from '../platform';
import { writeFile } from './write-file';

export function openPickedFile({
  uri,
  name,
  mimeType,
}: Pick<DocumentPickerAsset, 'uri' | 'name' | 'mimeType'>): PickedFile {
  const file = new File(uri);
  const { size } = file;
  return {
    name,
    mimeType,
    size,
    async readBytes(offset, length) {
      if (offset >= size) return new Uint8Array();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(Math.min(length, size - offset));
      } finally {
        handle.close();
      }
    },
  };
}

export const files: Files = {
  async pickFiles({ mimeTypes, multiple } = {}) {
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      multiple,
      copyToCacheDirectory: true,
    });
    return assets?.map(openPickedFile) ?? [];
  },

  async createOutputFile(requestedName, mimeType, write) {
    const name = sanitizeFileName(requestedName);
    const file = new File(Paths.cache, 'exports', name);
    await writeFile(file, write);
    return {
      name,
      size: file.size,
      shareFile: () => shareAsync(file.uri, { mimeType, dialogTitle: name }),
    };
  },

  async readAsset(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return new File(asset.localUri ?? asset.uri).bytes();
  },
};
