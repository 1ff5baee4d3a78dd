import { array, boolean, number, object, string } from 'yup';
import type { TextParams } from '../i18n/locale';
import type {
  MatchPage,
  RecordHint,
  RecordsProvider,
  RemoteAncestry,
  RemoteParentLink,
  RemoteRecord,
} from '../research/remote-records';
import { ApiError } from './api-error';
import { defineEndpoint } from './endpoint';

// These limits are the records database's own.
export const MAX_GENERATIONS_PER_CALL = 8;
export const MAX_IDS_PER_CALL = 200;
export const MAX_SEARCH_OFFSET = 4999;

/** Where the server sends the in-app browser of a phone after the user has signed in to the records database. */
export const NATIVE_RETURN_URL = 'kinbough://records-authorized';

const CLIENT_KINDS = ['native', 'web'] as const;
export type ClientKind = (typeof CLIENT_KINDS)[number];

export interface RecordsAccount {
  /** Absent when the server has no records database. */
  provider?: RecordsProvider;
  status: 'disconnected' | 'connected' | 'expired';
  displayName?: string;
}

/** An expired token is 409, because 401 would end the user's Kinbough session. */
const STATUS_BY_CODE = {
  authorizationFailed: 400,
  refused: 400,
  notPermitted: 403,
  noDatabase: 404,
  personMissing: 404,
  reconnect: 409,
  personDeleted: 410,
  throttled: 429,
  unavailable: 502,
} as const;

export type ResearchErrorCode = keyof typeof STATUS_BY_CODE;

export function createResearchError(code: ResearchErrorCode, params?: TextParams): ApiError {
  return new ApiError(STATUS_BY_CODE[code], `research:errors.${code}`, params);
}

export function isResearchError(error: unknown, code: ResearchErrorCode): error is ApiError {
  return error instanceof ApiError && error.textKey === `research:errors.${code}`;
}

const EXTERNAL_ID_FIELD = string()
  .required()
  .matches(/^[\w-]{1,64}$/);

export const GET_RECORDS_ACCOUNT = defineEndpoint<RecordsAccount>()(
  'GET',
  '/research/account',
  object({}),
);

export const START_AUTHORIZATION = defineEndpoint<{ url: string }>()(
  'POST',
  '/research/authorization',
  object({ clientKind: string().required().oneOf(CLIENT_KINDS) }),
);

export const CONNECT_RECORDS_ACCOUNT = defineEndpoint()(
  'PUT',
  '/research/account',
  object({ state: string().required().max(100), code: string().required().max(2000) }),
);

export const DISCONNECT_RECORDS_ACCOUNT = defineEndpoint()(
  'DELETE',
  '/research/account',
  object({}),
);

/** `person` is `SearchTerms` as JSON. Terms only rank the matches, unless `isStrict` makes each a filter. */
export const SEARCH_RECORDS = defineEndpoint<MatchPage>()(
  'GET',
  '/research/records',
  object({
    person: string().required(),
    isStrict: boolean(),
    offset: number().integer().min(0).max(MAX_SEARCH_OFFSET),
  }),
);

export const GET_RECORD = defineEndpoint<RemoteRecord>()(
  'GET',
  '/research/records/:externalId',
  object({ externalId: EXTERNAL_ID_FIELD }),
);

export const GET_RECORD_HINTS = defineEndpoint<RecordHint[]>()(
  'GET',
  '/research/records/:externalId/hints',
  object({ externalId: EXTERNAL_ID_FIELD }),
);

export const DOWNLOAD_ANCESTRY = defineEndpoint<RemoteAncestry>()(
  'GET',
  '/research/records/:externalId/ancestry',
  object({
    externalId: EXTERNAL_ID_FIELD,
    generationCount: number().required().integer().min(1).max(MAX_GENERATIONS_PER_CALL),
  }),
);

/** An ancestry does not say whether a link is by birth, adoption or marriage. This call does. */
export const DOWNLOAD_PARENT_LINKS = defineEndpoint<RemoteParentLink[]>()(
  'POST',
  '/research/parent-links',
  object({ externalIds: array(EXTERNAL_ID_FIELD).required().min(1).max(MAX_IDS_PER_CALL) }),
);
