import { strToU8 } from 'fflate';
import noop from 'lodash/noop';
import { createJob } from '../jobs/job';
import type { BackendClient } from '../protocol/backend-client';
import { UPLOAD_SITE_PICTURE, UPLOAD_SITE_RECORDS } from '../protocol/website';
import { compressBytes } from '../sync/compression';
import type { SiteSink } from './build/site-sink';
import { SITE_FORMAT_VERSION } from './site-format';
import type { SiteRecord } from './site-records';

const CHUNK_CHARACTERS = 500_000;

export type Backend = Pick<BackendClient, 'callEndpoint'>;

/** Sends records in compressed chunks. One chunk travels while the next is being built. */
export class SiteUpload implements SiteSink {
  recordCount = 0;
  private bufferedJson: string[] = [];
  private bufferedLength = 0;
  private pendingRequest?: Promise<void>;
  /** Lets compression yield to the screen. The progress bar is the build's. */
  private readonly compressionJob = createJob();

  constructor(
    private readonly backend: Backend,
    private readonly version: { treeId: string; versionId: string },
    readonly storedFileNames: ReadonlySet<string>,
  ) {}

  async writeRecords(records: SiteRecord[]): Promise<void> {
    this.recordCount += records.length;
    for (const record of records) {
      const json = JSON.stringify(record);
      this.bufferedJson.push(json);
      this.bufferedLength += json.length;
      if (this.bufferedLength >= CHUNK_CHARACTERS) await this.sendChunk();
    }
  }

  writePicture(fileName: string, bytes: Uint8Array): Promise<void> {
    return this.backend.callEndpoint(UPLOAD_SITE_PICTURE, { ...this.version, fileName }, { bytes });
  }

  /** Resolves once the server has every record. */
  async flushRecords(): Promise<void> {
    await this.sendChunk();
    await this.pendingRequest;
  }

  private async sendChunk(): Promise<void> {
    const json = `{"version":${SITE_FORMAT_VERSION},"records":[${this.bufferedJson.join()}]}`;
    this.bufferedJson = [];
    this.bufferedLength = 0;
    const bytes = await compressBytes(strToU8(json), this.compressionJob);
    await this.pendingRequest;
    this.pendingRequest = this.backend.callEndpoint(UPLOAD_SITE_RECORDS, this.version, { bytes });
    // A failure surfaces when the request is awaited. Until then it must not count as unhandled.
    this.pendingRequest.catch(noop);
  }
}
