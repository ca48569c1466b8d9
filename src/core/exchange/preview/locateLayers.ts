import { writeCompassPlace } from '@/core/parsing/writePlace';
import type { Layer } from '@/types/drawing.types';
import type { LatLng } from '@/types/geometry.types';

const MAX_SAMPLE_COUNT = 50;
const MAX_COUNTRY_COUNT = 3;
/** About 10 m. */
const DECIMALS = 4;

const listFirstCorners = (layers: readonly Layer[]): LatLng[] =>
  layers.flatMap(({ vertices }) => vertices.slice(0, 1) as LatLng[]);

/** The coordinates of the first corner, or null if `layers` hold none. */
export function describePosition(layers: readonly Layer[]): string | null {
  const [corner] = listFirstCorners(layers);
  if (!corner) return null;
  return writeCompassPlace({
    lat: Number(corner.lat.toFixed(DECIMALS)),
    lng: Number(corner.lng.toFixed(DECIMALS)),
  });
}

/** Names the countries that `layers` lie in, from borders that ship with the app and load on use. */
export async function findCountries(layers: readonly Layer[]): Promise<string> {
  const { feature } = await import('@rapideditor/country-coder');
  const corners = listFirstCorners(layers);
  const stride = Math.ceil(corners.length / MAX_SAMPLE_COUNT);
  const names = corners
    .filter((_, index) => index % stride === 0)
    .map(
      ({ lat, lng }) =>
        feature([lng, lat], { level: 'territory', withProp: 'iso1A2' })?.properties.nameEn ??
        'Open sea',
    );
  const distinct = [...new Set(names)];
  return (
    distinct.slice(0, MAX_COUNTRY_COUNT).join(', ') +
    (distinct.length > MAX_COUNTRY_COUNT ? ' and more' : '')
  );
}
