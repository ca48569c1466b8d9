const normaliseText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F'’]/g, '')
    .toLowerCase();

/** A text matches if it holds every word of `query`, in any case, with or without accents. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = normaliseText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (text) => {
    const normalised = normaliseText(text);
    return words.every((word) => normalised.includes(word));
  };
}
