import deburr from 'lodash/deburr';

function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase();
}

/** Returns a test for texts that together hold every word of `query`, ignoring case and accents. */
export function createSearchMatcher(
  query: string,
): (texts: (string | null)[]) => boolean {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return texts => {
    const text = words.length > 0 ? normalizeSearchText(texts.join(' ')) : '';
    return words.every(word => text.includes(word));
  };
}
