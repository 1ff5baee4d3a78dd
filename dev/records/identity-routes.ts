import { createHash, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { Query } from './feeds';

export const CLIENT_ID = 'kinbough-dev';
export const RECORDS_LOGIN = { username: 'researcher', password: 'family-history' };

const OAUTH_PATH = '/cis-web/oauth2/v3';

function renderSignInPage(message: string): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sample Records</title>
<style>
  body { font: 17px/1.5 system-ui; max-width: 22em; margin: 3em auto; padding: 0 1em }
  label, input, button { display: block; width: 100%; box-sizing: border-box; font: inherit }
  input, button { min-height: 44px; margin-bottom: 1em }
</style>
<h1>Sample Records</h1>
<p>${message} Sign in as <b>${RECORDS_LOGIN.username}</b> with <b>${RECORDS_LOGIN.password}</b>.</p>
<form method="post">
  <label>Username <input name="username" autocapitalize="none"></label>
  <label>Password <input name="password" type="password"></label>
  <button name="decision" value="allow">Allow Kinbough</button>
  <button name="decision" value="deny">Deny</button>
</form>`;
}

/** Serves OAuth 2's authorization-code flow with PKCE, and adds each issued token to `accessTokens`. */
export function registerIdentityRoutes(server: FastifyInstance, accessTokens: Set<string>): void {
  const requestsByCode = new Map<string | undefined, Query>();

  server.route<{ Querystring: Query; Body: Query }>({
    method: ['GET', 'POST'],
    url: `${OAUTH_PATH}/authorization`,
    handler: async ({ method, query, body }, reply) => {
      const isValid =
        query.response_type === 'code' &&
        query.client_id === CLIENT_ID &&
        query.code_challenge_method === 'S256';
      if (!isValid || !query.redirect_uri)
        return reply.code(400).send({ error: 'invalid_request' });
      if (method !== 'POST')
        return reply.type('text/html').send(renderSignInPage('Everyone here is invented.'));

      const redirectUrl = new URL(query.redirect_uri);
      redirectUrl.searchParams.set('state', query.state ?? '');
      const { username, password } = RECORDS_LOGIN;
      if (body.decision === 'deny') {
        redirectUrl.searchParams.set('error', 'access_denied');
      } else if (body.username === username && body.password === password) {
        const code = randomUUID();
        requestsByCode.set(code, query);
        redirectUrl.searchParams.set('code', code);
      } else {
        return reply.type('text/html').send(renderSignInPage('Wrong username or password.'));
      }
      return reply.redirect(redirectUrl.href, 302);
    },
  });

  server.post<{ Body: Query }>(`${OAUTH_PATH}/token`, async ({ body }, reply) => {
    const request = requestsByCode.get(body.code);
    requestsByCode.delete(body.code);
    const challenge = createHash('sha256')
      .update(body.code_verifier ?? '')
      .digest('base64url');
    const isValid =
      body.grant_type === 'authorization_code' &&
      body.client_id === CLIENT_ID &&
      request?.code_challenge === challenge &&
      request.redirect_uri === body.redirect_uri;
    if (!isValid) return reply.code(400).send({ error: 'invalid_grant' });
    const accessToken = randomUUID();
    accessTokens.add(accessToken);
    return { access_token: accessToken, token_type: 'Bearer' };
  });
}
