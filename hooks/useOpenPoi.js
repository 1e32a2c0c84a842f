// Opens POI Detail for a POI of the open workspace.
import { useCallback } from 'react';
import { router } from 'expo-router';
import { useStore } from 'react-redux';
import { useSessionFactory } from '../contexts/SessionFactoryContext';
import { selectConnections } from '../store/selectors';
import { buildSessionOptions } from '../store/sessionOptions';

/** Returns a function that starts reading a POI that is about to open. */
export function usePrefetchPoi() {
  const store = useStore();
  const sessionFactory = useSessionFactory();
  return useCallback(
    (poi) => {
      const connections = selectConnections(store.getState());
      sessionFactory.prefetchSession(store.dispatch(buildSessionOptions(poi, connections)));
    },
    [store, sessionFactory],
  );
}

/** Returns a function that opens a POI. A screen that mounts with its values renders once, not twice. */
export function useOpenPoi() {
  const prefetchPoi = usePrefetchPoi();
  const sessionFactory = useSessionFactory();
  return useCallback(
    async (poi) => {
      prefetchPoi(poi);
      await sessionFactory.waitForPrefetch();
      router.navigate(`/poi/${poi.id}`);
    },
    [prefetchPoi, sessionFactory],
  );
}
