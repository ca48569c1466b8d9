import type { LatLng } from '@/types/geometry.types';

/** About a centimetre on the ground. */
const DECIMALS = 7;

const writeDegrees = (degrees: number): string =>
  degrees
    .toFixed(DECIMALS)
    .replace(/\.?0+$/, '')
    .replace(/^-0$/, '0');

export const writePlace = ({ lat, lng }: LatLng): string =>
  `${writeDegrees(lat)}, ${writeDegrees(lng)}`;

/** Leaves no doubt about which number is which. */
export const writeCompassPlace = ({ lat, lng }: LatLng): string =>
  [
    `${writeDegrees(Math.abs(lat))}° ${lat < 0 ? 'S' : 'N'}`,
    `${writeDegrees(Math.abs(lng))}° ${lng < 0 ? 'W' : 'E'}`,
  ].join(', ');
