// Ties a POI session to the store and the services: its key, its status reports and its haptic.
import { describeReadError } from '../utils/readProblems';
import { setConnectionStatus } from './connectionStatus';
import { logDiagnostic } from './diagnostics';
import { loadKeyIfReadable } from './gatewayKeys';
import { selectActiveWorkspace } from './selectors';
import { selectSettings } from './settings';

export function preloadGatewayKeys(connections) {
  return (dispatch) => {
    for (const connection of connections) {
      if (connection.secretRef) dispatch(loadKeyIfReadable(connection));
    }
  };
}

export function buildSessionOptions(poi, connections) {
  return (dispatch, getState, services) => {
    const workspace = selectActiveWorkspace(getState());

    function createReader(connection) {
      if (workspace.isDemo) return (items) => services.demo.readItems(connection, items);
      const keyPromise = dispatch(loadKeyIfReadable(connection));
      return async (items, options) => {
        const key = await keyPromise;
        if (options.signal.aborted) return [];
        return services.readItems({ baseUrl: connection.baseUrl, key }, items, options);
      };
    }

    function reportOutcome(connection, error) {
      dispatch(
        setConnectionStatus(connection, error ? 'failed' : 'ok', error && describeReadError(error)),
      );
      // A gateway's message could quote the key, so only the code is logged.
      if (error) dispatch(logDiagnostic('read', `${connection.name}: ${error.code}`));
    }

    function signalAlarm() {
      if (selectSettings(getState()).isVibrationEnabled) services.haptics.signalWarning();
    }

    return {
      poi,
      connections,
      cacheKey: `${workspace.id}.${poi.id}`,
      createReader,
      onOutcomeChange: reportOutcome,
      onAlarmEntry: signalAlarm,
    };
  };
}
