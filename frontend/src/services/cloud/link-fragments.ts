import type { Unsubscribe } from '@kinbough/core/store/emitter';
import type { SecretStore } from '@kinbough/core/sync/account';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { useCloud } from '@/state/cloud';
import { showError } from '../errors';

const INVITE_SECRET_NAME = 'kinbough.inviteSecret';

async function storeLinkFragment(secrets: SecretStore, url: string | null): Promise<void> {
  const linkFragment = url?.split('#')[1];
  if (!linkFragment) return;
  useCloud.setState({ linkFragment });

  const inviteSecret = new URLSearchParams(linkFragment).get('secret');
  if (!inviteSecret) return;
  useCloud.setState({ inviteSecret });
  // A newcomer signs in next, by a second link that can start a new process or browser tab.
  await secrets.writeSecret(INVITE_SECRET_NAME, inviteSecret);
}

/** Keeps the fragment of the launching link, and of each later one, in `useCloud`. */
export async function trackLinkFragments(secrets: SecretStore): Promise<Unsubscribe> {
  useCloud.setState({ inviteSecret: await secrets.readSecret(INVITE_SECRET_NAME) });
  const handleLink = (url: string | null): void => {
    storeLinkFragment(secrets, url).catch(showError);
  };
  handleLink(getLinkingURL());
  const subscription = addEventListener('url', ({ url }) => handleLink(url));
  return () => subscription.remove();
}
