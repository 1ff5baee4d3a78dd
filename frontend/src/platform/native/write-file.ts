import type { ByteSink } from '@kinbough/core/files/byte-streams';
import { FileMode, type File } from 'expo-file-system';

/**
 * Replaces `file` with what `write` sends to its sink, and deletes it if that fails.
 * A handle throws on a full disk. `File.write` then crashes on iOS when it appends, and ignores a
 * short write on Android.
 */
export async function writeFile(
  file: File,
  write: (sink: ByteSink) => Promise<unknown>,
): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    await write({ writeBytes: async (bytes) => handle.writeBytes(bytes) });
  } catch (error) {
    file.delete();
    throw error;
  } finally {
    handle.close();
  }
}
