import type { Media } from '../../model/media';
import { takeLabelledNote } from '../mapping/labelled-notes';
import {
  CAPTION_FIELDS,
  CREST_USE,
  findMimeType,
  getMediaFormat,
  inferMediaKind,
  MEDIA_FIELDS,
} from '../mapping/media-formats';
import { getExtension } from '../media-paths';
import { getChildText, hasText, takeChild, type GedcomNode } from '../syntax/gedcom-node';
import type { ImportContext } from './import-context';
import { keepContainer, matchesLines, readFields, setHint } from './keep-unread';

/** Takes the file, caption and kind from an OBJE structure. Further files stay unread. */
export function readMediaFile(context: ImportContext, id: string, node: GedcomNode): Media {
  const fileNode = takeChild(node, (child) => child.tag === 'FILE' && hasText(child));
  const originalPath = fileNode?.value.trim();
  const format = getChildText(fileNode, 'FORM') ?? getChildText(node, 'FORM') ?? '';
  const mimeType = findMimeType(getExtension(originalPath ?? '')) ?? findMimeType(format);
  const media: Media = {
    kind: 'media',
    id,
    importedId: node.xref,
    mediaKind: inferMediaKind(mimeType),
    originalPath,
    mimeType,
  };

  // GEDCOM 5.5.1 puts the title under FILE in a record and beside it elsewhere; programs do both.
  if (fileNode) readFields(context, media, fileNode, CAPTION_FIELDS);
  if (media.caption !== undefined) setHint(media, 'titleParent', 'FILE');
  else {
    readFields(context, media, node, CAPTION_FIELDS);
    if (media.caption !== undefined) setHint(media, 'titleParent', 'OBJE');
  }
  if (
    fileNode &&
    !matchesLines(fileNode.children, [
      { tag: 'FORM', value: getMediaFormat(media, fileNode.value.trim()) },
    ])
  ) {
    keepContainer(context, media, fileNode);
  }
  readFields(context, media, node, MEDIA_FIELDS);
  if (!context.crestMediaId && takeLabelledNote(node, 'Used as', (use) => use === CREST_USE))
    context.crestMediaId = id;
  return media;
}
