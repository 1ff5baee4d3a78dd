import { anniversariesList } from './lists/anniversaries-list';
import { eventsList } from './lists/events-list';
import { marriagesList } from './lists/marriages-list';
import { personsList } from './lists/persons-list';
import { placesList } from './lists/places-list';
import { sourcesList } from './lists/sources-list';
import { analysisReport } from './types/analysis/analysis-report';
import { descendancyReport } from './types/descendancy/descendancy-report';
import { familyReport } from './types/family-report';
import { kinshipReport } from './types/kinship-report';
import { mapReport } from './types/map/map-report';
import { narrativeReport } from './types/narrative-report';
import { particularitiesReport } from './types/particularities/particularities-report';
import { personReport } from './types/person-report';
import { plausibilityReport } from './types/plausibility-report';

const REPORTS = {
  person: personReport,
  family: familyReport,
  kinship: kinshipReport,
  narrative: narrativeReport,
  descendancy: descendancyReport,
  particularities: particularitiesReport,
  map: mapReport,
  'person-analysis': analysisReport,
  plausibility: plausibilityReport,
};

const LISTS = {
  places: placesList,
  events: eventsList,
  anniversaries: anniversariesList,
  persons: personsList,
  marriages: marriagesList,
  sources: sourcesList,
};

/** Every report and list, by the `type` of its `ReportDoc`. Each has texts under `reports:type.<id>`. */
export const REPORT_TYPES = { ...REPORTS, ...LISTS };

export type ReportTypeId = keyof typeof REPORT_TYPES;

export const REPORT_IDS = Object.keys(REPORTS) as ReportTypeId[];
export const LIST_IDS = Object.keys(LISTS) as ReportTypeId[];
export const REPORT_TYPE_IDS = [...REPORT_IDS, ...LIST_IDS];

export function isReportTypeId(id: string | undefined): id is ReportTypeId {
  return REPORT_TYPE_IDS.some((typeId) => typeId === id);
}
