import type { Cipher } from '@kinbough/core/crypto/cipher';
import type { ByteSink, InputFile } from '@kinbough/core/files/byte-streams';
import type { MediaFiles } from '@kinbough/core/files/media-files';
import type { RandomBytes } from '@kinbough/core/model/ids';
import type { Printing } from '@kinbough/core/paper/printing';
import type { SqlConnection } from '@kinbough/core/store/database';
import type { SecretStore } from '@kinbough/core/sync/account';
import type { ComponentType } from 'react';
import type { Browser } from './browser';
import type { Images } from './images';
import type { MapProps } from './map';
import type { Network } from './network';
import type { Rasterizer } from './rasterizer';

export interface PickedFile extends InputFile {
  mimeType?: string;
}

interface PickOptions {
  mimeTypes?: string[];
  multiple?: boolean;
}

/** A finished temporary file. */
export interface OutputFile {
  name: string;
  size: number;
  /** Opens the system share sheet on phones, and downloads the file in the browser. */
  shareFile(): Promise<void>;
}

export interface Files {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(options?: PickOptions): Promise<PickedFile[]>;
  /** Characters that file systems forbid are replaced in `name`. */
  createOutputFile(
    name: string,
    mimeType: string,
    write: (sink: ByteSink) => Promise<unknown>,
  ): Promise<OutputFile>;
  /** Reads a bundled asset. `assetModule` is the default export of the imported file. */
  readAsset(assetModule: number): Promise<Uint8Array>;
}

export interface DisplayableMediaFiles extends MediaFiles {
  /** Returns an address for an image view. It is valid until the app restarts, so it is never stored. */
  getFileUri(treeId: string, fileKey: string): Promise<string | undefined>;
}

/** The app's outside world. Each entry point passes its own implementation to `createApp`. */
export interface Platform {
  /** Opens the database. `onLost` is called when another browser tab takes it over. */
  openDatabase(onLost: () => void): Promise<SqlConnection>;
  getDeviceId(): Promise<string>;
  getRandomBytes: RandomBytes;
  restartApp(): void;
  files: Files;
  mediaFiles: DisplayableMediaFiles;
  printing: Printing;
  rasterizer: Rasterizer;
  images: Images;
  secrets: SecretStore;
  cipher: Cipher;
  network: Network;
  browser: Browser;
  /** An online map. Absent in the browser and in builds without a maps key. */
  StreetMap?: ComponentType<MapProps>;
}
