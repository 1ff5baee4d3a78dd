import type { InputFile } from '@kinbough/core/files/byte-streams';
import { create } from 'zustand';

interface PickedSpreadsheet {
  file?: InputFile;
  /** Changes with every pick, so that a corrected file of the same name is read again. */
  pickId: number;
}

/** Hands a file to the spreadsheet screens, since route parameters hold only ids. */
export const usePickedSpreadsheet = create<PickedSpreadsheet>(() => ({ pickId: 0 }));

export function setPickedSpreadsheet(file: InputFile | undefined): void {
  usePickedSpreadsheet.setState(({ pickId }) => ({ file, pickId: pickId + 1 }));
}
