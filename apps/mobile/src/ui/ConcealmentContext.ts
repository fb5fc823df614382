import { createContext } from 'react';

/** `true` while the app's content must be neither visible nor announced. */
export const ConcealmentContext = createContext(false);
