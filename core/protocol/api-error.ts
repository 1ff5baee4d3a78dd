import type { TextParams } from '../i18n/locale';
import { UserError } from '../i18n/user-error';

/** A refusal by the server. A handler throws it, and the client throws its copy. */
export class ApiError extends UserError {
  constructor(
    readonly status: number,
    textKey: string,
    params?: TextParams,
  ) {
    super(textKey, params);
    this.name = 'ApiError';
  }
}

/** The server was unreachable, timed out or is temporarily down. */
export class ConnectionError extends UserError {
  constructor() {
    super('sync:errors.needsConnection');
    this.name = 'ConnectionError';
  }
}

export interface ErrorBody {
  textKey: string;
  params?: TextParams;
}

/** Status 401 ends the client's session, so only `unauthorized` may use it. */
const STATUS_BY_CODE = {
  invalidRequest: 400,
  wrongPassword: 400,
  wrongCode: 400,
  unauthorized: 401,
  forbidden: 403,
  notMember: 403,
  notFound: 404,
  inviteUnavailable: 404,
  alreadyMember: 409,
  accountKeyChanged: 409,
  cursorMismatch: 409,
  memberNotReady: 409,
  ownsTrees: 409,
  staleKey: 409,
  treeExists: 409,
  tooLarge: 413,
  rateLimited: 429,
  serverFailure: 500,
  mailFailure: 502,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

export function createApiError(code: ErrorCode): ApiError {
  return new ApiError(STATUS_BY_CODE[code], `sync:errors.${code}`);
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.textKey === `sync:errors.${code}`;
}
