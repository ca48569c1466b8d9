import type { Geocoder } from '../server/src/geocoding/nominatim';

const CREDIT = 'Sample addresses for development';

const PLACES: [formattedAddress: string, lat: number, lng: number][] = [
  ['10 Downing St, London SW1A 2AA, UK', 51.5034, -0.1276],
  ['11 Downing St, London SW1A 2AB, UK', 51.5033, -0.1278],
  ['221B Baker St, London NW1 6XE, UK', 51.5238, -0.1586],
  ['Hyde Park, London W2 2UH, UK', 51.5073, -0.1657],
  ['Kew Gardens, Richmond, London TW9 3AE, UK', 51.4787, -0.2956],
  ['Greenwich Park, London SE10 8QY, UK', 51.4769, 0.0005],
  ['1600 Pennsylvania Ave NW, Washington, DC 20500, USA', 38.8977, -77.0365],
  ['Champ de Mars, 75007 Paris, France', 48.8556, 2.2986],
  ['Sydney Opera House, Bennelong Point, Sydney NSW 2000, Australia', -33.8568, 151.2153],
];

const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .replace('street', 'st')
    .replace('avenue', 'ave')
    .match(/[\p{L}\p{N}]+/gu) ?? [text];

/** Finds the places in which each searched word begins a word. */
export const fixedGeocoder: Geocoder = async (q) =>
  PLACES.filter(([address]) =>
    wordsOf(q).every((start) => wordsOf(address).some((word) => word.startsWith(start))),
  ).map(([formattedAddress, lat, lng]) => ({ formattedAddress, lat, lng, credit: CREDIT }));
