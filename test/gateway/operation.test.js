// Running the gateway: health, logs, TLS, start-up failures and shutdown.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import https from 'node:https';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { OPCUACertificateManager } from 'node-opcua-certificate-manager';
import { createKey, startGateway } from '../servers/gateway.js';
import { startOpcUaServer } from '../servers/opcUaServer.js';
import { createTempDirectory, removeDirectory } from '../servers/resources.js';
import {
  createUnreachableSources,
  readAddresses,
  stopAfterTest,
  waitUntil,
  waitUntilConnected,
} from './support.js';

const sources = await createUnreachableSources();

describe('a gateway whose source is down', () => {
  const wrongKey = createKey();
  let gateway;

  const getLogEntries = () =>
    gateway
      .getOutput()
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));

  before(async () => {
    gateway = await startGateway({ sources, logLevel: 'debug' });
    for (const key of [gateway.key, gateway.key, wrongKey]) {
      await readAddresses(gateway, 'line', [], key);
    }
    await waitUntil(() => gateway.getOutput().includes('Key refused'));
  });
  after(() => gateway.stop());

  it('answers /health with no key', async () => {
    assert.deepEqual(await (await fetch(`${gateway.url}/health`)).json(), { status: 'ok' });
  });

  it('allows no origin by default', async () => {
    const headers = { Origin: 'http://localhost:8081' };
    const response = await fetch(`${gateway.url}/health`, { headers });
    assert.equal(response.headers.get('Access-Control-Allow-Origin'), null);
  });

  it('logs the outage once, as JSON with the name of the source', () => {
    const entries = getLogEntries().filter((entry) => entry.source === 'line');
    assert.equal(entries.length, 1);
    assert.match(entries[0].msg, /ECONNREFUSED/);
  });

  it('never logs a key, valid or wrong', () => {
    assert.doesNotMatch(gateway.getOutput(), new RegExp(`${gateway.key}|${wrongKey}`));
  });

  it('makes a second gateway on its port name the listen field', async () => {
    const listen = { port: Number(new URL(gateway.url).port) };
    await assert.rejects(startGateway({ sources, listen }), /listen: .*EADDRINUSE/);
  });
});

describe('TLS', () => {
  let directory;
  let tls;

  before(async () => {
    directory = await createTempDirectory();
    const manager = new OPCUACertificateManager({ rootFolder: directory });
    await manager.initialize();
    tls = { certificateFile: path.join(directory, 'tls.pem'), keyFile: manager.privateKey };
    await manager.createSelfSignedCertificate({
      applicationUri: 'urn:test',
      subject: '/CN=localhost',
      dns: ['localhost'],
      ip: ['127.0.0.1'],
      startDate: new Date(),
      validity: 2,
      outputFile: tls.certificateFile,
    });
    await manager.dispose();
  });
  after(() => removeDirectory(directory));

  it('serves HTTPS with the configured certificate', async (context) => {
    const gateway = await stopAfterTest(context, startGateway({ sources, tls }));
    const request = https.get(`${gateway.url}/health`, { ca: await readFile(tls.certificateFile) });
    const [response] = await once(request, 'response');
    assert.equal(response.resume().statusCode, 200);
  });

  it('names the tls field when the key file is not a key', async () => {
    const invalidTls = { ...tls, keyFile: tls.certificateFile };
    await assert.rejects(startGateway({ sources, tls: invalidTls }), /\ntls: /);
  });
});

describe('without the optional odbc package', () => {
  const env = { NODE_OPTIONS: `--import=${new URL('./hideOdbc.js', import.meta.url)}` };

  it('starts if no source needs it', async (context) => {
    const gateway = await stopAfterTest(context, startGateway({ sources, env }));
    assert.equal((await fetch(`${gateway.url}/health`)).status, 200);
  });

  it('names the source that needs it', async () => {
    const mes = { protocol: 'odbc', dialect: 'sqlite', connectionString: 'DSN=mes', tables: ['a'] };
    await assert.rejects(
      startGateway({ sources: { mes }, env }),
      /sources\.mes: Cannot load the odbc package/,
    );
  });
});

describe('shutdown', () => {
  it('answers a request in progress, then exits with code 0', async (context) => {
    const server = await stopAfterTest(context, startOpcUaServer());
    const gateway = await stopAfterTest(
      context,
      startGateway({ sources: { line: server.sourceConfig } }),
    );
    await waitUntilConnected(gateway, 'line');
    server.freeze();
    const pendingReply = readAddresses(gateway, 'line', []);
    // The reply to a later request shows that the first one has arrived.
    await (await fetch(`${gateway.url}/health`)).json();

    assert.equal(await gateway.kill('SIGTERM'), 0);
    assert.equal((await pendingReply).status, 504);
  });
});
