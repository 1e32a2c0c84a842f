// Provides the session of the POI on screen to its tiles and charts.
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';

export const PoiSessionContext = createContext(null);

export function useSession() {
  return useContext(PoiSessionContext);
}

/** Renders the caller again only when `selectPart(snapshot)` changes identity. */
export function useSnapshot(selectPart = (snapshot) => snapshot) {
  const session = useSession();
  const getPart = useCallback(() => selectPart(session.getSnapshot()), [session, selectPart]);
  return useSyncExternalStore(session.subscribe, getPart);
}
