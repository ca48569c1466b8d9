import { METRES_PER_UNIT } from '@/constants/units';

const FOOT = METRES_PER_UNIT.ft;

/** By the name that rows show. `pattern` matches the unit's spellings in lower case. */
export const DISTANCE_UNITS: Record<string, { metres: number; pattern: string }> = {
  feet: { metres: FOOT, pattern: "(?:us )?(?:survey )?feet|foot|ft|'" },
  inches: { metres: METRES_PER_UNIT.in, pattern: 'inch(?:es)?|in(?=[.,;]|$)|"' },
  yards: { metres: METRES_PER_UNIT.yd, pattern: 'yards?|yds?' },
  miles: { metres: METRES_PER_UNIT.mi, pattern: 'miles?' },
  metres: { metres: 1, pattern: 'met(?:er|re)s?|m' },
  chains: { metres: 66 * FOOT, pattern: 'chains?|chs?' },
  rods: { metres: 16.5 * FOOT, pattern: 'rods?|rds?|poles?|perch(?:es)?' },
  links: { metres: 0.66 * FOOT, pattern: 'links?|lks?' },
};
