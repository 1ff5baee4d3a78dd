import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const INPUT_NAME = 'input.ged';
const VALIDATOR_SCRIPT =
  'exit(Gedcom->new(gedcom_file => shift, grammar_version => "5.5.1")->validate ? 0 : 1)';

/**
 * The validator rejects three things that GEDCOM 5.5.1 allows: the flag Y on four events, several REPO links,
 * and records that it cannot identify (extension records, and notes whose first line holds an `@`).
 */
const FALSE_COMPLAINT =
  /(BIRT|CHR|DEAT|MARR) Can't contain a value \(Y\)$|REPOs - maximum is 1$|: [^A-Z].* is not a top level tag$/;

function withInputDirectory<Result>(
  gedcomText: string,
  runInDirectory: (directory: string) => Result,
): Result {
  const directory = mkdtempSync(join(tmpdir(), 'kinbough-corpus-'));
  try {
    writeFileSync(join(directory, INPUT_NAME), gedcomText);
    return runInDirectory(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function runProgram(
  directory: string,
  command: string,
  args: string[],
): { isSuccess: boolean; output: string } {
  const env = { ...process.env, GRAMPSHOME: directory, LANG: 'C.UTF-8', LANGUAGE: 'en' };
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    cwd: directory,
    env,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error)
    throw new Error(`Could not run ${command}, which the corpus check needs: ${error.message}`);
  return { isSuccess: status === 0, output: stdout + stderr };
}

/** Checks `gedcomText` against the 5.5.1 grammar with Perl's Gedcom module. Returns its errors, if any. */
export function validateGrammar(gedcomText: string): string | undefined {
  return withInputDirectory(gedcomText, (directory) => {
    const { output } = runProgram(directory, 'perl', [
      '-MGedcom',
      '-e',
      VALIDATOR_SCRIPT,
      INPUT_NAME,
    ]);
    const errors = output.split('\n').filter((line) => line !== '' && !FALSE_COMPLAINT.test(line));
    return errors.join('\n') || undefined;
  });
}

/** Imports `gedcomText` into Gramps. Returns its error report, if any, and its own GEDCOM export. */
export function convertWithGramps(
  gedcomText: string,
  mediaFileNames: string[],
): { errorReport?: string; exportedText: string } {
  return withInputDirectory(gedcomText, (directory) => {
    for (const fileName of mediaFileNames) writeFileSync(join(directory, fileName), '');
    const { isSuccess, output } = runProgram(directory, 'gramps', [
      '-y',
      '-q',
      '-C',
      'corpus',
      '-i',
      INPUT_NAME,
      '-e',
      'output.ged',
    ]);
    if (!isSuccess) throw new Error(`Gramps failed: ${output}`);
    return {
      errorReport: output.includes('No errors detected') ? undefined : output,
      exportedText: readFileSync(join(directory, 'output.ged'), 'utf8'),
    };
  });
}
