import type { BackendClient } from '@kinbough/core/protocol/backend-client';
import { CONNECT_RECORDS_ACCOUNT, START_AUTHORIZATION } from '@kinbough/core/protocol/research';
import { RECORDS_LOGIN } from './identity-routes';

type Backend = Pick<BackendClient, 'callEndpoint'>;

async function getRedirectUrl(url: string, request: RequestInit = {}): Promise<string> {
  const response = await fetch(url, { ...request, redirect: 'manual' });
  const location = response.headers.get('Location');
  if (!location) throw new Error(`Expected a redirect from ${url}, got ${response.status}`);
  return location;
}

/** Signs in to the stand-in as a phone's browser would, and returns the address that reopens the app. */
export async function authorizeAccount(backend: Backend): Promise<URL> {
  const { url } = await backend.callEndpoint(START_AUTHORIZATION, { clientKind: 'native' });
  const callbackUrl = await getRedirectUrl(url, {
    method: 'POST',
    body: new URLSearchParams(RECORDS_LOGIN),
  });
  return new URL(await getRedirectUrl(callbackUrl));
}

export async function connectAccount(backend: Backend): Promise<void> {
  const { state, code } = Object.fromEntries((await authorizeAccount(backend)).searchParams);
  await backend.callEndpoint(CONNECT_RECORDS_ACCOUNT, { state, code });
}
