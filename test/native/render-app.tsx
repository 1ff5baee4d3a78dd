import { randomBytes } from 'node:crypto';
import { createLocale } from '@kinbough/core/i18n/locale';
import { createSampleTree } from '@kinbough/core/sample/create-sample-tree';
import { createMemoryMediaFiles } from '@kinbough/dev/node/memory-media-files';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { openSqliteConnection } from '@kinbough/dev/node/sqlite-connection';
import { render } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { nativePlatform } from '@/platform/native';
import { createApp } from '../../frontend/app/create-app';

/** Returns the phones' platform with its storage in memory, holding the sample family. */
export async function createSampleDevice() {
  const connection = openSqliteConnection(':memory:');
  const tree = await createSampleTree(await openNodeStore({ connection }), createLocale().t);
  const platform = {
    ...nativePlatform,
    openDatabase: async () => connection,
    getDeviceId: async () => 'test-device',
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    mediaFiles: { ...createMemoryMediaFiles(), getFileUri: async () => undefined },
  };
  return { platform, tree };
}

/** Starts the whole app as a tap on `url` would, or without it, as a tap on the app's icon. */
export function launchApp(platform, url = null) {
  getLinkingURL.mockReturnValue(url);
  const App = createApp(platform);
  render(<App />);
}

/** Starts the whole app as a deep link to `path` would. */
export function renderApp(platform, path) {
  launchApp(platform, `kinbough://${path}`);
}
