import { createContext } from 'react';

/** True inside a sheet until its opening animation has finished. */
export const SheetOpeningContext = createContext(false);
