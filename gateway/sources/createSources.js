// Builds the configured sources. Whatever its protocol, a source has:
//   readAddresses(addresses)  resolves with one reading for each address, in order
//   checkConnection()         resolves if the server answers now
//   close()
// The first two reject with a TIMEOUT RequestError when the server is down or silent.
import { createOdbcSource } from './odbc/source.js';
import { openCertificateStore } from './opcua/certificateStore.js';
import { createOpcUaSource, redirectLibraryLog } from './opcua/source.js';
import { shareReads } from './shareReads.js';

/** Wraps `source` to log each change between answering and failing, and not each request. */
function logStatusChanges(source, log) {
  let lastStatus;

  async function observeResult(promise) {
    try {
      const result = await promise;
      if (lastStatus !== 'ok') log.info('The source is connected.');
      lastStatus = 'ok';
      return result;
    } catch (error) {
      if (lastStatus !== error.message) log.warn({ cause: error.cause?.message }, error.message);
      lastStatus = error.message;
      throw error;
    }
  }

  return {
    ...source,
    readAddresses: (addresses) => observeResult(source.readAddresses(addresses)),
    checkConnection: () => observeResult(source.checkConnection()),
  };
}

/** Returns a Map of sources by name, without waiting for any of them to connect. */
export async function createSources(config, log) {
  redirectLibraryLog(log);
  const certificateStore = await openCertificateStore(config.dataDir);

  const sources = new Map();
  for (const [name, sourceConfig] of Object.entries(config.sources)) {
    const source = logStatusChanges(
      sourceConfig.protocol === 'odbc'
        ? await createOdbcSource(name, sourceConfig)
        : createOpcUaSource(sourceConfig, certificateStore),
      log.child({ source: name }),
    );
    // Connects ahead of the first request. A failure is logged, and the next request retries.
    source.checkConnection().catch(() => {});
    sources.set(name, { ...source, readAddresses: shareReads(source.readAddresses) });
  }
  return sources;
}
