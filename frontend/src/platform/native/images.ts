import { getEncodedMimeType } from '@kinbough/core/media/pictures';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { getBoundedSize, JPEG_QUALITY, type Images } from '../images';
import type { PickedFile } from '../platform';
import { openPickedFile } from './files';

/** iOS converts HEIC to JPEG but can report the old name, so the extension comes from `uri`. */
function openPickedPhoto({ uri, fileName, mimeType }: ImagePickerAsset): PickedFile {
  const stem = (fileName ?? Paths.basename(uri)).replace(/\.\w+$/, '');
  return openPickedFile({ uri, name: stem + Paths.extname(uri), mimeType });
}

async function takePendingPhotos(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  const assets = result && 'assets' in result ? result.assets : null;
  return assets?.map(openPickedPhoto) ?? [];
}

async function saveBoundedCopy(
  uri: string,
  maxSize: number,
  format: SaveFormat,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const size = getBoundedSize(original, maxSize);
    const resized = await context.resize(size).renderAsync();
    const result = await resized.saveAsync({ format, compress: JPEG_QUALITY });
    original.release();
    resized.release();
    return result;
  } finally {
    context.release();
  }
}

export const images: Images = {
  async pickPhotos(source, { multiple }) {
    if (source === 'camera') {
      if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
      return (await launchCameraAsync()).assets?.map(openPickedPhoto) ?? [];
    }
    // The system's photo picker runs outside the app and needs no permission.
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: multiple,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return assets?.map(openPickedPhoto) ?? [];
  },

  takePendingPhotos: Platform.OS === 'android' ? takePendingPhotos : undefined,

  async encodePicture(bytes, maxSize) {
    const mimeType = getEncodedMimeType(bytes);
    const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const inputFile = new File(Paths.cache, randomUUID());
    inputFile.create();
    try {
      inputFile.write(bytes);
      const { uri, width, height } = await saveBoundedCopy(inputFile.uri, maxSize, format);
      const outputFile = new File(uri);
      const encodedBytes = await outputFile.bytes();
      outputFile.delete();
      return { bytes: encodedBytes, mimeType, width, height };
    } finally {
      inputFile.delete();
    }
  },
};
