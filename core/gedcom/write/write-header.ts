import { findContainedNodes, findOriginals } from '../mapping/basis';
import { SYSTEM_ID, UNKNOWN_SUBMITTER } from '../mapping/header';
import { PRIVACY_BRACKETS_TAG } from '../mapping/privacy-marks';
import type { ExportContext } from './export-context';
import { writeMediaLink } from './write-annotations';
import { writeNotes } from './write-notes';
import { writeNodes, writeRemainder } from './write-unread';

/** Counts changes to the extension tags and note labels, for future importers. */
const DIALECT_VERSION = '1';

/** Writes the header and the submitter. There is no date, so an unchanged tree gives an identical file. */
export function writeHeader(context: ExportContext): void {
  const { lines, settings } = context;
  lines.writeRecordLine(undefined, 'HEAD');
  lines.writeLine(1, 'SOUR', SYSTEM_ID);
  lines.writeLine(2, 'VERS', DIALECT_VERSION);
  lines.writeLine(2, 'NAME', 'Kinbough');
  lines.writeLine(2, 'DATA', settings.name);
  context.writePointer(1, 'SUBM', settings.id);
  lines.writeLine(1, 'GEDC');
  lines.writeLine(2, 'VERS', '5.5.1');
  lines.writeLine(2, 'FORM', 'LINEAGE-LINKED');
  lines.writeLine(1, 'CHAR', 'UTF-8');
  const homePersonTag = settings.gedcomHints?.homePersonTag;
  if (homePersonTag) context.writePointer(1, homePersonTag, settings.homePersonId);
  if (settings.gedcomHints?.privacyBrackets) lines.writeLine(1, PRIVACY_BRACKETS_TAG, 'Y');
  writeNotes(context, 1, settings.notes);
  writeRemainder(context, 1, settings);

  const name = settings.authorName ?? UNKNOWN_SUBMITTER;
  lines.writeRecordLine(context.xrefs.getXref(settings.id), 'SUBM');
  if (!writeNodes(context, 1, findOriginals(settings, 'NAME', name)))
    lines.writeLine(1, 'NAME', name);
  if (settings.authorNote) lines.writeLine(1, 'NOTE', settings.authorNote);
  for (const link of settings.media ?? []) writeMediaLink(context, 1, link);
  writeNodes(context, 1, findContainedNodes(settings, 'SUBM'));
}
