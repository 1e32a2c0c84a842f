// The opt-in diagnostics log: a capped file on the phone, outside the persisted state.
import { createAction } from '@reduxjs/toolkit';
import { selectSettings } from './settings';

export const DIAGNOSTICS_PATH = 'diagnostics/sightglass-diagnostics.txt';
const MAX_LINE_COUNT = 500;

/** Never pass a key, a PIN or a share link as `message`. */
export const logDiagnostic = createAction('diagnostics/log', (source, message) => ({
  payload: `${new Date().toISOString()} ${source}: ${message}`,
}));

export function createDiagnosticsMiddleware({ files }) {
  let lastWrite = Promise.resolve();

  async function appendLine(line) {
    const text = (await files.hasFile(DIAGNOSTICS_PATH))
      ? await files.readText(DIAGNOSTICS_PATH)
      : '';
    const lines = [...text.split('\n').filter(Boolean), line].slice(-MAX_LINE_COUNT);
    await files.writeFile(DIAGNOSTICS_PATH, lines.join('\n'));
  }

  return (api) => (next) => (action) => {
    if (logDiagnostic.match(action) && selectSettings(api.getState()).isDiagnosticsEnabled) {
      // A failure to log has nowhere to be reported.
      lastWrite = lastWrite.then(() => appendLine(action.payload)).catch(() => {});
    }
    return next(action);
  };
}
