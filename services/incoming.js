// What another app handed to this one. Only a phone has this service.
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { getSharedPayloads } from 'expo-sharing';

export const incoming = {
  getLaunchUrl: getLinkingURL,
  clearLaunchUrl: clearInitialURL,
  /** Returns the URI of the latest shared file, or undefined when the share held none. */
  getSharedFileUri() {
    const payloads = getSharedPayloads();
    return payloads.find(({ shareType }) => shareType !== 'text' && shareType !== 'url')?.value;
  },
};
