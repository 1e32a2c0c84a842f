// The router treats every URL that opens the app as a route, so files and codes are mapped first.
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { getIncomingRoute } from '../utils/incomingUrl';

export function redirectSystemPath({ path, initial }) {
  // On Android the router waits only 150 ms for the launch URL, and then passes the root path.
  const url = (initial && getLinkingURL()) || path;
  // Android keeps the latest URL for the life of the process, and a relaunch would open it again.
  clearInitialURL();
  return getIncomingRoute(url) ?? path;
}
