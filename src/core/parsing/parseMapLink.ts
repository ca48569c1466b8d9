import type { LatLng } from '@/types/geometry.types';

import { parseCoordinates } from './parseCoordinates';

export type MapLink =
  | { kind: 'position'; position: LatLng }
  | { kind: 'address'; address: string }
  /** For example a short link, which only its host can resolve. */
  | { kind: 'opaque' };

const MAX_TEXT_LENGTH = 8000;
/** A share sheet may put the name of the place before the link. */
const LINK = /\b(?:https?:\/\/|geo:|(?:[a-z]+\.){1,3}[a-z]{2,3}\/).*/i;
const NUMBER = String.raw`([-+]?\d+(?:\.\d+)?)`;
const LEADING_PAIR = new RegExp(
  `^(?:loc:|ll\\.|point\\.)? ?${NUMBER} ?[,~_] ?${NUMBER}(?:$|[,;_]| ?\\()`,
);
const GOOGLE_PIN = new RegExp(`!3d${NUMBER}!4d${NUMBER}`, 'g');
const ZOOM_FRAGMENT = new RegExp(`#(?:map=)?[\\d.]+/${NUMBER}/${NUMBER}`);
const LONGITUDE_FIRST_HOST = /^(?:https?:\/\/)?(?:\w+\.)?(?:yandex|2gis)\./i;

const PIN_PARAMETERS = ['coordinate', 'pt', 'sp', 'to', 'viewpoint'];
const SEARCH_PARAMETERS = ['q', 'query', 'address', 'destination', 'daddr', 'where1'];
const CENTER_PARAMETERS = ['ll', 'center', 'cp', 'map', 'm'];

function decodeComponent(component = ''): string {
  try {
    return decodeURIComponent(component.replaceAll('+', ' ')).trim();
  } catch {
    return '';
  }
}

const getParameter = (link: string, name: string): string =>
  decodeComponent(new RegExp(`[?&#](?:${name})=([^&#]*)`, 'i').exec(link)?.[1]);

function parsePosition(text: string, isLongitudeFirst: boolean): LatLng | null {
  const pair = LEADING_PAIR.exec(text)?.slice(1);
  if (isLongitudeFirst) pair?.reverse();
  const parsed = parseCoordinates(pair?.join(', ') ?? text);
  return parsed.ok ? parsed.value : null;
}

/** Reads a map link or a `geo:` URI from its text alone. Null if `text` holds no link. */
export function parseMapLink(text: string): MapLink | null {
  const link = LINK.exec(text.slice(0, MAX_TEXT_LENGTH))?.[0].trim();
  if (!link) return null;
  const readParameter = (name: string): string => getParameter(link, name);

  const searches = [
    ...SEARCH_PARAMETERS.map(readParameter),
    decodeComponent(/\/maps\/(?:place|search)\/(?!data=)([^/@?]+)/.exec(link)?.[1]),
  ].filter((search) => search !== '' && !search.startsWith('place_id:'));

  // A pin comes before the centre of the view, which may have been panned far from it.
  const candidates = [
    [...link.matchAll(GOOGLE_PIN)].at(-1)?.slice(1).join(),
    `${readParameter('mlat|lat')},${readParameter('mlon|lon|lng')}`,
    ...PIN_PARAMETERS.map(readParameter),
    ...searches,
    // Android writes "geo:0,0" where the query gives the place.
    /^geo: ?(?!0(?:\.0+)?,0(?:\.0+)?\?)([^?]+)/i.exec(link)?.[1],
    ...CENTER_PARAMETERS.map(readParameter),
    decodeComponent(/\/@([^/?]+)/.exec(link)?.[1]),
    ZOOM_FRAGMENT.exec(link)?.slice(1).join(),
  ];
  for (const candidate of candidates) {
    const position = candidate && parsePosition(candidate, LONGITUDE_FIRST_HOST.test(link));
    if (position) return { kind: 'position', position };
  }
  return searches.length > 0 ? { kind: 'address', address: searches[0] } : { kind: 'opaque' };
}
