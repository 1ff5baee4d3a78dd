/** The distances between the boxes of charts that have one row a generation. */
export const PARTNER_GAP = 14;
export const STACKED_PARTNER_GAP = 8;
export const SIBLING_GAP = 18;
export const FAMILY_GAP = 26;
export const ROW_GAP = 48;
