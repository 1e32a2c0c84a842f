// Returns a function that opens POI Detail for a POI of the open workspace.
import { useCallback } from 'react';
import { router } from 'expo-router';

export function useOpenPoi() {
  return useCallback((poi) => router.navigate(`/poi/${poi.id}`), []);
}
