import { createContext, use } from 'react';

export const StoresContext = createContext(null);

export function useStores() {
  return use(StoresContext);
}
