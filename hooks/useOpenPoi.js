// Opens POI Detail for a POI of the open workspace.
import { useCallback, useEffect } from 'react';
import { router } from 'expo-router';
import { useSelector, useStore } from 'react-redux';
import { useSessionFactory } from '../contexts/SessionFactoryContext';
import { selectConnections } from '../store/selectors';
import { buildSessionOptions, preloadGatewayKeys } from '../store/sessionOptions';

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

/** Returns a function that opens a POI. The first read travels while the screen mounts. */
export function useOpenPoi() {
  const store = useStore();
  const connections = useSelector(selectConnections);
  const prefetchPoi = usePrefetchPoi();

  useEffect(() => store.dispatch(preloadGatewayKeys(connections)), [store, connections]);

  return useCallback(
    (poi) => {
      prefetchPoi(poi);
      // The request leaves in a microtask, which a render in this task would delay.
      setTimeout(() => router.navigate(`/poi/${poi.id}`));
    },
    [prefetchPoi],
  );
}
