import { createContext } from 'react';

/** Inside a sheet: tells it whether closing would lose typed text. */
export const SheetDirtyContext = createContext<((isDirty: boolean) => void) | null>(null);
