const MAX_STEM_LENGTH = 60;

// expo-file-system leaves square brackets unescaped in a file's URI, and Android then rejects the URI.
const UNSAFE_CHARACTERS = /[\u0000-\u001f\\/:*?"<>|%#[\]]+/g;

/** Makes a name built from the user's text valid on every file system. The extension is kept. */
export function sanitizeFileName(name: string): string {
  const safeName = name.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const extension = /\.\w+$/.exec(safeName)?.[0] ?? '';
  const stem = safeName.slice(0, safeName.length - extension.length).replace(/^[. ]+/, '');
  return ([...stem].slice(0, MAX_STEM_LENGTH).join('').trim() || 'Kinbough') + extension;
}
