import { PARENT_LINES, type ParentLine } from '../graph/parent-line';
import type { SettingSpec } from './settings-spec';

export const PARAMS_VERSION = 1;

const SCOPES = ['person', 'ancestors', 'descendants', 'directLine', 'relatives'] as const;
const NARRATIVE_SCOPES = ['person', 'ancestors', 'descendants'] as const;
const DESCENDANCY_LAYOUTS = ['outline', 'generations'] as const;
const VITAL_STATUSES = ['all', 'living', 'deceased'] as const;
const NUMBERINGS = [
  'daboville',
  'henry',
  'modifiedHenry',
  'register',
  'ngsq',
  'generation',
  'deVilliers',
  'meurgey',
] as const;

export type Numbering = (typeof NUMBERINGS)[number];

/** The parameters of all report types. Each type names those that it uses. */
export interface ReportParams {
  title?: string;
  personId?: string;
  /** One union of the person. When absent, all of them. */
  familyId?: string;
  /** Who is covered when an optional `personId` is set. */
  scope: (typeof SCOPES)[number];
  fromYear?: number;
  toYear?: number;
  /** Text that the place of an event must contain. */
  placeText?: string;
  narrativeScope: (typeof NARRATIVE_SCOPES)[number];
  generations: number;
  line: ParentLine;
  numbering: Numbering;
  layout: (typeof DESCENDANCY_LAYOUTS)[number];
  generationsUp: number;
  generationsDown: number;
  includesPartners: boolean;
  includesNonBirthLinks: boolean;
  includesPlaces: boolean;
  includesPortraits: boolean;
  includesSourceNotes: boolean;
  includesRoutes: boolean;
  blankRowCount: number;
  vitalStatus: (typeof VITAL_STATUSES)[number];
  maxValueCount: number;
  maxCitationCount: number;
  recordHolderCount: number;
  manyChildren: number;
  earlyDeathAge: number;
  longLifeAge: number;
  earlyMarriageAge: number;
  lateMarriageAge: number;
  earlyMotherAge: number;
  earlyFatherAge: number;
  lateMotherAge: number;
  lateFatherAge: number;
}

export type ParamName = keyof ReportParams;

export const PARAM_SPECS: Record<ParamName, SettingSpec> = {
  title: { kind: 'text' },
  personId: { kind: 'text' },
  familyId: { kind: 'text' },
  scope: { kind: 'choice', values: SCOPES },
  fromYear: { kind: 'number', min: -9999, max: 9999 },
  toYear: { kind: 'number', min: -9999, max: 9999 },
  placeText: { kind: 'text' },
  narrativeScope: { kind: 'choice', values: NARRATIVE_SCOPES },
  generations: { kind: 'number', min: 1, max: 200 },
  line: { kind: 'choice', values: PARENT_LINES },
  numbering: { kind: 'choice', values: NUMBERINGS },
  layout: { kind: 'choice', values: DESCENDANCY_LAYOUTS },
  generationsUp: { kind: 'number', min: 0, max: 100 },
  generationsDown: { kind: 'number', min: 0, max: 100 },
  includesPartners: { kind: 'switch' },
  includesNonBirthLinks: { kind: 'switch' },
  includesPlaces: { kind: 'switch' },
  includesPortraits: { kind: 'switch' },
  includesSourceNotes: { kind: 'switch' },
  includesRoutes: { kind: 'switch' },
  blankRowCount: { kind: 'number', min: 0, max: 20 },
  vitalStatus: { kind: 'choice', values: VITAL_STATUSES },
  maxValueCount: { kind: 'number', min: 5, max: 1000, step: 5 },
  maxCitationCount: { kind: 'number', min: 10, max: 500, step: 10 },
  recordHolderCount: { kind: 'number', min: 1, max: 25 },
  manyChildren: { kind: 'number', min: 2, max: 40 },
  earlyDeathAge: { kind: 'number', min: 1, max: 60 },
  longLifeAge: { kind: 'number', min: 60, max: 110 },
  earlyMarriageAge: { kind: 'number', min: 15, max: 30 },
  lateMarriageAge: { kind: 'number', min: 30, max: 100 },
  earlyMotherAge: { kind: 'number', min: 13, max: 30 },
  earlyFatherAge: { kind: 'number', min: 13, max: 30 },
  lateMotherAge: { kind: 'number', min: 30, max: 55 },
  lateFatherAge: { kind: 'number', min: 30, max: 70 },
};

export const DEFAULT_PARAMS: ReportParams = {
  scope: 'directLine',
  narrativeScope: 'descendants',
  generations: 20,
  line: 'both',
  numbering: 'daboville',
  layout: 'outline',
  generationsUp: 10,
  generationsDown: 10,
  includesPartners: true,
  includesNonBirthLinks: true,
  includesPlaces: true,
  includesPortraits: true,
  includesSourceNotes: true,
  includesRoutes: false,
  blankRowCount: 0,
  vitalStatus: 'all',
  maxValueCount: 15,
  maxCitationCount: 20,
  recordHolderCount: 3,
  manyChildren: 10,
  earlyDeathAge: 5,
  longLifeAge: 95,
  earlyMarriageAge: 18,
  lateMarriageAge: 60,
  earlyMotherAge: 18,
  earlyFatherAge: 18,
  lateMotherAge: 45,
  lateFatherAge: 60,
};
