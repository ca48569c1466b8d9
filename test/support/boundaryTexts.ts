/** Positions here are [longitude, latitude]. */
export const box = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];
export const FIELD = box(-93, 45, -92.999, 45.001);
/** Square metres on the sphere, by GeographicLib. */
export const FIELD_AREA = 8742.8365;
/** A quarter of `FIELD`. */
export const HOLE = box(-92.99975, 45.00025, -92.99925, 45.00075);
export const shiftEast = (positions, degrees) =>
  positions.map(([lng, lat]) => [lng + degrees, lat]);

export const feature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});
export const geoJson = (...features) => JSON.stringify({ type: 'FeatureCollection', features });
export const ring = (side, corners, gap = ',') =>
  `<${side}BoundaryIs><LinearRing><coordinates>
    ${corners.map((corner) => [...corner, 0].join(gap)).join('\n')}
  </coordinates></LinearRing></${side}BoundaryIs>`;
export const placemark = (name, corners, rest = '') =>
  `<Placemark><name>${name}</name>${rest}<Polygon>${ring('outer', corners)}</Polygon></Placemark>`;
export const kml = (rings, name = 'Field', rest = '') =>
  `<?xml version="1.0" encoding="UTF-8"?>\r\n<kml xmlns="http://www.opengis.net/kml/2.2"><Folder>
  <Placemark><name>${name}</name><Polygon>${rings}</Polygon></Placemark>${rest}</Folder></kml>`;
export const gpxPoints = (tag, corners) =>
  corners.map(([lng, lat]) => `<${tag} lat="${lat}" lon="${lng}"/>`).join('\n');
export const gpx = (body) =>
  `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;

const METRES_PER_DEGREE = [78_626, 111_195];

/** Fixes every `step` metres along `route` at 45° north, each off by up to `noise` metres. */
export function walkAround({ route = FIELD, laps = 1, step = 1, noise = 0, seed = 1 }) {
  const lap = route.slice(1).flatMap((to, index) => {
    const from = route[index];
    const metres = Math.hypot(
      ...to.map((value, axis) => (value - from[axis]) * METRES_PER_DEGREE[axis]),
    );
    const length = Math.ceil(metres / step);
    return Array.from({ length }, (_, count) =>
      from.map((value, axis) => value + ((to[axis] - value) * count) / length),
    );
  });
  let state = seed;
  const getOffset = () => ((state = (state * 48_271) % 2_147_483_647) / 2 ** 30 - 1) * noise;
  return Array.from({ length: Math.round(lap.length * laps) }, (_, index) =>
    lap[index % lap.length].map((value, axis) => value + getOffset() / METRES_PER_DEGREE[axis]),
  );
}
