import { expect, it, jest } from '@jest/globals';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { images } from './images';

const mockFiles = new Map();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache', ...jest.requireActual('node:path') },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    create = () => mockFiles.set(this.uri, undefined);
    write = (bytes) => mockFiles.set(this.uri, bytes);
    bytes = async () => mockFiles.get(this.uri);
    delete = () => mockFiles.delete(this.uri);
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

/** Makes the manipulator decode a picture of `size`, and save the name of the format as its content. */
function mockDecodedPicture(size) {
  const context = {
    release: jest.fn(),
    resize(newSize) {
      size = newSize;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      release: jest.fn(),
      async saveAsync({ format }) {
        mockFiles.set('file:///cache/output', format);
        return { ...size, uri: 'file:///cache/output' };
      },
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it('does not open the camera when access is denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await images.pickPhotos('camera', { multiple: false })).toBe('denied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it('names a converted photo by its new format', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/1.jpg', fileName: 'IMG_7.HEIC' }],
  });
  expect(await images.pickPhotos('library', { multiple: true })).toMatchObject([
    { name: 'IMG_7.jpg' },
  ]);
});

it('offers the pending result only on Android', async () => {
  getPendingResultAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/1.jpg' }] });
  const photos = await images.takePendingPhotos?.();
  expect(photos?.map(({ name }) => name)).toEqual(Platform.select({ android: ['1.jpg'] }));
});

it('bounds the longer side of a picture', async () => {
  mockDecodedPicture({ width: 3000, height: 4000 });
  expect(await images.encodePicture(new Uint8Array([0xff, 0xd8]), 400)).toEqual({
    bytes: 'jpeg',
    mimeType: 'image/jpeg',
    width: 300,
    height: 400,
  });
});

it('keeps a small PNG a PNG of the same size', async () => {
  mockDecodedPicture({ width: 80, height: 90 });
  expect(await images.encodePicture(new Uint8Array([0x89, 0x50]), 400)).toEqual({
    bytes: 'png',
    mimeType: 'image/png',
    width: 80,
    height: 90,
  });
});

it('leaves no temporary file when decoding fails', async () => {
  mockDecodedPicture().renderAsync = () => Promise.reject(new Error('Corrupt'));
  await expect(images.encodePicture(new Uint8Array(2), 400)).rejects.toThrow('Corrupt');
  expect(mockFiles.size).toBe(0);
});
