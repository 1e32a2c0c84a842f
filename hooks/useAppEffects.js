// Opens the file or code that launched the app when the router missed it: on Android the router
// waits only 150 ms for the launch URL.
import { useEffect } from 'react';
import { router, useNavigationContainerRef } from 'expo-router';
import { useServices } from '../contexts/ServicesContext';
import { getIncomingRoute } from '../utils/incomingUrl';

const INCOMING_ROUTE_NAMES = ['import', 'scan'];

export function useAppEffects() {
  const { incoming } = useServices();
  const navigation = useNavigationContainerRef();

  useEffect(() => {
    if (!incoming) return undefined;
    const launchUrl = incoming.getLaunchUrl();
    const route = launchUrl && getIncomingRoute(launchUrl);
    if (route && !INCOMING_ROUTE_NAMES.includes(navigation.getCurrentRoute()?.name)) {
      router.navigate(route);
    }
    // Android keeps the latest URL for the life of the process, and would replay it on a remount.
    return () => incoming.clearLaunchUrl();
  }, [incoming, navigation]);
}
