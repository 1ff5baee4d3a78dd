import { createHash } from 'node:crypto';
import { createResearchError, isResearchError } from '@kinbough/core/protocol/research';
import { formatQuery } from '@kinbough/core/research/query-string';
import { readJsonBody, type ServiceHttp } from './service-http';
import type { RecordsSettings } from './settings';

const AUTHORIZATION_PATH = '/cis-web/oauth2/v3/authorization';
const TOKEN_PATH = '/cis-web/oauth2/v3/token';

/** What both steps of one authorization-code flow with PKCE (RFC 7636) must agree on. */
interface AuthorizationFlow {
  redirectUri: string;
  codeVerifier: string;
}

export function buildAuthorizationUrl(
  { identityUrl, clientId, scope }: RecordsSettings,
  { redirectUri, codeVerifier, state }: AuthorizationFlow & { state: string },
): string {
  const query = formatQuery({
    response_type: 'code',
    client_id: clientId,
    redirect_uri: redirectUri,
    state,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    scope,
  });
  return `${identityUrl}${AUTHORIZATION_PATH}?${query}`;
}

/** Returns the access token. */
export async function exchangeCode(
  http: ServiceHttp,
  { identityUrl, clientId }: RecordsSettings,
  { redirectUri, codeVerifier, code }: AuthorizationFlow & { code: string },
): Promise<string> {
  const response = await http
    .sendRequest(new URL(TOKEN_PATH, identityUrl), {
      method: 'POST',
      headers: { Accept: 'application/json' },
      body: new URLSearchParams({
        grant_type: 'authorization_code',
        code,
        client_id: clientId,
        code_verifier: codeVerifier,
        redirect_uri: redirectUri,
      }),
    })
    .catch((error: unknown) => {
      const isRejected = isResearchError(error, 'refused') || isResearchError(error, 'reconnect');
      throw isRejected ? createResearchError('authorizationFailed') : error;
    });
  const { access_token: accessToken } = await readJsonBody<{ access_token: string }>(response);
  if (!accessToken) throw createResearchError('authorizationFailed');
  return accessToken;
}
