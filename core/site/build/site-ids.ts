import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Shortens records' UUIDs for addresses. A record keeps its address from one publish to the next. */
export class SiteIds {
  private readonly siteIdsByRecordId = new Map<string, string>();
  private readonly usageCounts = new Map<string, number>();

  getSiteId(recordId: string): string {
    let siteId = this.siteIdsByRecordId.get(recordId);
    if (siteId === undefined) {
      // The UUIDs of one import differ only in their last digits.
      const shortId = (recordId.slice(0, 4) + recordId.slice(-6)).replace(/[^a-z0-9]/g, 'x');
      const usageCount = this.usageCounts.get(shortId) ?? 0;
      siteId = usageCount === 0 ? shortId : `${shortId}_${usageCount}`;
      this.usageCounts.set(shortId, usageCount + 1);
      this.siteIdsByRecordId.set(recordId, siteId);
    }
    return siteId;
  }
}

/** Returns a stable id of 16 hexadecimal digits for a surname or a file key. */
export function deriveSiteId(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)).subarray(0, 8));
}
