import type { Platform } from '../platform';
import { getRandomBytes } from '../random-bytes';
import { openDatabase } from './database';
import { getDeviceId } from './device-id';
import { files } from './files';
import { images } from './images';
import { mediaFiles } from './media-files';
import { printing } from './printing';

export const webPlatform: Platform = {
  openDatabase,
  getDeviceId,
  getRandomBytes,
  restartApp: () => location.reload(),
  files,
  mediaFiles,
  printing,
  images,
};
