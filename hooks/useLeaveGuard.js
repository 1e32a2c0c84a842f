// Holds back any navigation that would close the screen while `isEnabled`: the header's Back,
// Android's back button, the iOS swipe, or a link.
import { useRef, useState } from 'react';
import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

export function useLeaveGuard(isEnabled) {
  // A nested screen's own `dispatch` names that screen as the source, which the root stack rejects.
  const navigation = useNavigationContainerRef();
  const [blockedAction, setBlockedAction] = useState();
  const isReleased = useRef(false);

  usePreventRemove(isEnabled, ({ data }) => {
    if (isReleased.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isBlocking: blockedAction !== undefined,
    cancelNavigation: () => setBlockedAction(undefined),
    resumeNavigation() {
      setBlockedAction(undefined);
      navigation.dispatch(blockedAction);
    },
    /** Lets all later navigation through, once the changes are saved. */
    releaseGuard() {
      isReleased.current = true;
    },
  };
}
