const LETTER_O = 0x4f;
const CONC_LINE_START = /[\r\n]+[ \t]*\d+ +CONC $/;

/** The longest line break, level and CONC tag that `joinSplitCharacters` recognises. */
export const MAX_CONC_PREFIX_BYTES = 64;

function isContinuationByte(byte: number | undefined): boolean {
  return byte !== undefined && (byte & 0xc0) === 0x80;
}

/**
 * Some programs break a line for CONC in the middle of a UTF-8 character. This moves the rest of
 * such a character in front of the line break, in place, which keeps line numbers unchanged.
 */
export function joinSplitCharacters(bytes: Uint8Array): void {
  for (
    let index = bytes.indexOf(LETTER_O);
    index !== -1;
    index = bytes.indexOf(LETTER_O, index + 1)
  ) {
    const valueStart = index + 'ONC '.length;
    if (!isContinuationByte(bytes[valueStart])) continue;
    const precedingBytes = bytes.subarray(
      Math.max(0, valueStart - MAX_CONC_PREFIX_BYTES),
      valueStart,
    );
    const prefixLength = CONC_LINE_START.exec(String.fromCharCode(...precedingBytes))?.[0].length;
    if (prefixLength === undefined) continue;
    let characterEnd = valueStart;
    while (isContinuationByte(bytes[characterEnd])) characterEnd++;
    const prefix = bytes.slice(valueStart - prefixLength, valueStart);
    bytes.copyWithin(valueStart - prefixLength, valueStart, characterEnd);
    bytes.set(prefix, characterEnd - prefixLength);
  }
}
