import { createContext } from 'react';

/**
 * Limits on the system's font scale, which reaches 3.57 on iOS. Pages and dialogs scroll, but the
 * panels around a stage take their height from it.
 */
export const MAX_FONT_SCALE = { page: 2, stage: 1.3 } as const;

export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE.page);
