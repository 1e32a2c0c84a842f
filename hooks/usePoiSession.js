// Returns the session of `poi`, which polls and keeps the screen awake while the route is focused.
import { useCallback, useMemo } from 'react';
import { useFocusEffect } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../contexts/ServicesContext';
import { useSessionFactory } from '../contexts/SessionFactoryContext';
import { selectConnections } from '../store/selectors';
import { buildSessionOptions } from '../store/sessionOptions';

export function usePoiSession(poi) {
  const dispatch = useDispatch();
  const { acquireWakeLock } = useServices();
  const sessionFactory = useSessionFactory();
  const connections = useSelector(selectConnections);
  const session = useMemo(
    () => sessionFactory.getSession(dispatch(buildSessionOptions(poi, connections))),
    [sessionFactory, dispatch, poi, connections],
  );

  useFocusEffect(
    useCallback(() => sessionFactory.focusSession(session), [sessionFactory, session]),
  );
  useFocusEffect(acquireWakeLock);
  return session;
}
