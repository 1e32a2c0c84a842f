// Returns the session of `poi`, which polls and keeps the screen awake while the route is focused.
import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../contexts/ServicesContext';
import { useSessionFactory } from '../contexts/SessionFactoryContext';
import { selectConnections } from '../store/selectors';
import { buildSessionOptions } from '../store/sessionOptions';
import { useEffectWhileFocused } from './useEffectWhileFocused';

export function usePoiSession(poi) {
  const dispatch = useDispatch();
  const { acquireWakeLock } = useServices();
  const sessionFactory = useSessionFactory();
  const connections = useSelector(selectConnections);
  const session = useMemo(
    () => sessionFactory.getSession(dispatch(buildSessionOptions(poi, connections))),
    [sessionFactory, dispatch, poi, connections],
  );

  useEffectWhileFocused(
    useCallback(() => sessionFactory.focusSession(session), [sessionFactory, session]),
  );
  useEffectWhileFocused(acquireWakeLock);
  return session;
}
