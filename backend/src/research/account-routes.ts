import {
  CONNECT_RECORDS_ACCOUNT,
  createResearchError,
  DISCONNECT_RECORDS_ACCOUNT,
  GET_RECORDS_ACCOUNT,
  NATIVE_RETURN_URL,
  START_AUTHORIZATION,
  type ClientKind,
} from '@kinbough/core/protocol/research';
import { formatQuery } from '@kinbough/core/research/query-string';
import { object, string } from 'yup';
import { createToken, hashToken } from '../auth/secrets';
import { getDate, type ServerContext } from '../context';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit';
import type { Router } from '../http/router';
import { callAsUser, describeAccount, requireRecordsSettings, saveAccount } from './accounts';
import { GedcomxClient } from './gedcomx-client';
import { buildAuthorizationUrl, exchangeCode } from './oauth';
import { openSecret, sealSecret } from './sealed-secret';
import { ServiceHttp } from './service-http';

const CALLBACK_PATH = '/research/callback';
const WEB_RETURN_PATH = '/records-authorized.html';
const AUTHORIZATION_LIFETIME_MS = 30 * 60 * 1000;
const AUTHORIZATION_LIMIT: RateLimit = {
  name: 'recordsAuthorization',
  maxCount: 30,
  windowMs: AUTHORIZATION_LIFETIME_MS,
};

const CALLBACK_SCHEMA = object({ state: string().default(''), code: string(), error: string() });

function getRedirectUri({ publicUrl }: ServerContext): string {
  return publicUrl + CALLBACK_PATH;
}

/** Returns the address of the service's sign-in page. It replaces the user's unfinished flow. */
async function startAuthorization(
  context: ServerContext,
  userId: string,
  clientKind: ClientKind,
): Promise<string> {
  const settings = requireRecordsSettings(context);
  const state = createToken();
  const codeVerifier = createToken();
  const columns = {
    clientKind,
    stateHash: hashToken(state),
    sealedVerifier: sealSecret(settings, userId, codeVerifier),
    expiresAt: getDate(context, AUTHORIZATION_LIFETIME_MS),
  };
  await context.database
    .insertInto('recordsAuthorizations')
    .values({ ...columns, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
    .execute();
  const redirectUri = getRedirectUri(context);
  return buildAuthorizationUrl(settings, { redirectUri, codeVerifier, state });
}

/** Ends the flow that `userId` started with `state`, and returns its PKCE verifier. */
async function consumeVerifier(
  context: ServerContext,
  userId: string,
  state: string,
): Promise<string> {
  const row = await context.database
    .deleteFrom('recordsAuthorizations')
    .where('userId', '=', userId)
    .where('stateHash', '=', hashToken(state))
    .where('expiresAt', '>', getDate(context))
    .returning('sealedVerifier')
    .executeTakeFirst();
  const verifier = row && openSecret(requireRecordsSettings(context), userId, row.sealedVerifier);
  if (!verifier) throw createResearchError('authorizationFailed');
  return verifier;
}

export function registerRecordsAccountRoutes(router: Router, context: ServerContext): void {
  router.addRoute(GET_RECORDS_ACCOUNT, (_input, { userId }) => describeAccount(context, userId));

  router.addRoute(START_AUTHORIZATION, async ({ clientKind }, { userId }) => {
    await consumeRateLimit(context, AUTHORIZATION_LIMIT, userId);
    return { url: await startAuthorization(context, userId, clientKind) };
  });

  // The callback carries no Kinbough session, so it only forwards the code to the app on the same
  // device. Redeeming it here would connect whoever followed the link to the account that made it.
  router.server.get(CALLBACK_PATH, async (request, reply) => {
    const result = CALLBACK_SCHEMA.validateSync(Object.assign({}, request.query), {
      stripUnknown: true,
    });
    const flow = await context.database
      .selectFrom('recordsAuthorizations')
      .select('clientKind')
      .where('stateHash', '=', hashToken(result.state))
      .executeTakeFirst();
    const returnUrl =
      flow?.clientKind === 'native'
        ? `${NATIVE_RETURN_URL}?${formatQuery(result)}`
        : `${context.appUrl}${WEB_RETURN_PATH}#${formatQuery(result)}`;
    return reply.header('Cache-Control', 'no-store').redirect(returnUrl, 303);
  });

  router.addRoute(CONNECT_RECORDS_ACCOUNT, async ({ state, code }, { userId }, { log }) => {
    const settings = requireRecordsSettings(context);
    const codeVerifier = await consumeVerifier(context, userId, state);
    const http = new ServiceHttp(log);
    const redirectUri = getRedirectUri(context);
    const accessToken = await exchangeCode(http, settings, { redirectUri, codeVerifier, code });
    // The code works once, so a failure to read the name must not lose the token.
    const displayName = await new GedcomxClient(http, settings.apiUrl, accessToken)
      .getDisplayName()
      .catch(() => undefined);
    await saveAccount(context, userId, { accessToken, displayName });
  });

  router.addRoute(DISCONNECT_RECORDS_ACCOUNT, async (_input, { userId }, { log }) => {
    // The token is deleted even when the service cannot be told.
    await callAsUser(context, { userId, log }, (client) => client.logOut()).catch(() => undefined);
    await context.database.deleteFrom('recordsAccounts').where('userId', '=', userId).execute();
  });
}
