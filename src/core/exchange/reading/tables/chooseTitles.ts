import type { CornerRow } from './cornerList';

/** A comment, a date, a credit or a "Key: value" line that is not the field's name. */
const METADATA = [
  /^(#|\/\/)/,
  /\b\d{1,4}[-./]\d\d?[-./]\d{2,4}\b/,
  /^(surveyed|measured|recorded|exported|walked|date)\b/i,
  /^(?!(field|name|parcel|plot|lot|paddock)\b)\D{1,30}: /i,
];
const MAX_CANDIDATE_COUNT = 10;

/** Equal for titles of one series, such as "Top Field" and "Long Field", or "Plot 1" and "Plot 2". */
function listSeriesKeys(title: string): string[] {
  const words = title.toLowerCase().split(' ');
  return [`first ${words[0]}`, `last ${words.at(-1)}`];
}

/** Returns the values that are in more than one of `lists`. */
function findSharedValues(lists: string[][]): Set<string> {
  const seen = new Set<string>();
  const shared = new Set<string>();
  for (const value of lists.flatMap((list) => [...new Set(list)])) {
    (seen.has(value) ? shared : seen).add(value);
  }
  return shared;
}

/** Sets each row's `title` to its likeliest candidate for a name. Among equals, the last wins. */
export function chooseTitles(rows: readonly CornerRow[]): void {
  const titledRows = rows.filter(({ titleCandidates }) => titleCandidates?.length);
  const blocks = titledRows.map(({ titleCandidates = [] }) =>
    titleCandidates.slice(-MAX_CANDIDATE_COUNT),
  );
  const repeatedTitles = findSharedValues(blocks);
  const sharedKeys = findSharedValues(blocks.map((titles) => titles.flatMap(listSeriesKeys)));

  function getRank(title: string): number {
    if (METADATA.some((pattern) => pattern.test(title))) return 0;
    if (repeatedTitles.has(title)) return 0;
    return listSeriesKeys(title).some((key) => sharedKeys.has(key)) ? 2 : 1;
  }

  titledRows.forEach((row, index) => {
    row.title = blocks[index].reduce((best, title) =>
      getRank(title) >= getRank(best) ? title : best,
    );
  });
}
