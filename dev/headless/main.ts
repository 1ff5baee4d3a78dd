import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { importGedcom } from '@kinbough/core/gedcom/import-gedcom';
import { isLanguage, LANGUAGES } from '@kinbough/core/i18n/languages';
import { createLocale } from '@kinbough/core/i18n/locale';
import { UserError } from '@kinbough/core/i18n/user-error';
import { createJob } from '@kinbough/core/jobs/job';
import { openInputFile } from '../node/node-files';
import { openNodeStore } from '../node/node-store';
import type { HeadlessJob } from './headless-job';

const USAGE =
  'Usage: headless FILE JOB [ARGUMENTS] [--out PATH] [--generations N] [--mask-living] [--include-hidden] [--language CODE] [--encoding NAME]';

async function loadJob(jobName: string): Promise<HeadlessJob> {
  const fileNames = await readdir(join(import.meta.dirname, 'jobs'));
  const jobNames = fileNames.flatMap((fileName) => /^([a-z]+)\.ts$/.exec(fileName)?.[1] ?? []);
  if (!jobNames.includes(jobName))
    throw new Error(`Unknown job "${jobName}". Jobs: ${jobNames.join(', ')}.`);
  const { runJob } = (await import(`./jobs/${jobName}.ts`)) as { runJob: HeadlessJob };
  return runJob;
}

function parseGenerations(text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  if (!/^[1-9]\d*$/.test(text))
    throw new Error(`--generations must be a positive integer, not "${text}".`);
  return Number(text);
}

async function runCommand(): Promise<unknown> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      out: { type: 'string' },
      generations: { type: 'string' },
      'mask-living': { type: 'boolean' },
      'include-hidden': { type: 'boolean' },
      language: { type: 'string', default: 'en' },
      encoding: { type: 'string' },
    },
  });
  const [path, jobName, ...args] = positionals;
  if (!path || !jobName) throw new Error(USAGE);
  if (!isLanguage(values.language))
    throw new Error(`Unknown --language "${values.language}". Languages: ${LANGUAGES.join(', ')}.`);
  const options = {
    out: values.out,
    generations: parseGenerations(values.generations),
    maskLiving: values['mask-living'],
    includeHidden: values['include-hidden'],
  };
  const runJob = await loadJob(jobName);
  const job = createJob();
  const { tree } = await importGedcom({
    store: await openNodeStore(),
    file: await openInputFile(path),
    job,
    encoding: values.encoding,
  });
  return runJob({ tree, args, options, locale: createLocale(values.language), job });
}

function describeError(error: unknown): string {
  if (error instanceof UserError) return createLocale().t(error.textKey, error.params);
  return error instanceof Error ? error.message : String(error);
}

try {
  console.log(JSON.stringify((await runCommand()) ?? {}));
} catch (error) {
  console.error(describeError(error).replace(/\s*\n\s*/g, ' '));
  process.exitCode = 1;
}
