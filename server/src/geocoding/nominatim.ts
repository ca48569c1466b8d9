import { array, number, object, string } from 'yup';

export const MOST_PLACES = 5;
// Under the app's own 10 s, so that the app hears why.
const TIMEOUT_MS = 8000;

export interface Place {
  formattedAddress: string;
  lat: number;
  lng: number;
  credit: string;
}

/** Its errors are logged, so they must quote neither the search nor the results. */
export type Geocoder = (q: string, languages?: string) => Promise<Place[]>;

const RESULTS = array(
  object({
    display_name: string().required(),
    lat: number().min(-90).max(90).required(),
    lon: number().min(-180).max(180).required(),
    licence: string().default('Data © OpenStreetMap contributors, ODbL 1.0'),
  }),
).required();

const failAs = (what: string) => (): never => {
  throw new Error(`Nominatim ${what}`);
};

export const createNominatim =
  (baseUrl: string, timeoutMs = TIMEOUT_MS): Geocoder =>
  async (q, languages = 'en') => {
    const query = new URLSearchParams({ q, format: 'jsonv2', limit: String(MOST_PLACES) });
    const response = await fetch(`${baseUrl.replace(/\/$/, '')}/search?${query}`, {
      headers: { 'accept-language': languages, 'user-agent': 'Ambit' },
      signal: AbortSignal.timeout(timeoutMs),
    }).catch(failAs('could not be reached in time'));
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`Nominatim answered ${response.status}`);
    }
    const results = await response
      .json()
      .then((body) => RESULTS.validate(body))
      .catch(failAs('sent something other than a list of places'));
    return results.map(({ display_name, lat, lon, licence }) => ({
      formattedAddress: display_name,
      lat,
      lng: lon,
      credit: licence,
    }));
  };
