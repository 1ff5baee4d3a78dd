import type { InputFile } from '@kinbough/core/files/byte-streams';
import type { Tree } from '@kinbough/core/store/tree';

/** The file of each tree that was imported since the app started, so that its receipt can read it again. */
export const importedFiles = new WeakMap<Tree, InputFile>();
