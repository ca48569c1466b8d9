import { useEditState } from '@/contexts/EditorContext';
import { measureSheet } from '@/core/measure/measureSheet';
import type { SheetFigures } from '@/types/figures.types';

/** The committed project's figures. They keep their identity until a layer or the scale changes. */
export const useFigures = (): SheetFigures => measureSheet(useEditState().sheet);
