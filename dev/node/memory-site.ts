import { createLocale } from '@kinbough/core/i18n/locale';
import { createJob, type Job } from '@kinbough/core/jobs/job';
import type { SiteSink } from '@kinbough/core/site/build/site-sink';
import { SITE_ASSETS } from '@kinbough/core/site/pages/assets';
import type { PageContext } from '@kinbough/core/site/pages/page';
import { renderPage } from '@kinbough/core/site/pages/render-page';
import { SINGLETON_ID } from '@kinbough/core/site/site-format';
import type { SearchResult, SiteReader } from '@kinbough/core/site/site-reader';
import type { SiteKind, SiteRecord, SiteRecordOf } from '@kinbough/core/site/site-records';

/** Takes the server's place: it receives a site and renders every file with the server's templates. */
export class MemorySite implements SiteSink, SiteReader {
  readonly storedFileNames = new Set<string>();
  readonly recordsByKind = new Map<SiteKind, Map<string, SiteRecord>>();

  constructor(
    private readonly writeFile: (fileName: string, content: string | Uint8Array) => void,
  ) {}

  async writeRecords(records: SiteRecord[]): Promise<void> {
    for (const record of records) {
      const recordsById = this.recordsByKind.get(record.kind) ?? new Map<string, SiteRecord>();
      this.recordsByKind.set(record.kind, recordsById.set(record.id, record));
    }
  }

  async writePicture(fileName: string, bytes: Uint8Array): Promise<void> {
    this.writeFile(fileName, bytes);
  }

  async getRecords<Kind extends SiteKind>(
    kind: Kind,
    ids: readonly string[],
  ): Promise<SiteRecordOf<Kind>[]> {
    const recordsById = this.recordsByKind.get(kind);
    return ids
      .map((id) => recordsById?.get(id))
      .filter((record): record is SiteRecordOf<Kind> => record !== undefined);
  }

  searchPersons(): Promise<SearchResult> {
    throw new Error('A static file has no query string, so rendering one never searches');
  }

  /** Writes the pages and their assets, and returns the number of pages. */
  async writePages(job: Job = createJob()): Promise<number> {
    const [home] = await this.getRecords('home', [SINGLETON_ID]);
    const { t } = createLocale(home.language);
    const context: PageContext = { reader: this, home, t, allowsIndexing: false };
    const listIds = (kind: SiteKind): string[] => [...(this.recordsByKind.get(kind)?.keys() ?? [])];
    const pageNames = new Set([
      'index',
      'search',
      'surnames',
      'statistics',
      ...listIds('list'),
      ...listIds('person').map((id) => `person-${id}`),
    ]);
    let pageCount = 0;
    for (const pageName of pageNames) {
      const page = await renderPage(context, `${pageName}.html`);
      if (page === undefined) continue;
      this.writeFile(`${pageName}.html`, page);
      pageCount++;
      if (job.shouldYield()) await job.reportProgress(pageCount / pageNames.size);
    }
    for (const [fileName, { content }] of SITE_ASSETS) this.writeFile(fileName, content);
    return pageCount;
  }
}
