import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { startDevBackend } from './server/dev-backend';
import { TEST_EMAILS, TEST_PASSWORD } from './server/test-logins';

const requireModule = createRequire(import.meta.url);
// The package has only a CommonJS entry.
const { lanNetwork } = requireModule('lan-network') as typeof import('lan-network');

const APP_PORT = process.env.APP_PORT ?? '8081';
const BACKEND_PORT = process.env.BACKEND_PORT ?? '3000';
const DEV_DATABASE = process.env.DEV_DATABASE ?? 'kinbough_dev';
const DEV_HOST = process.env.DEV_HOST;

// A phone reaches the backend as it reaches Expo: at this computer's address on the local network.
const backendUrl = `http://${DEV_HOST ?? (await lanNetwork()).address}:${BACKEND_PORT}`;

const backend = await startDevBackend({
  databaseName: DEV_DATABASE,
  host: DEV_HOST ?? '0.0.0.0',
  port: Number(BACKEND_PORT),
  publicUrl: backendUrl,
  appUrl: `http://localhost:${APP_PORT}`,
}).catch((error: Error) => {
  console.warn(`\nThe backend did not start, so the app runs offline only.\n${error.message}\n`);
});

if (backend) {
  console.log(`\nBackend: ${backendUrl} (mail is printed here)`);
  console.log('Records search uses a stand-in: try Arthur Alder of the sample family');
  console.log(`Test logins: ${TEST_EMAILS.join(', ')} with the password ${TEST_PASSWORD}\n`);
}

const expoCliPath = requireModule.resolve('expo/bin/cli');
const expo = spawn(
  process.execPath,
  [expoCliPath, 'start', '--port', APP_PORT, ...process.argv.slice(2)],
  {
    cwd: fileURLToPath(new URL('../frontend', import.meta.url)),
    env: { ...process.env, BACKEND_URL: backendUrl },
    stdio: 'inherit',
  },
);
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
await once(expo, 'exit');
await backend?.close();
process.exit(expo.exitCode ?? 0);
