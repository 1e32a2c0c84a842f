// Counts down the whole seconds until a wall time.
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';

export function useSecondsUntil(deadline) {
  const { clock } = useServices();
  const [tickCount, setTickCount] = useState(0);
  const seconds = Math.max(0, Math.ceil((deadline - clock.getWallTime()) / 1000));
  const isRunning = seconds > 0;

  useEffect(
    () => (isRunning ? clock.startTimer(() => setTickCount(tickCount + 1), 1000) : undefined),
    [clock, isRunning, tickCount],
  );
  return seconds;
}
