// Provides the session of the POI on screen to its tiles and charts.
import { createContext, useContext, useSyncExternalStore } from 'react';

export const PoiSessionContext = createContext(null);

export function useSession() {
  return useContext(PoiSessionContext);
}

/** Renders the caller again only when `selectPart(snapshot)` changes identity. */
export function useSnapshot(selectPart = (snapshot) => snapshot) {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, () => selectPart(session.getSnapshot()));
}
