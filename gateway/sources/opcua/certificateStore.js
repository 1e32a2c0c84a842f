// The gateway's OPC UA identity and the server certificates that it trusts, under dataDir/pki.
import { existsSync } from 'node:fs';
import { hostname } from 'node:os';
import path from 'node:path';
import { OPCUACertificateManager } from 'node-opcua-certificate-manager';
import { makeApplicationUrn } from 'node-opcua-client';

const APPLICATION_NAME = 'SightglassGateway';
const VALIDITY_DAYS = 10 * 365;

// The library's file watchers can miss a certificate that is moved to the trusted directory, so
// this rereads the directories before each check. Checks take turns, since a reload empties the
// index while it runs.
class ReloadingCertificateManager extends OPCUACertificateManager {
  #lastCheck;

  checkCertificate(certificate) {
    this.#lastCheck = Promise.allSettled([this.#lastCheck])
      .then(() => this.reloadCertificates())
      .then(() => super.checkCertificate(certificate));
    return this.#lastCheck;
  }
}

/** Creates the store and certificate on first use, and returns them as OPCUAClient options. */
export async function openCertificateStore(dataDir) {
  const manager = new ReloadingCertificateManager({
    rootFolder: path.join(dataDir, 'pki'),
    automaticallyAcceptUnknownCertificate: false,
    disableFileWatchers: true,
  });
  await manager.initialize();

  const applicationUri = makeApplicationUrn(hostname(), APPLICATION_NAME);
  const certificateFile = path.join(manager.rootDir, 'own', 'certs', 'gateway.pem');
  if (!existsSync(certificateFile)) {
    await manager.createSelfSignedCertificate({
      applicationUri,
      subject: `/CN=${APPLICATION_NAME}`,
      dns: [hostname()],
      startDate: new Date(),
      validity: VALIDITY_DAYS,
      outputFile: certificateFile,
    });
  }
  return {
    applicationName: APPLICATION_NAME,
    applicationUri,
    certificateFile,
    clientCertificateManager: manager,
  };
}
