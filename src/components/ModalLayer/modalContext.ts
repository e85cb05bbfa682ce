import { createContext } from 'react';

export const IsInModalContext = createContext(false);
