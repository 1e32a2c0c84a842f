// Returns the Back action of a screen that can be open without history and without a workspace.
import { router } from 'expo-router';
import { useHasWorkspace } from './useHasWorkspace';

export function useLeaveScreen() {
  const homeRoute = useHasWorkspace() ? '/' : '/setup';
  return () => (router.canGoBack() ? router.back() : router.replace(homeRoute));
}
