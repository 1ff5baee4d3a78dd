import { reloadAppAsync } from 'expo';
import { cipher } from '../cipher';
import type { Platform } from '../platform';
import { getRandomBytes } from '../random-bytes';
import { browser } from './browser';
import { openDatabase } from './database';
import { getDeviceId } from './device-id';
import { files } from './files';
import { GoogleMap, hasGoogleMapsKey } from './GoogleMap';
import { images } from './images';
import { mediaFiles } from './media-files';
import { network } from './network';
import { printing } from './printing';
import { rasterizer } from './rasterizer';
import { secrets } from './secrets';

export const nativePlatform: Platform = {
  openDatabase,
  getDeviceId,
  getRandomBytes,
  restartApp: () => void reloadAppAsync(),
  files,
  mediaFiles,
  printing,
  rasterizer,
  images,
  secrets,
  cipher,
  network,
  browser,
  StreetMap: hasGoogleMapsKey() ? GoogleMap : undefined,
};
