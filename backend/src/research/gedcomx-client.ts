import { createResearchError } from '@kinbough/core/protocol/research';
import type { GedcomxDocument, GedcomxFeed } from '@kinbough/core/research/gedcomx/document';
import { readHints, readMatchPage } from '@kinbough/core/research/gedcomx/read-feed';
import {
  readAncestry,
  readMatch,
  readParentLinks,
} from '@kinbough/core/research/gedcomx/read-relatives';
import { readSources } from '@kinbough/core/research/gedcomx/read-sources';
import { getSearchParams } from '@kinbough/core/research/gedcomx/search-params';
import { formatQuery } from '@kinbough/core/research/query-string';
import type {
  MatchPage,
  RecordHint,
  RemoteAncestry,
  RemoteParentLink,
  RemoteRecord,
} from '@kinbough/core/research/remote-records';
import type { SearchTerms } from '@kinbough/core/research/search-terms';
import { readJsonBody, type ServiceHttp } from './service-http';

const DOCUMENT_TYPE = 'application/x-fs-v1+json';
const FEED_TYPE = 'application/x-gedcomx-atom+json';
const SEARCH_PAGE_SIZE = 20;
const MAX_REDIRECTS = 5;

interface PersonResource<Body> {
  /** The survivor's id, when the requested person was merged. */
  externalId: string;
  body: Partial<Body>;
}

function formatFormalYear(year: number): string {
  return `+${String(year).padStart(4, '0')}`;
}

function getSurvivorId({ status, headers }: Response): string | null {
  return status === 301 ? headers.get('X-Entity-Forwarded-Id') : null;
}

/** Calls a GEDCOM X service with FamilySearch's extensions, as one user. */
export class GedcomxClient {
  constructor(
    private readonly http: ServiceHttp,
    private readonly apiUrl: string,
    private readonly accessToken: string,
  ) {}

  async getDisplayName(): Promise<string | undefined> {
    const response = await this.getResource('/platform/users/current', DOCUMENT_TYPE);
    const { users } = await readJsonBody<{ users: { displayName?: string }[] }>(response);
    return users?.[0]?.displayName;
  }

  async searchPersons(terms: SearchTerms, offset = 0, isStrict = false): Promise<MatchPage> {
    const query = formatQuery({
      ...getSearchParams(terms, formatFormalYear),
      'm.queryRequireDefault': isStrict ? 'on' : undefined,
      offset,
      count: SEARCH_PAGE_SIZE,
    });
    const response = await this.getResource(`/platform/tree/search?${query}`, FEED_TYPE);
    return readMatchPage(await readJsonBody<GedcomxFeed>(response), offset);
  }

  async getRecord(requestedId: string): Promise<RemoteRecord> {
    const { externalId, body } = await this.getPersonResource<GedcomxDocument>(
      requestedId,
      (id) => `/platform/tree/persons/${id}?relatives=true`,
    );
    const match = readMatch(body, externalId);
    if (!match) throw createResearchError('personMissing');
    const sources = await this.getPersonResource<GedcomxDocument>(
      externalId,
      (id) => `/platform/tree/persons/${id}/sources`,
    );
    return { ...match, sources: readSources(sources.body) };
  }

  async getHints(requestedId: string): Promise<RecordHint[]> {
    const { body } = await this.getPersonResource<GedcomxFeed>(
      requestedId,
      (id) => `/platform/tree/persons/${id}/matches?collection=records`,
      FEED_TYPE,
    );
    return readHints(body);
  }

  async getAncestry(requestedId: string, generationCount: number): Promise<RemoteAncestry> {
    const { externalId, body } = await this.getPersonResource<GedcomxDocument>(
      requestedId,
      (id) =>
        `/platform/tree/ancestry?person=${id}&generations=${generationCount}&personDetails=true&marriageDetails=true`,
    );
    if (!body.persons?.length) throw createResearchError('personMissing');
    return readAncestry(body, externalId);
  }

  async getParentLinks(externalIds: string[]): Promise<RemoteParentLink[]> {
    const path = `/platform/tree/persons?pids=${externalIds.map(encodeURIComponent).join(',')}`;
    const response = await this.getResource(path, DOCUMENT_TYPE);
    return readParentLinks(await readJsonBody<GedcomxDocument>(response));
  }

  async logOut(): Promise<void> {
    await this.http.sendRequest(new URL('/platform/logout', this.apiUrl), {
      method: 'POST',
      headers: this.getHeaders('application/json'),
    });
  }

  /** English is requested because normalised dates follow the language, and are parsed. */
  private getHeaders(mediaType: string): Record<string, string> {
    return {
      Authorization: `Bearer ${this.accessToken}`,
      Accept: mediaType,
      'Accept-Language': 'en',
    };
  }

  /** Follows redirects within the API's origin, so the token reaches no other host. It stops at a merge. */
  private async getResource(path: string, mediaType: string): Promise<Response> {
    let url = new URL(path, this.apiUrl);
    for (let count = 0; count <= MAX_REDIRECTS && url.origin === this.apiUrl; count++) {
      const response = await this.http.sendRequest(url, { headers: this.getHeaders(mediaType) });
      if (response.ok || getSurvivorId(response)) return response;
      await response.body?.cancel();
      url = new URL(response.headers.get('Location') ?? '', url);
    }
    throw createResearchError('unavailable');
  }

  /** A merge's `Location` need not keep the query, so the request is rebuilt for the survivor. */
  private async getPersonResource<Body extends object>(
    requestedId: string,
    buildPath: (encodedId: string) => string,
    mediaType = DOCUMENT_TYPE,
  ): Promise<PersonResource<Body>> {
    let externalId = requestedId;
    for (let count = 0; count <= MAX_REDIRECTS; count++) {
      const response = await this.getResource(buildPath(encodeURIComponent(externalId)), mediaType);
      const survivorId = getSurvivorId(response);
      if (!survivorId) return { externalId, body: await readJsonBody<Body>(response) };
      await response.body?.cancel();
      externalId = survivorId;
    }
    throw createResearchError('unavailable');
  }
}
