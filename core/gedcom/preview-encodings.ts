import type { InputFile } from '../files/byte-streams';
import { createJob, type Job } from '../jobs/job';
import { createChunkDecoder, GEDCOM_ENCODINGS, type GedcomEncoding } from './encodings';
import { openGedcomSource } from './gedcom-source';
import { composeAnselMarks, REPLACEMENT_CHARACTER } from './syntax/character-tables';
import type { ByteSource } from './syntax/record-texts';

export interface EncodingPreview {
  encoding: GedcomEncoding;
  /** Names with letters outside ASCII as `encoding` reads them; other such texts where names have none. */
  names: string[];
}

const SAMPLE_COUNT = 5;
const MAX_SAMPLE_LENGTH = 60;
const NON_ASCII = /[^\0-\x7f]/;
const VALUE_LINE = /^([ \t]*\d+ (?:@[^@\r\n]+@ )?(\w+) )([^\r\n]+)(?=[\r\n])/gm;

/** Collects the bytes of distinct values that hold non-ASCII bytes, names first. */
async function collectSamples(source: ByteSource, job: Job): Promise<Uint8Array[]> {
  // One character for each byte keeps text offsets equal to byte offsets.
  const decodeChunk = createChunkDecoder('windows-1252');
  const names = new Map<string, Uint8Array>();
  const otherValues = new Map<string, Uint8Array>();
  let byteCount = 0;
  for await (const chunk of source.readChunks()) {
    for (const match of decodeChunk(chunk, false).matchAll(VALUE_LINE)) {
      const [line, prefix, tag, value] = match;
      const samples = tag.toUpperCase() === 'NAME' ? names : otherValues;
      if (samples.size < SAMPLE_COUNT && NON_ASCII.test(value))
        samples.set(value, chunk.slice(match.index + prefix.length, match.index + line.length));
    }
    if (names.size === SAMPLE_COUNT) break;
    byteCount += chunk.length;
    await job.reportProgress(byteCount / source.size);
  }
  return [...names.values(), ...otherValues.values()].slice(0, SAMPLE_COUNT);
}

function decodeSample(bytes: Uint8Array, encoding: GedcomEncoding): string {
  const decodedText = createChunkDecoder(encoding, true)(bytes, true);
  const text = (encoding === 'ansel' ? composeAnselMarks(decodedText) : decodedText)
    .replace(/[/ ]+/g, ' ')
    .trim();
  const start =
    text.length > MAX_SAMPLE_LENGTH
      ? Math.max(0, text.search(NON_ASCII) - MAX_SAMPLE_LENGTH / 2)
      : 0;
  return text.slice(start, start + MAX_SAMPLE_LENGTH);
}

function createPreview(samples: Uint8Array[], encoding: GedcomEncoding): EncodingPreview {
  return { encoding, names: samples.map((bytes) => decodeSample(bytes, encoding)) };
}

/**
 * Shows the same few names of `file` in every encoding that can read them, for the user to choose from.
 * `failedEncoding` is always among them, since a single damaged byte makes the right encoding fail.
 */
export async function previewEncodings(
  file: InputFile,
  job: Job = createJob(),
  failedEncoding?: GedcomEncoding,
): Promise<EncodingPreview[]> {
  const samples = await collectSamples(await openGedcomSource(file), job);
  const previews = previewSamples(samples);
  if (failedEncoding && !previews.some(({ encoding }) => encoding === failedEncoding))
    previews.push(createPreview(samples, failedEncoding));
  return previews;
}

function canDecode(bytes: Uint8Array, encoding: GedcomEncoding): boolean {
  return !createChunkDecoder(encoding, true)(bytes, true).includes(REPLACEMENT_CHARACTER);
}

export function previewSamples(samples: Uint8Array[]): EncodingPreview[] {
  return GEDCOM_ENCODINGS.filter(
    (encoding) =>
      !encoding.startsWith('utf-16') && samples.every((bytes) => canDecode(bytes, encoding)),
  ).map((encoding) => createPreview(samples, encoding));
}
