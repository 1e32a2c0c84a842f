// The router treats every URL that opens the app as a route, so files and codes are mapped first.
import { getIncomingRoute } from '../utils/incomingUrl';

export function redirectSystemPath({ path }) {
  return getIncomingRoute(path) ?? path;
}
