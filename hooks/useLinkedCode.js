// Calls `onValues` once for each `poi:` link that arrives in the route's `code` parameter.
import { useEffect, useEffectEvent } from 'react';
import { useNavigation, useRoute } from 'expo-router';
import { listLinkPayloads } from '../utils/codePayload';

/** Returns whether a link is pending. */
export function useLinkedCode(onValues) {
  const navigation = useNavigation();
  // useLocalSearchParams would percent-decode the parameter a second time.
  const link = useRoute().params?.code;
  const reportValues = useEffectEvent(onValues);

  useEffect(() => {
    if (!link) return undefined;
    // When the link launches the app, the navigators above are ready only after this effect.
    const timerId = setTimeout(() => {
      reportValues(listLinkPayloads(String(link)));
      // The link stays pending until the router has run the navigation that `onValues` queued.
      setTimeout(() => navigation.setParams({ code: undefined }));
    });
    return () => clearTimeout(timerId);
  }, [link, navigation]);

  return Boolean(link);
}
