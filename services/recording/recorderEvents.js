// The native recorder's events during one recording, as promises.
import { addScreenRecordingListener } from 'react-native-nitro-screen-recorder';

/**
 * Listens for events of `eventType` ('global' or 'withinApp'). `started` resolves with whether
 * capture began before it ended. `reportEnd` settles both promises when no event will follow.
 */
export function watchRecorderEvents(eventType) {
  let resolveStarted;
  let resolveEnded;
  const started = new Promise((resolve) => (resolveStarted = resolve));
  const ended = new Promise((resolve) => (resolveEnded = resolve));

  /** `ended` resolves with `error`. */
  function reportEnd(error) {
    resolveStarted(false);
    resolveEnded(error);
  }

  const removeListener = addScreenRecordingListener({
    ignoreRecordingsInitiatedElsewhere: true,
    listener({ type, reason }) {
      if (type !== eventType) return;
      if (reason === 'began') resolveStarted(true);
      else reportEnd();
    },
  });
  ended.then(removeListener);

  return { started, ended, reportEnd };
}
