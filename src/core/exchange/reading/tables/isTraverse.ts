/** A quadrant bearing and a distance, such as "N 30°15' E 150.00" or "South 5 deg West, 20 feet". */
const CALL =
  /\b(N(?:orth)?|S(?:outh)?)[.,;\t ]{0,3}(\d(?:[\d.°º˚'’′"”″:,;\t -]|d(?:eg(?:rees)?)?|min(?:utes)?|sec(?:onds)?){0,30})(E(?:ast)?|W(?:est)?)(?![a-z])[^\d\n]{0,25}?(\d[\d.,]*)([^\n]{0,12})/gi;
const ANGLE_MARK = /[°º˚:d-]|\d[ ,;\t]+\d+[ ,;\t]+\d/i;
const ANGLE_CONTINUATION = /^ ?(?:[°º˚:]|d\b|deg|[ -]\d|d ?\d)/i;
const LENGTH_UNIT = /^ ?(?:['’′]|(?:ft|feet|foot|m|met(?:er|re)s?|chains?|links?|rods?|poles?)\b)/i;
const TRAVERSE_HEADER =
  /^(?=.*\b(?:bearing|azimuth)\b)(?=.*\b(?:dist|distance|length)\b).{0,200}$/im;

/** Whether `opening` lists bearings and distances. "N 30 E 150" alone could also be a position. */
export function isTraverse(opening: string): boolean {
  const calls = [...opening.matchAll(CALL)]
    .map(([, northSouth, angle, eastWest, distance, rest]) => ({
      northSouth,
      angle,
      eastWest,
      distance,
      rest,
    }))
    .filter(({ rest }) => !ANGLE_CONTINUATION.test(rest));
  if (calls.length < 2) return TRAVERSE_HEADER.test(opening);
  if (calls.every(({ angle, rest }) => ANGLE_MARK.test(angle) || LENGTH_UNIT.test(rest)))
    return true;

  // A closed traverse heads both north and south. Positions do that only near the equator.
  const directions = calls
    .filter(({ angle, distance }) => parseFloat(angle) >= 5 && parseFloat(distance) >= 5)
    .map(({ northSouth, eastWest }) => (northSouth[0] + eastWest[0]).toUpperCase());
  return [...'NSEW'].every((letter) => directions.some((direction) => direction.includes(letter)));
}
