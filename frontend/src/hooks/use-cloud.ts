import type { BackendClient } from '@kinbough/core/protocol/backend-client';
import { listInvites, type ReceivedInvite } from '@kinbough/core/sync/invites';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/app-services';
import type { CloudService } from '@/services/cloud/cloud-service';
import { CLOUD_QUERY_KEY } from '@/services/cloud/sync-session';
import { useCloud, useIsSignedIn } from '@/state/cloud';

export function useBackend(): BackendClient {
  return useServices().cloud.backend;
}

/** Reads from the server while signed in, and again on reconnect or when the account changes there. */
export function useCloudQuery<Data>(
  key: unknown[],
  loadData: (cloud: CloudService) => Promise<Data>,
): UseQueryResult<Data> {
  const { cloud } = useServices();
  const email = useCloud((state) => state.email);
  return useQuery({
    queryKey: [...CLOUD_QUERY_KEY, email, ...key],
    queryFn: () => loadData(cloud),
    enabled: useIsSignedIn(),
    staleTime: 0,
  });
}

export function useInvites(): UseQueryResult<ReceivedInvite[]> {
  const linkSecret = useCloud((state) => state.inviteSecret);
  const isUnlocked = useCloud((state) => state.isUnlocked);
  return useCloudQuery(['invites', linkSecret, isUnlocked], (cloud) =>
    listInvites(cloud.getEngine().context, linkSecret),
  );
}

export type EncryptionStep = 'SignIn' | 'Passphrase';

/** Returns the screen that the user must complete next before this device can encrypt. */
export function getMissingEncryptionStep(): EncryptionStep | undefined {
  const { isSignedIn, isUnlocked } = useCloud.getState();
  if (!isSignedIn) return 'SignIn';
  return isUnlocked ? undefined : 'Passphrase';
}

/** Returns a check that this device can encrypt. If it cannot, the check opens the missing step. */
export function useEncryptionCheck(): () => boolean {
  const navigation = useAppNavigation();
  return () => {
    const missingStep = getMissingEncryptionStep();
    if (missingStep) navigation.navigate(missingStep);
    return missingStep === undefined;
  };
}
