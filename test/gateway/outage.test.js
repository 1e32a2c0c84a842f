// The gateway while a source is dead or frozen. OPC UA servers and databases behave alike.
import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, describe, it } from 'node:test';
import { startGateway } from '../servers/gateway.js';
import { startOpcUaServer } from '../servers/opcUaServer.js';
import { DATABASE_SKIP_REASON, startDatabase } from '../servers/postgres.js';
import { startTcpProxy } from '../servers/tcpProxy.js';
import {
  readAddress,
  readAddresses,
  stopAfterTest,
  waitForSharedReadsToExpire,
  waitUntil,
  waitUntilConnected,
} from './support.js';

const NODE_ID = 'ns=2;s=Line1.Units';
const TIMEOUT_DEADLINE_MS = 4000;
// The target is 2 s. This allows for a loaded machine, and is still below every retry and
// connection timeout that recovery must not depend on.
const RECOVERY_DEADLINE_MS = 5000;

async function startFailingOpcUaServer() {
  const server = await startOpcUaServer({ variables: [{ address: NODE_ID, value: 0 }] });
  return { ...server, address: NODE_ID, setValue: (value) => server.writeValue(NODE_ID, value) };
}

async function startFailingDatabase() {
  const database = await startDatabase('CREATE TABLE counters AS SELECT 0 AS units');
  return {
    ...database,
    sourceConfig: { ...database.sourceConfig, tables: ['counters'] },
    address: 'SELECT units FROM counters',
    setValue: (value) => database.runSql(`UPDATE counters SET units = ${value}`),
  };
}

function assertTimeout({ status, error, durationMs }) {
  assert.deepEqual([status, error?.code], [504, 'TIMEOUT']);
  assert.ok(durationMs < TIMEOUT_DEADLINE_MS, `answered after ${durationMs} ms`);
}

for (const [title, startServer, skip] of [
  ['an OPC UA server', startFailingOpcUaServer, false],
  ['a database', startFailingDatabase, DATABASE_SKIP_REASON],
]) {
  describe(`an outage of ${title}`, { skip }, () => {
    let server;
    let healthyServer;
    let gateway;

    const readSource = () => readAddresses(gateway, 'failing', [server.address]);

    async function assertRecovery(expectedValue) {
      const { items } = await waitUntil(readSource, (reply) => reply.items, RECOVERY_DEADLINE_MS);
      assert.deepEqual([items[0].value, items[0].quality], [expectedValue, 'good']);
    }

    before(async () => {
      server = await startServer();
      healthyServer = await startOpcUaServer({ variables: [{ address: NODE_ID, value: 1482 }] });
      gateway = await startGateway({
        sources: { failing: server.sourceConfig, healthy: healthyServer.sourceConfig },
      });
    });
    beforeEach(async () => {
      await waitUntilConnected(gateway, 'healthy');
      await waitUntil(readSource, (reply) => reply.items);
      await waitForSharedReadsToExpire();
    });
    afterEach(() => server.resume());
    after(() => Promise.all([gateway?.stop(), server?.stop(), healthyServer?.stop()]));

    it('gives TIMEOUT, never the last value, while the server is dead', async (context) => {
      await server.kill();
      context.after(() => server.restart());
      assertTimeout(await readSource());
    });

    it('gives TIMEOUT to every request while the server is frozen', async () => {
      server.freeze();
      const pendingReplies = [];
      // Spans the timeout of the first read and the reconnection that follows it.
      for (let index = 0; index < 15; index += 1) {
        pendingReplies.push(readSource());
        await waitForSharedReadsToExpire();
      }
      (await Promise.all(pendingReplies)).forEach(assertTimeout);
    });

    it('fails a connection test while the server is frozen', async () => {
      server.freeze();
      assertTimeout(await readAddresses(gateway, 'failing', []));
    });

    it('does not hold up another source', async () => {
      server.freeze();
      const pendingReply = readSource();
      const first = await Promise.race([pendingReply, readAddress(gateway, 'healthy', NODE_ID)]);
      server.resume();
      await pendingReply;
      assert.equal(first.value, 1482);
    });

    it('ends with the current value when a frozen server resumes', async () => {
      server.freeze();
      assertTimeout(await readSource());
      await server.setValue(1);
      server.resume();
      await assertRecovery(1);
    });

    it('ends with the current value when a dead server restarts', async () => {
      await server.kill();
      assertTimeout(await readSource());
      await server.setValue(2);
      await server.restart();
      await assertRecovery(2);
    });

    it('goes unnoticed if it ends between two requests', async () => {
      await server.setValue(3);
      await server.restart();
      assert.equal((await readAddress(gateway, 'failing', server.address)).value, 3);
    });

    it('does not stop the gateway from starting', async () => {
      await server.kill();
      await gateway.restart();
      assertTimeout(await readSource());
      await server.setValue(4);
      await server.restart();
      await assertRecovery(4);
    });
  });
}

describe('a read that timed out during an outage', () => {
  it('is never sent to the OPC UA server afterwards', async (context) => {
    const server = await stopAfterTest(context, startOpcUaServer());
    let sentText = '';
    const target = { host: '127.0.0.1', port: new URL(server.endpoint).port };
    const proxy = await startTcpProxy(target, (data) => (sentText += data));
    context.after(() => proxy.kill());
    proxy.freeze();
    const line = { ...server.sourceConfig, endpoint: `opc.tcp://127.0.0.1:${proxy.port}` };
    const gateway = await stopAfterTest(context, startGateway({ sources: { line } }));

    assertTimeout(await readAddresses(gateway, 'line', ['ns=2;s=Tag.Abandoned']));
    proxy.resume();
    await waitUntilConnected(gateway, 'line');
    await readAddress(gateway, 'line', 'ns=2;s=Tag.Current');

    assert.deepEqual(sentText.match(/Tag\.(Abandoned|Current)/g), ['Tag.Current']);
  });
});
