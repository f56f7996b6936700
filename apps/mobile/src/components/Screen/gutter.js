import { createContext } from 'react';

/** True inside a `Body` or a list, which already keeps its content clear of the screen's sides. */
export const IsInGutter = createContext(false);
