import type { Media, MediaKind } from '../../model/media';
import { getExtension } from '../media-paths';
import { defineEnumField, defineTextField, type Field } from './field';

const MIME_TYPES = new Map([
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['gif', 'image/gif'],
  ['bmp', 'image/bmp'],
  ['webp', 'image/webp'],
  ['heic', 'image/heic'],
  ['tif', 'image/tiff'],
  ['tiff', 'image/tiff'],
  ['pdf', 'application/pdf'],
  ['txt', 'text/plain'],
  ['mp3', 'audio/mpeg'],
  ['wav', 'audio/wav'],
  ['mp4', 'video/mp4'],
]);

/** Returns the MIME type of a FORM value or a file extension. */
export function findMimeType(format: string): string | undefined {
  return MIME_TYPES.get(format.toLowerCase());
}

/** Returns the FORM value of GEDCOM 5.5.1 for a MIME type. */
export function findFormat(mimeType: string | undefined): string | undefined {
  return [...MIME_TYPES].find(([, candidate]) => candidate === mimeType)?.[0];
}

/** Returns the FORM value for `media` when it is written with the FILE value `path`. */
export function getMediaFormat(media: Media, path: string): string | undefined {
  return getExtension(path) || findFormat(media.mimeType);
}

export function inferMediaKind(mimeType: string | undefined): MediaKind {
  return mimeType?.startsWith('image/') ? 'photo' : 'document';
}

export const CAPTION_FIELDS: Field<Media>[] = [defineTextField('caption', 'TITL')];

export const MEDIA_FIELDS: Field<Media>[] = [
  {
    ...defineEnumField('mediaKind', ['_KIND'], {
      photo: ['photo'],
      document: ['document'],
      crest: ['crest'],
    }),
    noteLabel: 'Kind',
    formatValue({ mediaKind, mimeType, originalPath, fileKey }) {
      const impliedMimeType = findMimeType(getExtension(originalPath ?? fileKey ?? '')) ?? mimeType;
      return mediaKind === inferMediaKind(impliedMimeType) ? undefined : mediaKind;
    },
  },
];

/** The value of the note that marks the media record which is the tree's crest. */
export const CREST_USE = 'crest of the tree';
