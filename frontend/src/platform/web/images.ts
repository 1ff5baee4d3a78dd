import { getEncodedMimeType } from '@kinbough/core/media/pictures';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { getBoundedSize, JPEG_QUALITY, type Images } from '../images';
import { openPickedFile } from './files';

export const images: Images = {
  async pickPhotos(source, { multiple }) {
    const { assets } = await (source === 'camera'
      ? launchCameraAsync()
      : launchImageLibraryAsync({ allowsMultipleSelection: multiple }));
    return assets?.flatMap(({ file }) => (file ? openPickedFile(file) : [])) ?? [];
  },

  // expo-image-manipulator resamples in JavaScript here, which blocks the page for seconds.
  async encodePicture(bytes, maxSize) {
    const mimeType = getEncodedMimeType(bytes);
    const bitmap = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    const { width, height } = getBoundedSize(bitmap, maxSize);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('OffscreenCanvas returned no 2d context');
    if (mimeType === 'image/jpeg') {
      // JPEG has no alpha channel, so transparent pixels would turn black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
    }
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const blob = await canvas.convertToBlob({ type: mimeType, quality: JPEG_QUALITY });
    return { bytes: new Uint8Array(await blob.arrayBuffer()), mimeType, width, height };
  },
};
