import type { SiteRecord } from '../site-records';

/** Where a site is written to. */
export interface SiteSink {
  /** The picture files that the destination already has. They are not encoded or written again. */
  storedFileNames: ReadonlySet<string>;
  writeRecords(records: SiteRecord[]): Promise<void>;
  writePicture(fileName: string, bytes: Uint8Array): Promise<void>;
}
