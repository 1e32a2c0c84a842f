// Stops the screen from sleeping.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

/** Returns a function that releases the lock. The system may refuse either call, harmlessly. */
export function acquireWakeLock() {
  lockCount += 1;
  const tag = `sightglass-${lockCount}`;
  const activation = activateKeepAwakeAsync(tag).catch(() => {});
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
