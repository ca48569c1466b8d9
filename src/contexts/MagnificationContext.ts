import { createContext, useContext } from 'react';

export const MagnificationContext = createContext(1);

/** One screen point in the drawing's units. Lines and dots scale by it to stay fine in the loupe. */
export const usePointSize = (): number => 1 / useContext(MagnificationContext);
