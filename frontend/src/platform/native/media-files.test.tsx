import { expect, it, jest } from '@jest/globals';
import { Paths } from 'expo-file-system';
import { mediaFiles } from './media-files';

jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
  }
  return { Paths: { document: 'file:///old-container' }, File: Entry, Directory: Entry };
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
