import { NATIVE_RETURN_URL } from '@kinbough/core/protocol/research';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import type { Browser } from '../browser';

export const browser: Browser = {
  async openPage(url) {
    await openBrowserAsync(url);
  },
  async openAuthSession({ getUrl }) {
    const result = await openAuthSessionAsync(await getUrl('native'), NATIVE_RETURN_URL);
    return result.type === 'success' ? new URLSearchParams(result.url.split(/[?#]/)[1]) : undefined;
  },
};
