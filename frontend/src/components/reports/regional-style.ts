import type { JsonObject } from '@kinbough/core/model/json';
import { getLocales } from 'expo-localization';

const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'VE'];

/** Returns the style overrides that a new report or book starts with: the paper sold in the user's region. */
export function getRegionalStyle(): JsonObject | undefined {
  return LETTER_PAPER_REGIONS.includes(getLocales()[0].regionCode ?? '')
    ? { pageSize: 'letter' }
    : undefined;
}
