import { UserError } from '@kinbough/core/i18n/user-error';
import type { Browser } from '../browser';

/** public/records-authorized.js posts on this channel, since the server's opener policy cuts the tabs' direct link. */
const CHANNEL_NAME = 'kinbough.recordsAuthorization';

let abandonSession: (() => void) | undefined;

/** A closed tab cannot be detected, so a session lasts until the next one replaces it. */
function waitForRedirect(closingMessage: string): Promise<URLSearchParams | undefined> {
  abandonSession?.();
  const channel = new BroadcastChannel(CHANNEL_NAME);
  return new Promise<URLSearchParams | undefined>((resolve) => {
    abandonSession = () => resolve(undefined);
    channel.onmessage = ({ data }: MessageEvent<string>) => {
      channel.postMessage(closingMessage);
      resolve(new URLSearchParams(data));
    };
  }).finally(() => channel.close());
}

export const browser: Browser = {
  async openPage(url) {
    window.open(url, '_blank', 'noopener,noreferrer');
  },
  async openAuthSession({ getUrl, closingMessage }) {
    // The tab opens before its address is known, while the press still permits it.
    const tab = window.open();
    if (!tab) throw new UserError('records:connect.tabBlocked');
    tab.opener = null;
    try {
      tab.location.replace(await getUrl('web'));
    } catch (error) {
      tab.close();
      throw error;
    }
    return waitForRedirect(closingMessage);
  },
};
