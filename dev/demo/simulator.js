// Simulated readings behind the `readItems` interface. A signal is a function of time in seconds.
export function createSineSignal(min, max, periodSeconds) {
  return (seconds) =>
    min + ((max - min) * (1 + Math.sin((2 * Math.PI * seconds) / periodSeconds))) / 2;
}

export function createRandomWalkSignal(min, max) {
  let value = (min + max) / 2;
  return () => {
    const step = (Math.random() - 0.5) * 0.16 * (max - min);
    value = Math.min(max, Math.max(min, value + step));
    return value;
  };
}

export function createCycleSignal(values, stepSeconds) {
  return (seconds) => values[Math.floor(seconds / stepSeconds) % values.length];
}

export function createSimulator(signalsByAddress) {
  return async function readItems(connection, items) {
    const now = new Date();
    return items.map(({ id, address }) => ({
      id,
      value: signalsByAddress.get(address)(now.getTime() / 1000),
      quality: 'good',
      sourceTime: now.toISOString(),
    }));
  };
}
