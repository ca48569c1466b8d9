import type { Point } from '@/types/geometry.types';

export const useAutoOutline = (): ((seed: Point) => void) => () => undefined; // SLOT
