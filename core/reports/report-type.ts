import type { Locale } from '../i18n/locale';
import type { Job } from '../jobs/job';
import type { GeoData } from '../places/geo-data';
import type { TreeReader } from '../store/tree-reader';
import type { ReportRecords } from './data/report-records';
import type { SourceNotes } from './data/source-notes';
import type { ReportContent } from './document';
import type { ParamName, ReportParams } from './params';

export interface ReportContext {
  reader: TreeReader;
  locale: Locale;
  geoData: GeoData;
  /** A Julian day number. */
  today: number;
  params: ReportParams;
  /** The sections or columns to show, in order. */
  parts: string[];
  records: ReportRecords;
  notes: SourceNotes;
}

export interface ReportType {
  /**
   * What `personId` means: the required `root`, an optional `filter` together with `scope`, or an
   * optional person to `compare` with everyone else.
   */
  personRole: 'root' | 'filter' | 'compare';
  /** Whether the year range and the place apply. */
  hasEventFilter: boolean;
  /** The other parameters that the type uses, in the order of its form. */
  paramNames: ParamName[];
  partKind: 'sections' | 'columns';
  /** The ids of the sections or columns in their default order. Each has a text `reports:part.<id>`. */
  parts: string[];
  /** The `parts` that are off by default. */
  optionalParts?: string[];
  buildContent(context: ReportContext, job: Job): Promise<ReportContent>;
}
