/** Names that people and programs write in place of an EPSG code. */
const NAMED_CODES: [RegExp, number][] = [
  [/\b(British National Grid|OSGB ?(19)?36|BNG)\b/i, 27700],
  [/\bIrish Transverse Mercator\b/i, 2157],
  [/\bIrish Grid\b/i, 29903],
  [/\bLambert[ -]?93\b/i, 2154],
  [/\bLambert[ -]?72\b/i, 31370],
  [/\b(RD New|Rijksdriehoek)/i, 28992],
  [/\b(LV|MN) ?95\b/i, 2056],
  [/\b(LV|MN) ?03\b/i, 21781],
  [/\bSWEREF ?99 ?TM\b/i, 3006],
  [/\bTM35 ?FIN\b/i, 3067],
  [/\bNZTM( ?2000)?\b/i, 2193],
  [/\b(Web|Pseudo)[ -]Mercator\b/i, 3857],
];

/** "EPSG:27700", "urn:ogc:def:crs:EPSG:6.6:27700", ".../EPSG/0/27700" or "SRID=27700". */
const CODE =
  /\b(?:EPSG|ESRI|SRID)(?::[\d.]*:|\/[\d.]+\/|\.xml#|(?: code)?[ \t:=,;"]{0,4})(\d{4,6})\b/i;
const UTM_ZONE =
  /\b(?:UTM|MGA(?: ?94| ?2020)?)\b[^\d\n]{0,12}(\d{1,2})(?![\d.]) ?(north|south|[C-X](?![a-z]))?/i;

const splitWords = (text: string): string =>
  text.replaceAll('_', ' ').replace(/UTM(?=\d)/gi, 'UTM ');

export function findEpsgCode(text: string): number | null {
  const words = splitWords(text);
  const code = CODE.exec(words)?.[1];
  if (code) return Number(code);
  return NAMED_CODES.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}

export interface UtmZone {
  zone: number;
  /** Null where the text gives none, or only "S", which is also a northern latitude band. */
  hemisphere: 'north' | 'south' | null;
  hasLetterS: boolean;
}

export function findUtmZone(text: string): UtmZone | null {
  const match = UTM_ZONE.exec(splitWords(text));
  const zone = Number(match?.[1]);
  if (!match || zone < 1 || zone > 60) return null;
  const suffix = match[2]?.toUpperCase() ?? '';
  const hasLetterS = suffix === 'S';
  if (/^MGA/i.test(match[0]) || /^(SOUTH|[C-M])$/.test(suffix)) {
    return { zone, hemisphere: 'south', hasLetterS };
  }
  return { zone, hemisphere: suffix === '' || hasLetterS ? null : 'north', hasLetterS };
}
