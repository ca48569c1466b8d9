import { createContext } from 'react';

/** A `TextField` calls this on every edit, so that its dialog can detect unsaved text. */
export const FieldEditContext = createContext<(() => void) | null>(null);
