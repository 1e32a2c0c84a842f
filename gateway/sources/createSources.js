// Builds the configured sources. Whatever its protocol, a source has:
//   readAddresses(addresses)  resolves with one reading for each address, in order
//   checkConnection()         resolves if the server answers now
//   close()
// The first two reject with a TIMEOUT RequestError when the server is down or silent.
import { openCertificateStore } from './opcua/certificateStore.js';
import { createOpcUaSource, redirectLibraryLog } from './opcua/source.js';
import { shareReads } from './shareReads.js';

/** Returns a Map of sources by name, without waiting for any of them to connect. */
export async function createSources(config, log) {
  redirectLibraryLog(log);
  const certificateStore = await openCertificateStore(config.dataDir);
  const sources = new Map();
  for (const [name, sourceConfig] of Object.entries(config.sources)) {
    const source = createOpcUaSource(sourceConfig, certificateStore);
    sources.set(name, { ...source, readAddresses: shareReads(source.readAddresses) });
  }
  return sources;
}
