import type { InputFile } from '../files/byte-streams';
import { createJob, type Job } from '../jobs/job';
import { createChunkDecoder, GEDCOM_ENCODINGS, type GedcomEncoding } from './encodings';
import { openGedcomSource } from './gedcom-source';
import { formatSample, NameSampler } from './name-samples';
import { REPLACEMENT_CHARACTER } from './syntax/character-tables';
import type { ByteSource } from './syntax/record-texts';

export interface EncodingPreview {
  encoding: GedcomEncoding;
  /** Names with letters outside ASCII as `encoding` reads them; other such texts where names have none. */
  names: string[];
}

async function collectSamples(source: ByteSource, job: Job): Promise<Uint8Array[]> {
  // One character for each byte keeps text offsets equal to byte offsets.
  const decodeChunk = createChunkDecoder('windows-1252');
  const sampler = new NameSampler<Uint8Array>();
  let byteCount = 0;
  for await (const chunk of source.readChunks()) {
    sampler.addText(decodeChunk(chunk, false), (value, offset) =>
      chunk.slice(offset, offset + value.length),
    );
    if (sampler.isComplete) break;
    byteCount += chunk.length;
    await job.reportProgress(byteCount / source.size);
  }
  return sampler.getSamples();
}

function decodeSample(bytes: Uint8Array, encoding: GedcomEncoding): string {
  return formatSample(createChunkDecoder(encoding, true)(bytes, true), encoding);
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
