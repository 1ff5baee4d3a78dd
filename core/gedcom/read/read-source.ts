import type { Source } from '../../model/source';
import { SOURCE_FIELDS } from '../mapping/fields';
import { isMarkedPrivate } from '../mapping/privacy-marks';
import { findChild, getChildText, takeChild, type GedcomNode } from '../syntax/gedcom-node';
import type { ImportContext } from './import-context';
import { keepOriginals, readFields } from './keep-unread';
import { readAnnotatedEntry } from './read-annotations';

/** The source takes the repository's name. The REPO record itself, with its address, stays unread. */
function readRepository(context: ImportContext, source: Source, record: GedcomNode): void {
  const link = findChild(record, 'REPO');
  if (!link) return;
  const repository = context.index.parseSharedRecord(link, 'REPO') ?? link;
  const name = getChildText(repository, 'NAME') ?? link.value.trim();
  if (!name || isMarkedPrivate(link) || isMarkedPrivate(repository)) return;
  source.repository = name;
  takeChild(record, (child) => child === link);
  keepOriginals(context, source, 'REPO', name, [link]);
}

export function readSource(context: ImportContext, id: string, record: GedcomNode): Source {
  const source: Source = { kind: 'source', id, importedId: record.xref };
  readFields(context, source, record, SOURCE_FIELDS);
  readRepository(context, source, record);
  readAnnotatedEntry(context, source, record);
  return source;
}
