/** Returns the advance in ems of a character's class in Roboto Slab Medium or a fallback font. */
function estimateAdvance(character: string): number {
  if (" .,:'′il-²".includes(character)) return 0.34;
  if ('mwMW'.includes(character)) return 0.95;
  if (character >= '\u2E80') return 1.15;
  return character === character.toLowerCase() ? 0.57 : 0.7;
}

/** For layouts that cannot wait for a text to be measured. It errs on the wide side. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (const character of text) ems += estimateAdvance(character);
  return Math.ceil(ems * fontSize);
}
