import { beforeEach, expect, it, jest } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { files, openPickedFile } from './files';

const mockBytesByUri = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  FileMode: { ReadOnly: 'r', WriteOnly: 'w' },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    get size() {
      return mockBytesByUri.get(this.uri).length;
    }
    create = () => mockBytesByUri.set(this.uri, []);
    delete = () => mockBytesByUri.delete(this.uri);
    open() {
      const handle = {
        offset: 0,
        readBytes: (length) =>
          mockBytesByUri.get(this.uri).slice(handle.offset, handle.offset + length),
        writeBytes: (bytes) => mockBytesByUri.get(this.uri).push(...bytes),
        close: jest.fn(),
      };
      return handle;
    }
  },
}));

beforeEach(() => mockBytesByUri.clear());

it('returns no files when the user cancels the picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFiles()).toEqual([]);
});

it('reads a byte range of a picked file', async () => {
  mockBytesByUri.set('file:///picked.ged', [1, 2, 3, 4]);
  const file = openPickedFile({ uri: 'file:///picked.ged', name: 'picked.ged' });
  expect(await file.readBytes(1, 2)).toEqual([2, 3]);
});

it('appends each chunk to the output file', async () => {
  await files.createOutputFile('Smith.ged', 'text/plain', async (sink) => {
    await sink.writeBytes(Uint8Array.of(1, 2));
    await sink.writeBytes(Uint8Array.of(3));
  });
  expect(mockBytesByUri.get('file:///cache/exports/Smith.ged')).toEqual([1, 2, 3]);
});

it('deletes the output file when writing fails', async () => {
  const output = files.createOutputFile('Smith.ged', 'text/plain', () =>
    Promise.reject(new Error('disk is full')),
  );
  await expect(output).rejects.toThrow('disk is full');
  expect(mockBytesByUri.size).toBe(0);
});
