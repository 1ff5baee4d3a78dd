import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { ByteSink } from '../files/byte-streams';
import { createJob, type Job } from '../jobs/job';
import type { Media } from '../model/media';
import type { UnreadRecord } from '../model/record';
import type { ExportableTree } from '../privacy/exportable-tree';
import { getTreeSettings } from '../store/tree-reader';
import { ExportContext } from './write/export-context';
import { planExport, type ExportPlan } from './write/plan-export';
import { writeMediaDetails } from './write/write-annotations';
import { writeFamily } from './write/write-family';
import { writeHeader } from './write/write-header';
import { writeNoteRecord } from './write/write-notes';
import { writePerson } from './write/write-person';
import { writeRemainingPlace } from './write/write-places';
import { omitReplacedRepositories, writeNewRepositories, writeSource } from './write/write-source';
import { writeToDo } from './write/write-todo';
import { writeRemainder } from './write/write-unread';

const CHUNK_LENGTH = 64 * 1024;
const PLAN_PROGRESS = 0.15;
const PERSONS_PROGRESS = 0.9;

function writeUnreadRecord(context: ExportContext, record: UnreadRecord): void {
  context.lines.writeRecordLine(context.xrefs.getXref(record.id), record.tag, record.value);
  writeRemainder(context, 1, record);
}

/** Writes the media and shared notes, pausing after each. Either can add a pointer to the other, hence the loop. */
function* writeMediaAndNotes(context: ExportContext): Generator<void> {
  const unwrittenMedia = new Set(context.mediaById.values());
  const needsRecord = ({ id }: Media): boolean =>
    context.referencedIds.has(id) || !context.inlinedMediaIds.has(id);
  do {
    for (const media of unwrittenMedia) {
      if (!needsRecord(media)) continue;
      unwrittenMedia.delete(media);
      context.lines.writeRecordLine(context.xrefs.getXref(media.id), 'OBJE');
      yield writeMediaDetails(context, 1, media);
    }
    for (const sharedNote of context.sharedNotes.values()) {
      if (sharedNote.note) yield writeNoteRecord(context, sharedNote.xref, sharedNote.note);
      sharedNote.note = undefined;
    }
  } while ([...unwrittenMedia].some(needsRecord));
}

/** Writes the records that follow the persons, pausing after each. */
function* writeOtherRecords(context: ExportContext, plan: ExportPlan): Generator<void> {
  for (const family of plan.families) yield writeFamily(context, family);
  for (const source of plan.sources) yield writeSource(context, source);
  for (const place of context.placesById.values()) yield writeRemainingPlace(context, place);
  for (const todo of plan.todos) yield writeToDo(context, 0, todo);
  for (const record of omitReplacedRepositories(context, plan.unreadRecords, plan.sources))
    yield writeUnreadRecord(context, record);
  writeNewRepositories(context);
  yield* writeMediaAndNotes(context);
}

/**
 * Writes `tree` as GEDCOM 5.5.1 in UTF-8. `tree` must have been created with `includeUnread`.
 * `mediaPaths` overrides the FILE value of media, by their id.
 */
export async function exportGedcom(
  tree: ExportableTree,
  sink: ByteSink,
  job: Job = createJob(),
  mediaPaths: ReadonlyMap<string, string> = new Map(),
): Promise<void> {
  if (!tree.options.includeUnread)
    throw new Error('exportGedcom needs a tree created with includeUnread: true');
  const context = new ExportContext(await getTreeSettings(tree), mediaPaths);
  const plan = await planExport(context, tree, job.createSubJob(0, PLAN_PROGRESS));
  const personJob = job.createSubJob(PLAN_PROGRESS, PERSONS_PROGRESS);
  const { lines } = context;
  let personCount = 0;
  const flushLines = async (): Promise<void> => {
    await sink.writeBytes(utf8fromStringLoose(lines.takeText()));
    await personJob.reportProgress(personCount / Math.max(plan.personCount, 1));
  };

  writeHeader(context);
  if (plan.firstPerson) writePerson(context, plan.firstPerson);
  for await (const page of plan.personPages) {
    for (const person of page) {
      // A person that arrived by sync after the plan was made has no xref.
      if (person.id !== plan.firstPerson?.id && context.xrefs.getXref(person.id))
        writePerson(context, person);
      personCount++;
      if (lines.length >= CHUNK_LENGTH) await flushLines();
    }
  }
  const otherRecords = writeOtherRecords(context, plan);
  while (!otherRecords.next().done) if (lines.length >= CHUNK_LENGTH) await flushLines();
  lines.writeRecordLine(undefined, 'TRLR');
  await flushLines();
}
