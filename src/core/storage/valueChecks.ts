import { expectField } from './InvalidFieldError';

/** Far past any picture, and small enough that no area overflows. */
export const MAX_MAGNITUDE = 1e50;
export const BOUNDED_NUMBER = `a number within ±${MAX_MAGNITUDE}`;

export const isString = (value: unknown): boolean => typeof value === 'string';
export const isNullableString = (value: unknown): boolean => value === null || isString(value);
export const isWithin = (value: unknown, limit: number): boolean =>
  typeof value === 'number' && Math.abs(value) <= limit;

export function expectPositive(path: string, value: number): void {
  expectField(path, isWithin(value, MAX_MAGNITUDE) && value > 0, 'a positive number');
}

export function expectOneOf(path: string, value: string, allowed: readonly string[]): void {
  expectField(path, allowed.includes(value), `one of ${allowed.join(', ')}`);
}
