// The phone's network as `{ isConnected, type }`. `isInternetReachable` is ignored, because plant
// Wi-Fi often has no internet.
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createObservable } from '../utils/observable';

/** Call once: the native listener stays for the life of the app. */
export function createNetwork(appState) {
  const { getState, setState, subscribe } = createObservable({
    isConnected: true,
    type: 'UNKNOWN',
  });

  function applyState({ isConnected = true, type = 'UNKNOWN' }) {
    const previous = getState();
    if (previous.isConnected !== isConnected || previous.type !== type)
      setState({ isConnected, type });
  }

  // A failed query keeps the last known state; the listener corrects it on the next change.
  const queryState = () => getNetworkStateAsync().then(applyState, () => {});

  addNetworkStateListener(applyState);
  // Changes that happen in the background are not always delivered.
  appState.subscribe((state) => state === 'active' && queryState());
  queryState();

  return { getState, subscribe };
}
