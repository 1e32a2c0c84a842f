// Connects the recorder's bar, which is rendered inside POI Detail, with the overlay above it.
import { createContext, useContext } from 'react';

export const RecorderContext = createContext(null);

/** Returns `{ tools, recording, snapshot }`, the results of the hooks of those names. */
export function useRecorder() {
  return useContext(RecorderContext);
}
