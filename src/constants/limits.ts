export const LIMITS = {
  nameLength: 60,
  sheets: 500,
  undoSteps: 100,
  fileBytes: 50 * 1024 * 1024,
  importedVertices: 200_000,
  /** About 30 pages of a deed, or 2,500 rows of a site grid. */
  surveyCharacters: 100_000,
  /** In the unit that the length is typed in. */
  typedLength: 1e9,
} as const;
