// Provides the factory of live/sessionFactory.js.
import { createContext, useContext } from 'react';

export const SessionFactoryContext = createContext(null);

export function useSessionFactory() {
  return useContext(SessionFactoryContext);
}
