export type QueryParams = Record<string, string | number | undefined>;

/** Percent-encodes `params` as UTF-8, and omits those without a value. */
export function formatQuery(params: QueryParams, encodedSpace: '%20' | '+' = '%20'): string {
  return Object.entries(params)
    .filter(([, value]) => value !== undefined && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&')
    .replace(/%20/g, encodedSpace);
}
