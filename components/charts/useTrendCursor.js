// The time that a finger points at in a trend. It clears shortly after the touch ends, so that
// past values do not stay in the legend.
import { useEffect, useState } from 'react';

const CLEAR_DELAY_MS = 4000;

/** `getTime(x)` converts a touch position to a time. */
export function useTrendCursor(getTime) {
  const [cursor, setCursor] = useState();

  useEffect(() => {
    if (!cursor?.isReleased) return undefined;
    const timerId = setTimeout(() => setCursor(undefined), CLEAR_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [cursor]);

  const moveCursor = (event) => setCursor({ time: getTime(event.nativeEvent.locationX) });
  const responderProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: moveCursor,
    onResponderMove: moveCursor,
    onResponderRelease: () => setCursor((current) => ({ ...current, isReleased: true })),
    // The scroll view took the touch: the user is scrolling, not reading.
    onResponderTerminate: () => setCursor(undefined),
  };
  return { cursorTime: cursor?.time, responderProps };
}
