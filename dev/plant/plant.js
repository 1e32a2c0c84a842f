// The practice plant: a real OPC UA server whose variables follow the signals in signals.js.
import { startOpcUaServerProcess } from './opcUaServer.js';
import { SIGNALS } from './signals.js';

const UPDATE_INTERVAL_MS = 500;

export async function startPlant({ port, pkiDirectory }) {
  const startTime = performance.now();
  const pinnedValuesByAddress = new Map();

  function computeVariables() {
    const seconds = (performance.now() - startTime) / 1000;
    return SIGNALS.map(({ address, dataType, getValue, status }) =>
      pinnedValuesByAddress.has(address)
        ? { address, dataType: 'Double', value: pinnedValuesByAddress.get(address) }
        : { address, dataType, value: getValue(seconds), status },
    );
  }

  const server = await startOpcUaServerProcess({
    port,
    pkiDirectory,
    variables: computeVariables(),
  });
  const updateVariables = () => server.setVariables(computeVariables());
  const timer = setInterval(() => server.isRunning() && updateVariables(), UPDATE_INTERVAL_MS);

  return {
    ...server,
    /** Holds the signal at `address` at the number `value`, with good quality. */
    pinValue(address, value) {
      if (!SIGNALS.some((signal) => signal.address === address)) {
        throw new Error(`The practice plant has no signal with the address ${address}`);
      }
      pinnedValuesByAddress.set(address, value);
      return updateVariables();
    },
    stop() {
      clearInterval(timer);
      return server.kill();
    },
  };
}
