import type { BackendClient } from '@kinbough/core/protocol/backend-client';
import {
  CONNECT_RECORDS_ACCOUNT,
  createResearchError,
  DISCONNECT_RECORDS_ACCOUNT,
  GET_RECORDS_ACCOUNT,
  isResearchError,
  START_AUTHORIZATION,
  type RecordsAccount,
} from '@kinbough/core/protocol/research';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useBackend, useCloudQuery } from '@/hooks/use-cloud';
import { useServices } from '@/services/app-services';
import { CLOUD_QUERY_KEY } from '@/services/cloud/sync-session';

export function useRecordsAccount(): UseQueryResult<RecordsAccount> {
  return useCloudQuery(['recordsAccount'], ({ backend }) =>
    backend.callEndpoint(GET_RECORDS_ACCOUNT, {}),
  );
}

function useRefreshAccount(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: CLOUD_QUERY_KEY });
}

/** Returns a backend client that refreshes the account when its token has expired, so screens offer to reconnect. */
export function useRecordsBackend(): Pick<BackendClient, 'callEndpoint'> {
  const backend = useBackend();
  const refreshAccount = useRefreshAccount();
  return {
    callEndpoint: (endpoint, input) =>
      backend.callEndpoint(endpoint, input).catch(async (error: unknown) => {
        if (isResearchError(error, 'reconnect')) await refreshAccount();
        throw error;
      }),
  };
}

export function useConnectAccount(): () => Promise<void> {
  const { t } = useTranslation();
  const { browser } = useServices().platform;
  const backend = useBackend();
  const refreshAccount = useRefreshAccount();
  return async () => {
    const result = await browser.openAuthSession({
      getUrl: async (clientKind) =>
        (await backend.callEndpoint(START_AUTHORIZATION, { clientKind })).url,
      closingMessage: t('records:connect.closeTab'),
    });
    if (!result || result.get('error') === 'access_denied') return;
    const [state, code] = [result.get('state'), result.get('code')];
    if (!state || !code) throw createResearchError('authorizationFailed');
    await backend.callEndpoint(CONNECT_RECORDS_ACCOUNT, { state, code });
    await refreshAccount();
  };
}

export function useDisconnectAccount(): () => Promise<void> {
  const backend = useBackend();
  const refreshAccount = useRefreshAccount();
  return async () => {
    await backend.callEndpoint(DISCONNECT_RECORDS_ACCOUNT, {});
    await refreshAccount();
  };
}
