// The opt-in diagnostics log: a capped file on the phone, outside the persisted state.
import { createAction } from '@reduxjs/toolkit';
import { selectSettings } from './settings';

export const DIAGNOSTICS_PATH = 'diagnostics/sightglass-diagnostics.txt';
export const MAX_LINE_COUNT = 500;
const MAX_MESSAGE_LENGTH = 300;

// An error from a library can quote a header or a share link, whose path is its secret.
function redactMessage(message) {
  return String(message)
    .replace(/(:\/\/)(?:[^\s/@]*@)?([^\s/?#]*)\S*/g, '$1$2')
    .replace(/Bearer\s+\S+/gi, 'Bearer [redacted]')
    .replace(/\s+/g, ' ')
    .slice(0, MAX_MESSAGE_LENGTH);
}

/** Never pass a key or a PIN as `message`. A URL in it is cut to its origin. */
export const logDiagnostic = createAction('diagnostics/log', (source, message) => ({
  payload: `${new Date().toISOString()} ${source}: ${redactMessage(message)}`,
}));

/** Dispatching it resolves when every line logged so far is written. */
export const flushDiagnostics = createAction('diagnostics/flush');

export function shareDiagnostics() {
  return async (dispatch, getState, { appVersion, shareFile }) => {
    dispatch(logDiagnostic('diagnostics', `Shared from Sightglass ${appVersion}`));
    await dispatch(flushDiagnostics());
    await shareFile(DIAGNOSTICS_PATH, 'text/plain');
  };
}

const selectIsEnabled = (state) => selectSettings(state).isDiagnosticsEnabled;

export function createDiagnosticsMiddleware({ files }) {
  const pendingLines = [];
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation) {
    // A failure to log has nowhere to be reported.
    lastOperation = lastOperation.then(operation).catch(() => {});
  }

  async function writePendingLines() {
    const newLines = pendingLines.splice(0);
    if (newLines.length === 0) return;
    const hasLog = await files.hasFile(DIAGNOSTICS_PATH);
    const storedLines = hasLog ? (await files.readText(DIAGNOSTICS_PATH)).split('\n') : [];
    await files.writeFile(
      DIAGNOSTICS_PATH,
      [...storedLines, ...newLines].slice(-MAX_LINE_COUNT).join('\n'),
    );
  }

  return (api) => (next) => (action) => {
    if (flushDiagnostics.match(action)) return lastOperation;
    const wasEnabled = selectIsEnabled(api.getState());
    const result = next(action);
    if (wasEnabled && logDiagnostic.match(action)) {
      pendingLines.push(action.payload);
      enqueueOperation(writePendingLines);
    } else if (wasEnabled && !selectIsEnabled(api.getState())) {
      enqueueOperation(() => files.deleteFile(DIAGNOSTICS_PATH));
    }
    return result;
  };
}
