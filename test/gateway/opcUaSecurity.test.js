// Certificates, encryption and logins, against real OPC UA servers.
import assert from 'node:assert/strict';
import { readdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { createKey, startGateway } from '../servers/gateway.js';
import { startOpcUaServer } from '../servers/opcUaServer.js';
import {
  readAddress,
  readAddresses,
  stopAfterTest,
  waitUntil,
  waitUntilConnected,
} from './support.js';

const ADDRESS = 'ns=2;s=Line1.Units';

/** Resolves with the source's error message once a connection attempt has run to its end. */
async function getRefusalMessage(gateway, sourceName, pendingPattern = /not answering/) {
  const { error } = await waitUntil(
    () => readAddresses(gateway, sourceName, [ADDRESS]),
    (reply) => !pendingPattern.test(reply.error?.message),
  );
  return error?.message;
}

/** Follows the instruction in the gateway's error message. */
async function trustServerCertificate(gateway) {
  const rejectedDirectory = path.join(gateway.dataDir, 'pki/rejected');
  await getRefusalMessage(gateway, 'line');
  const [fileName] = await readdir(rejectedDirectory);
  await rename(
    path.join(rejectedDirectory, fileName),
    path.join(gateway.dataDir, 'pki/trusted/certs', fileName),
  );
}

function getMessageAfterTrust(gateway, sourceName) {
  return getRefusalMessage(gateway, sourceName, /not answering|does not trust/);
}

function startDefaultGateway(context, { endpoint }) {
  const sources = { line: { protocol: 'opcua', endpoint } };
  return stopAfterTest(context, startGateway({ sources }));
}

describe('a server that needs encryption and a login', () => {
  const user = { name: 'sightglass', password: createKey() };
  let server;
  let gateway;

  before(async () => {
    server = await startOpcUaServer({
      securityModes: ['SignAndEncrypt'],
      users: { [user.name]: user.password },
      variables: [{ address: ADDRESS, value: 1482 }],
    });
    const source = { protocol: 'opcua', endpoint: server.endpoint };
    const sources = {
      line: { ...source, user },
      newerPolicy: { ...source, user, securityPolicy: 'Aes256_Sha256_RsaPss' },
      wrongPassword: { ...source, user: { ...user, password: createKey() } },
      anonymous: source,
      signedOnly: { ...source, user, security: 'Sign' },
      unencrypted: { ...source, user, security: 'None' },
    };
    gateway = await startGateway({ sources, logLevel: 'debug' });
    for (const name of Object.keys(sources)) await getRefusalMessage(gateway, name);
    await trustServerCertificate(gateway);
  });
  after(() => Promise.all([gateway?.stop(), server?.stop()]));

  it('is refused while its certificate is unknown, with how to trust it', async (context) => {
    const message = await getRefusalMessage(await startDefaultGateway(context, server), 'line');
    assert.match(message, /move it from pki\/rejected to pki\/trusted\/certs/);
  });

  for (const sourceName of ['line', 'newerPolicy']) {
    it(`is read by the source "${sourceName}" once trusted, with no restart`, async () => {
      await waitUntilConnected(gateway, sourceName);
      assert.equal((await readAddress(gateway, sourceName, ADDRESS)).value, 1482);
    });
  }

  for (const [sourceName, expectedMessage] of [
    ['wrongPassword', /refused the login/],
    ['anonymous', /refused the login/],
    ['signedOnly', /does not offer the "security"/],
    ['unencrypted', /does not offer the "security"/],
  ]) {
    it(`refuses the source "${sourceName}", and the gateway says why`, async () => {
      assert.match(await getMessageAfterTrust(gateway, sourceName), expectedMessage);
    });
  }

  it('stays trusted after the gateway restarts', async () => {
    await gateway.restart();
    await waitUntilConnected(gateway, 'line');
    assert.equal((await readAddress(gateway, 'line', ADDRESS)).value, 1482);
  });

  it('never has its password logged', () => {
    assert.ok(!gateway.getOutput().includes(user.password));
  });
});

describe('default security', () => {
  it('connects anonymously over an encrypted channel', async (context) => {
    const securityModes = ['SignAndEncrypt'];
    const server = await stopAfterTest(context, startOpcUaServer({ securityModes }));
    const gateway = await startDefaultGateway(context, server);
    await trustServerCertificate(gateway);
    assert.deepEqual((await waitUntilConnected(gateway, 'line')).items, []);
  });

  it('never falls back to an unencrypted channel', async (context) => {
    const server = await stopAfterTest(context, startOpcUaServer({ securityModes: ['None'] }));
    const gateway = await startDefaultGateway(context, server);
    assert.match(await getRefusalMessage(gateway, 'line'), /does not offer the "security"/);
  });

  it("names the gateway's certificate when the server refuses it", async (context) => {
    const server = await stopAfterTest(context, startOpcUaServer({ trustsClients: false }));
    const gateway = await startDefaultGateway(context, server);
    await trustServerCertificate(gateway);
    assert.match(
      await getMessageAfterTrust(gateway, 'line'),
      /trust pki\/own\/certs\/gateway\.pem/,
    );
  });
});
