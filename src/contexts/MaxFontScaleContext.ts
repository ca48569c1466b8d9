import { createContext } from 'react';

/**
 * Limits on the system's font scale, which reaches 3.57 on iOS. Pages and dialogs scroll, but
 * title bars and the panels around a stage are fixed, and take their height from the content.
 */
export const MAX_FONT_SCALE = { scrolling: 2, fixed: 1.3 } as const;

export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE.scrolling);
