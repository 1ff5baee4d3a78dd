import { cipher } from '../cipher';
import type { Platform } from '../platform';
import { getRandomBytes } from '../random-bytes';
import { browser } from './browser';
import { openDatabase } from './database';
import { getDeviceId } from './device-id';
import { files } from './files';
import { images } from './images';
import { mediaFiles } from './media-files';
import { network } from './network';
import { printing } from './printing';
import { rasterizer } from './rasterizer';
import { secrets } from './secrets';

export const webPlatform: Platform = {
  openDatabase,
  getDeviceId,
  getRandomBytes,
  restartApp: () => location.reload(),
  files,
  mediaFiles,
  printing,
  rasterizer,
  images,
  secrets,
  cipher,
  network,
  browser,
};
