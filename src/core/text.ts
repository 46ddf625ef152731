/** Keeps the first `maxLength` code points, the unit in which the schemas measure length. */
export const truncateText = (text: string, maxLength: number): string =>
  Array.from(text).slice(0, maxLength).join('');

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

const normalizeForSearch = (text: string): string =>
  text.normalize('NFD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();

/** Returns a predicate that is true for text containing `query`, ignoring case and accents. */
export const createTextMatcher = (query: string): ((text: string) => boolean) => {
  const normalizedQuery = normalizeForSearch(query.trim());
  return (text) => normalizedQuery === '' || normalizeForSearch(text).includes(normalizedQuery);
};

export const countUtf8Bytes = (text: string): number => new TextEncoder().encode(text).length;

export const capitalizeText = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);
