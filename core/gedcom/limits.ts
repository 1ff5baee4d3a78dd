/** GEDCOM's own maximum. Real files stay below 10. */
export const MAX_LEVEL = 99;
export const MAX_LINE_LENGTH = 5_000_000;
export const MAX_RECORD_LENGTH = 20_000_000;
/** A shared note is copied to each entry that points to it. This bounds the characters in repeated copies. */
export const MAX_REPEATED_TEXT_LENGTH = 100_000_000;
/** The receipt counts every problem and lists this many. */
export const MAX_LISTED_PROBLEMS = 20_000;
