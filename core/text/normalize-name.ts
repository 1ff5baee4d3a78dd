/** Collapses white space, and the underscores with which some programs join the words of one name. */
export function normalizeName(name = ''): string {
  return name
    .replace(/([^\s_])_(?=[^\s_])/g, '$1 ')
    .replace(/\s+/g, ' ')
    .trim();
}
