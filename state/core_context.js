import { createContext, useContext } from 'react';

export const CoreContext = createContext(null);

export function useCore() {
    return useContext(CoreContext);
}
