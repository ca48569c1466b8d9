const padNumber = (value: number): string => String(value).padStart(2, '0');

/** Such as 30°15′10″, without trailing zero parts. */
export function formatAngle(degrees: number): string {
  const totalSeconds = Math.round(degrees * 3600);
  const [minutes, seconds] = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60];
  const minutesText = minutes + seconds > 0 ? `${padNumber(minutes)}′` : '';
  return `${Math.floor(totalSeconds / 3600)}°${minutesText}${seconds > 0 ? `${padNumber(seconds)}″` : ''}`;
}

/** Returns the equivalent of `degrees` between -180 and 180. */
export const wrapDegrees = (degrees: number): number => degrees - 360 * Math.round(degrees / 360);

/** Such as N 30°15′ E. */
export function formatBearing(azimuth: number): string {
  const wrapped = wrapDegrees(azimuth);
  const isNorth = Math.abs(wrapped) <= 90;
  const angle = formatAngle(isNorth ? Math.abs(wrapped) : 180 - Math.abs(wrapped));
  return `${isNorth ? 'N' : 'S'} ${angle} ${wrapped >= 0 ? 'E' : 'W'}`;
}
