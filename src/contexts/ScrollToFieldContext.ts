import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls `field` into view. The function changes whenever the scroll view's height does. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);
