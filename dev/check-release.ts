// Fails when a built bundle holds code or values from dev/ or test/.
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { TEST_EMAILS, TEST_PASSWORD } from './server/test-logins';

const BUILD_DIRECTORIES = ['frontend/dist/web', 'frontend/dist/native', 'backend/dist'];
const BUNDLE_PATTERN = /\.(m?js|hbc|html)$/;

/** The test logins, and names that only stand-ins and their libraries contain. */
const FORBIDDEN_TEXTS = [
  ...TEST_EMAILS,
  TEST_PASSWORD,
  'startRecordsStandIn',
  'startMemoryServer',
  'createMemoryMediaFiles',
  'openNodeStore',
  '@electric-sql/pglite',
  'smtp-server',
];

for (const directory of BUILD_DIRECTORIES) {
  const fileNames = (await readdir(directory, { recursive: true })).filter((name) =>
    BUNDLE_PATTERN.test(name),
  );
  if (fileNames.length === 0) throw new Error(`${directory} holds no bundle`);
  for (const fileName of fileNames) {
    const bundle = await readFile(join(directory, fileName));
    const foundTexts = FORBIDDEN_TEXTS.filter((text) => bundle.includes(text));
    if (foundTexts.length > 0)
      throw new Error(`${directory}/${fileName} contains ${foundTexts.join(', ')}`);
  }
  console.log(`${directory}: no stand-in or test login in ${fileNames.length} files`);
}
