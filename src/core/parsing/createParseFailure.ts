import type { Parsed } from '@/types/units.types';

export const createParseFailure = (reason: string): Parsed<never> => ({ ok: false, reason });
