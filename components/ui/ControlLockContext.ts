import { createContext } from 'react';

/** While true, the controls and text fields below it accept no input. */
export const ControlLockContext = createContext(false);
