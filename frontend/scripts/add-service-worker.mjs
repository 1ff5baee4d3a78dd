// Lets the exported browser build reopen without a network.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const REGISTRATION_FILE = 'register-service-worker.js';
const MAX_CACHED_FILE_BYTES = 20 * 1024 * 1024;

const outputDirectory = join(import.meta.dirname, '../dist/web');
const indexPath = join(outputDirectory, 'index.html');
const html = await readFile(indexPath, 'utf8');

await writeFile(
  join(outputDirectory, REGISTRATION_FILE),
  `addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'));\n`,
);
await writeFile(
  indexPath,
  html.replace('</body>', `<script src="/${REGISTRATION_FILE}" defer></script></body>`),
);

await generateSW({
  globDirectory: outputDirectory,
  globPatterns: ['**/*'],
  // Fonts and SQLite are exported under assets/node_modules, which Workbox ignores by default.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: MAX_CACHED_FILE_BYTES,
  swDest: join(outputDirectory, 'service-worker.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  // Pages come from the server when it answers, because published websites share the app's origin.
  runtimeCaching: [
    {
      urlPattern: ({ request }) => request.mode === 'navigate',
      handler: 'NetworkOnly',
      options: { precacheFallback: { fallbackURL: '/index.html' } },
    },
  ],
});
