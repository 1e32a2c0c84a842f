// Creates POI sessions, and lets one start reading before its screen has mounted.
import { createPoiSession } from './poiSession';
import { createReadingCache } from './readingCache';

// A prefetch stops by itself when no screen takes it over.
const PREFETCH_TIMEOUT_MS = 900;

/** `options` of both methods are those of createPoiSession that depend on the POI and the store. */
export function createSessionFactory({ appState, clock, files, network }) {
  const cache = createReadingCache({ files, clock });
  let prefetch;

  const createSession = (options) => createPoiSession({ ...options, cache, clock, network });

  function cancelPrefetch() {
    prefetch?.cancelTimer();
    prefetch?.session.setVisible(false);
    prefetch = undefined;
  }

  return {
    prefetchSession(options) {
      if (prefetch?.poi === options.poi || appState.getState() === 'background') return;
      cancelPrefetch();
      const session = createSession(options);
      prefetch = {
        session,
        poi: options.poi,
        cancelTimer: clock.startTimer(cancelPrefetch, PREFETCH_TIMEOUT_MS),
      };
      session.setVisible(true);
    },

    getSession: (options) =>
      prefetch?.poi === options.poi ? prefetch.session : createSession(options),

    /** Polls `session` whenever the app is on screen, until the returned function is called. */
    focusSession(session) {
      if (prefetch?.session === session) {
        prefetch.cancelTimer();
        prefetch = undefined;
      }
      // 'inactive' is still on screen: iOS reports it under Control Centre, where mirroring starts.
      const applyAppState = (state) => session.setVisible(state !== 'background');
      const unsubscribe = appState.subscribe(applyAppState);
      applyAppState(appState.getState());
      return () => {
        unsubscribe();
        session.setVisible(false);
      };
    },
  };
}
