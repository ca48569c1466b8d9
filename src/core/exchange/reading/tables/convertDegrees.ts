import { longitudeNear } from '@/core/geometry/sphere';
import { DEGREE_LIMITS, placeOf, statedOrder } from '@/core/parsing/parseCoordinates';
import type { Axis } from '@/core/parsing/readAngles';
import { writeCompassPlace } from '@/core/parsing/writePlace';
import type { LatLng } from '@/types/geometry.types';
import type { Ask, Question, ReadContext } from '@/types/import.types';

import { quote, ImportError } from '../ImportError';
import { createSiteGridError } from './convertGrid';
import type { CornerList, CornerRow } from './cornerList';

const ORDER_LABELS = { lat: 'Latitude first', lng: 'Longitude first' } as const;
/** Unlabelled corners that are mostly this far apart may be metres or feet on a site grid. */
const MAX_PLAUSIBLE_STEP_DEGREES = 2;

const isOnGlobe = (position: LatLng | null): position is LatLng =>
  position !== null &&
  Math.abs(position.lat) <= DEGREE_LIMITS.lat &&
  Math.abs(position.lng) <= DEGREE_LIMITS.lng;

/** Whether the header says so, or half of the rows are off the globe in either order. */
export function isGrid({ unit, rows }: CornerList): boolean {
  const offGlobe = rows.filter(({ pair }) => {
    const first = Math.abs(pair[0].degrees);
    const second = Math.abs(pair[1].degrees);
    return (
      Math.min(first, second) > DEGREE_LIMITS.lat || Math.max(first, second) > 2 * DEGREE_LIMITS.lng
    );
  });
  return unit === 'length' || (unit === null && offGlobe.length * 2 >= rows.length);
}

function hasImplausibleSteps(rows: readonly CornerRow[]): boolean {
  const longSteps = rows.slice(1).filter(({ pair }, index) =>
    pair.some(({ degrees }, axis) => {
      const previous = rows[index].pair[axis].degrees;
      return Math.abs(longitudeNear(degrees, previous) - previous) >= MAX_PLAUSIBLE_STEP_DEGREES;
    }),
  );
  return rows.length > 1 && longSteps.length > 0.7 * (rows.length - 1);
}

async function resolveAxisOrder(list: CornerList, isTyped: boolean, ask: Ask): Promise<Axis> {
  if (list.order && list.unit === 'degrees') return list.order;
  const unlabelled = list.rows.filter(({ pair }) => !statedOrder(pair));
  const orders: Axis[] = list.order ? [list.order] : ['lat', 'lng'];
  // Most rows decide, so that one slip is reported as such and does not turn the list round.
  const options = orders.flatMap((order) => {
    const positions = unlabelled.map(({ pair }) => placeOf(pair, order)).filter(isOnGlobe);
    if (positions.length <= unlabelled.length / 2) return [];
    const detail = `Starts at ${writeCompassPlace(positions[0])}`;
    return { label: ORDER_LABELS[order], detail, answer: order };
  });
  const mayBeGrid = hasImplausibleSteps(unlabelled);
  if (options.length === 0 && mayBeGrid) throw createSiteGridError();
  if (options.length === 0) return orders[0];

  // The field for typed corners says that the latitude comes first.
  const isClear = isTyped && !list.order ? options[0].answer === 'lat' : options.length === 1;
  if (isClear && !list.isOrderDisputed && !mayBeGrid) return options[0].answer;
  const question: Question<Axis | null> = {
    text: 'Ambit reads these numbers as degrees, not metres or feet. Which comes first?',
    options: [
      ...options,
      ...(mayBeGrid ? [{ label: 'They are metres or feet', answer: null }] : []),
    ],
  };
  const order = await ask(question);
  if (!order) throw createSiteGridError();
  return order;
}

export async function convertDegrees(
  list: CornerList,
  isTyped: boolean,
  context: ReadContext,
): Promise<LatLng[]> {
  const order = await resolveAxisOrder(list, isTyped, context.ask);
  await context.checkpoint();
  return list.rows.map(({ line, pair }) => {
    const position = placeOf(pair, order);
    if (isOnGlobe(position)) return position;
    const written = quote(pair.map(({ degrees }) => degrees).join(', '));
    throw new ImportError(
      `Line ${line}, ${written}, is off the globe. A corner has one latitude, up to 90°, and one longitude, up to 180°.`,
    );
  });
}
