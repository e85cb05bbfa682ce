import { createContext } from 'react';

/** True in a browser while the enclosing screen is covered or its tab is inactive. */
export const IsScreenHiddenContext = createContext(false);
