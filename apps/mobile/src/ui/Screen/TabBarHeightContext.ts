import { createContext } from 'react';

/** The height of the bottom tab bar with its safe area, or 0 where there is none. */
export const TabBarHeightContext = createContext(0);
