import type { CitedEntry, RecordBase } from './entry';

export type MediaKind = 'photo' | 'document' | 'crest';

/** A picture or document. Entries point to it through their `media` links. */
export interface Media extends RecordBase<'media'>, CitedEntry {
  mediaKind: MediaKind;
  caption?: string;
  /**
   * Names the content in `MediaFiles` and on the server: a UUID and an extension. New content gets
   * a new key. Absent when an imported file referred to a picture that did not come with it.
   */
  fileKey?: string;
  /** The file's name, path or address where it came from. */
  originalPath?: string;
  mimeType?: string;
}
