import type { UnreadRecord } from '../../model/record';
import type { Source } from '../../model/source';
import { findOriginals } from '../mapping/basis';
import { SOURCE_FIELDS } from '../mapping/fields';
import type { ExportContext } from './export-context';
import { writeAnnotations } from './write-annotations';
import { writeFields, writeNodes } from './write-unread';

function writeRepositoryLink(context: ExportContext, source: Source, name: string): void {
  if (writeNodes(context, 1, findOriginals(source, 'REPO', name))) return;
  if (context.writePointer(1, 'REPO', context.repositoryIdsByName.get(name))) return;
  const xref = context.newRepositoryXrefsByName.get(name) ?? context.xrefs.createXref('R');
  context.newRepositoryXrefsByName.set(name, xref);
  context.lines.writePointer(1, 'REPO', xref);
}

export function writeSource(context: ExportContext, source: Source): void {
  context.lines.writeRecordLine(context.xrefs.getXref(source.id), 'SOUR');
  writeFields(context, 1, source, SOURCE_FIELDS);
  if (source.repository) writeRepositoryLink(context, source, source.repository);
  writeAnnotations(context, 1, source);
}

export function writeNewRepositories(context: ExportContext): void {
  for (const [name, xref] of context.newRepositoryXrefsByName) {
    context.lines.writeRecordLine(xref, 'REPO');
    context.lines.writeLine(1, 'NAME', name);
  }
}

/** Returns `records` without the repositories that hold only a name which their sources have replaced. */
export function omitReplacedRepositories(
  context: ExportContext,
  records: UnreadRecord[],
  sources: Source[],
): UnreadRecord[] {
  const importedTargetIds = new Set(
    sources.flatMap(({ unread = [] }) => unread.map(({ recordId }) => recordId)),
  );
  const isReplaced = ({ id, tag, unread }: UnreadRecord): boolean =>
    tag === 'REPO' &&
    unread?.length === 1 &&
    importedTargetIds.has(id) &&
    !context.referencedIds.has(id);
  return records.filter((record) => !isReplaced(record));
}
