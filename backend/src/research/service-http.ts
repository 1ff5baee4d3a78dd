import type { ApiError } from '@kinbough/core/protocol/api-error';
import { createResearchError, type ResearchErrorCode } from '@kinbough/core/protocol/research';
import type { FastifyBaseLogger } from 'fastify';

/** Shorter than the app's request timeout, so that the user learns which server did not answer. */
const DEADLINE_MS = 12_000;
const DEFAULT_RETRY_SECONDS = 60;
const USER_AGENT = 'Kinbough/1.0.0';

const ERROR_CODES_BY_STATUS: Record<number, ResearchErrorCode | undefined> = {
  400: 'refused',
  401: 'reconnect',
  403: 'notPermitted',
  404: 'personMissing',
  410: 'personDeleted',
};

export interface ServiceRequest {
  method?: 'POST';
  headers: Record<string, string>;
  body?: URLSearchParams;
}

/** A wait can last minutes, so the device does the waiting. */
function convertToError({ status, headers }: Response): ApiError {
  const retryAfter = Number(headers.get('Retry-After'));
  const isThrottled = status === 429 || (status === 503 && retryAfter > 0);
  if (!isThrottled) return createResearchError(ERROR_CODES_BY_STATUS[status] ?? 'unavailable');
  const waitSeconds = retryAfter > 0 ? retryAfter : DEFAULT_RETRY_SECONDS;
  return createResearchError('throttled', { waitSeconds, count: Math.ceil(waitSeconds / 60) });
}

/** Sends the requests that one API call makes to the records database. They share one deadline. */
export class ServiceHttp {
  private readonly signal: AbortSignal;

  constructor(
    private readonly log: Pick<FastifyBaseLogger, 'warn'>,
    deadlineMs = DEADLINE_MS,
  ) {
    this.signal = AbortSignal.timeout(deadlineMs);
  }

  /**
   * Returns a successful or redirecting response. Redirects are left to the caller.
   * @throws ApiError for a refusal, a network failure or a timeout.
   */
  async sendRequest(url: URL, request: ServiceRequest): Promise<Response> {
    const response = await fetch(url, {
      ...request,
      headers: { ...request.headers, 'User-Agent': USER_AGENT },
      redirect: 'manual',
      signal: this.signal,
    }).catch((error: Error) => {
      this.log.warn({ err: error.cause ?? error }, 'The records database is unreachable');
      throw createResearchError('unavailable');
    });
    if (response.status < 400) return response;
    await response.body?.cancel();
    this.log.warn({ status: response.status }, 'The records database refused a request');
    throw convertToError(response);
  }
}

/** Returns an empty object for status 204, which the service uses for every empty result. */
export async function readJsonBody<Body extends object>(
  response: Response,
): Promise<Partial<Body>> {
  if (response.status === 204) return {};
  const body: unknown = await response.json().catch(() => undefined);
  if (typeof body !== 'object' || body === null) throw createResearchError('unavailable');
  return body;
}
