import { createContext } from 'react';

/** A `TextField` calls this on every edit, so that its dialog knows of unsaved text. */
export const FieldEditContext = createContext<(() => void) | null>(null);
