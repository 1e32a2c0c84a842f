// Holds `children` back briefly, so that tiles mount with their values and render once, not twice.
import { useEffect, useState } from 'react';
import { useSnapshot } from '../../contexts/PoiSessionContext';

// Shorter than the screen's transition, and long enough for a gateway on the plant network.
const TIMEOUT_MS = 150;

export function FirstResponseGate({ children }) {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isOpen = useSnapshot(({ status }) => hasTimedOut || status.badge !== 'connecting');

  useEffect(() => {
    const timerId = setTimeout(() => setHasTimedOut(true), TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, []);

  return isOpen && children;
}
