import { expect, it, jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { mediaFiles } from './media-files';

jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    create() {}
    delete() {}
  }
  return {
    Paths: { cache: 'file:///cache', document: 'file:///old-container' },
    FileMode: { WriteOnly: 'w' },
    File: Entry,
    Directory: Entry,
  };
});

it('resolves a file in the current container after an app update', async () => {
  await mediaFiles.getFileUri('tree1', 'photo1');
  Paths.document = 'file:///new-container';
  expect(await mediaFiles.getFileUri('tree1', 'photo1')).toBe(
    'file:///new-container/media/tree1/photo1',
  );
});

it("rejects a file key outside the tree's directory", async () => {
  await expect(mediaFiles.getFileUri('tree1', '../tree2/photo1')).rejects.toThrow();
});

it('reports a full disk and stores no truncated file', async () => {
  const handle = {
    writeBytes() {
      throw new Error('No space left on device');
    },
    close: jest.fn(),
  };
  const move = jest.fn();
  // On Android, `write` returns normally after a short write.
  Object.assign(File.prototype, { open: () => handle, write: jest.fn(), move });
  await expect(mediaFiles.writeFile('tree1', 'photo1', new Uint8Array(4))).rejects.toThrow(
    'No space',
  );
  expect(move).not.toHaveBeenCalled();
});
