import type { Source } from '../../model/source';
import { findOriginals } from '../mapping/basis';
import { SOURCE_FIELDS } from '../mapping/fields';
import type { ExportContext } from './export-context';
import { writeAnnotations } from './write-annotations';
import { writeFields, writeNodes } from './write-unread';

function writeRepositoryLink(context: ExportContext, source: Source, name: string): void {
  if (writeNodes(context, 1, findOriginals(source, 'REPO', name))) return;
  let repository = context.repositories.get(name);
  if (!repository) {
    repository = { xref: context.xrefs.createXref('R'), isNew: true };
    context.repositories.set(name, repository);
  }
  context.lines.writePointer(1, 'REPO', repository.xref);
}

export function writeSource(context: ExportContext, source: Source): void {
  context.lines.writeRecordLine(context.xrefs.getXref(source.id), 'SOUR');
  writeFields(context, 1, source, SOURCE_FIELDS);
  if (source.repository) writeRepositoryLink(context, source, source.repository);
  writeAnnotations(context, 1, source);
}

export function writeNewRepositories(context: ExportContext): void {
  for (const [name, { xref, isNew }] of context.repositories) {
    if (!isNew) continue;
    context.lines.writeRecordLine(xref, 'REPO');
    context.lines.writeLine(1, 'NAME', name);
  }
}
