import type { Pen } from '@/types/plan.types';

/** White paths mask what is under a tag or a fitting. They are not lines of the drawing. */
export const isWhite = (pen: Pen): boolean => /^#(?:f[c-f]){3}$/.test(pen.color);

export const isDark = (pen: Pen): boolean => /^#(?:[0-9a].){3}$/.test(pen.color);

/** Neither dark nor grey. */
export const isTint = (pen: Pen): boolean => !isDark(pen) && !/^#(.).\1.\1.$/.test(pen.color);
