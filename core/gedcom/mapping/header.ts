/** The value of HEAD.SOUR in the files that this app writes. */
export const SYSTEM_ID = 'KINBOUGH';

/** GEDCOM 5.5.1 requires a submitter with a name, also for a tree that has no author. */
export const UNKNOWN_SUBMITTER = 'Unknown';
