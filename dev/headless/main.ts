import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { NumericOrder } from '@kinbough/core/dates/parse-date-part';
import { isLanguage, LANGUAGES } from '@kinbough/core/i18n/languages';
import { createLocale } from '@kinbough/core/i18n/locale';
import { UserError } from '@kinbough/core/i18n/user-error';
import { createJob } from '@kinbough/core/jobs/job';
import type { NumberReading } from '@kinbough/core/spreadsheet/sheet-layout';
import { openInputFile } from '../node/node-files';
import { openNodeStore } from '../node/node-store';
import type { HeadlessJob } from './headless-job';
import { importFile } from './import-file';

const USAGE =
  'Usage: headless FILE JOB [ARGUMENTS] [--out PATH] [--generations N] [--mask-living] [--include-hidden] [--language CODE] [--encoding NAME] [--date-order dmy|mdy] [--numbers years|days]';

/** The option that answers each question which a screen would ask. */
const OPTIONS_BY_TEXT_KEY: Partial<Record<string, string>> = {
  'intake:errors.ambiguousDate': '--date-order dmy|mdy',
  'intake:errors.ambiguousNumber': '--numbers years|days',
};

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

function parseDateOrder(text: string | undefined): NumericOrder | undefined {
  if (text === undefined || text === 'dmy' || text === 'mdy') return text;
  throw new Error(`--date-order must be dmy or mdy, not "${text}".`);
}

function parseNumberReading(text: string | undefined): NumberReading | undefined {
  if (text === undefined || text === 'years' || text === 'days') return text;
  throw new Error(`--numbers must be years or days, not "${text}".`);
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
      'date-order': { type: 'string' },
      numbers: { type: 'string' },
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
  const locale = createLocale(values.language);
  const tree = await importFile({
    store: await openNodeStore(),
    file: await openInputFile(path),
    job,
    locale,
    encoding: values.encoding,
    dateOrder: parseDateOrder(values['date-order']),
    numberReading: parseNumberReading(values.numbers),
  });
  return runJob({ tree, args, options, locale, job });
}

function describeError(error: unknown): string {
  if (error instanceof UserError) {
    const message = createLocale().t(error.textKey, error.params);
    const option = OPTIONS_BY_TEXT_KEY[error.textKey];
    return option ? `${message} Use ${option}.` : message;
  }
  return error instanceof Error ? error.message : String(error);
}

try {
  console.log(JSON.stringify((await runCommand()) ?? {}));
} catch (error) {
  console.error(describeError(error).replace(/\s*\n\s*/g, ' '));
  process.exitCode = 1;
}
