// Node id spellings, OPC DA tag paths, and batches, against a real OPC UA server.
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { MAX_ADDRESS_LENGTH } from '../../gateway/limits.js';
import { startGateway } from '../servers/gateway.js';
import { startOpcUaServer } from '../servers/opcUaServer.js';
import {
  readAddress,
  readAddresses,
  waitForSharedReadsToExpire,
  waitUntilConnected,
} from './support.js';

const KNOWN_ADDRESS = 'ns=2;s=Line1.Units';
const MAX_NODES_PER_READ = 10;

// Namespaces 2 to 9.
const NAMESPACE_URIS = [
  'urn:plant',
  'urn:wrapper',
  'CODESYSSPV3/3S/IecVarAccess',
  'http://widgets.com/schemas/hello',
  'urn:a;b',
  'urn:seven',
  'urn:eight',
  'urn:nine',
];

let server;
let gateway;

before(async () => {
  server = await startOpcUaServer({
    namespaceUris: NAMESPACE_URIS,
    maxNodesPerRead: MAX_NODES_PER_READ,
    variables: [{ address: KNOWN_ADDRESS, value: 1482 }],
  });
  const daSource = { ...server.sourceConfig, protocol: 'opcda' };
  const sources = {
    line: server.sourceConfig,
    kepware: { ...daSource, wrapper: 'kepware', namespace: 2 },
    prefixed: { ...daSource, wrapper: 'kepware', namespace: 2, prefix: 'Channel2.' },
    uaGateway: { ...daSource, wrapper: 'uaGateway', namespace: 'urn:wrapper' },
    opcFoundation: { ...daSource, wrapper: 'opcFoundation', namespace: 3 },
  };
  gateway = await startGateway({ sources });
  for (const name of Object.keys(sources)) await waitUntilConnected(gateway, name);
});
after(() => Promise.all([gateway?.stop(), server?.stop()]));

describe('node ids', () => {
  for (const [address, serverAddress = address] of [
    ['ns=2;i=1001'],
    ['ns=3;s="generalStatus"."safety"'],
    ['nsu=CODESYSSPV3/3S/IecVarAccess;s=|var|Logic.Application.x'],
    ['nsu=http://widgets.com/schemas/hello;s=水 World'],
    ['nsu=urn:a%3Bb;i=7', 'ns=6;i=7'],
    ['ns=9;s=Line1.nsuri=MACHINE.NS;s=MACHINE.NS.State.Running'],
    ['g=09087e75-8e5e-499b-954f-f2a9603db28a'],
    ['ns=1;b=M/RbKBsRVkePCePcx24oRA=='],
  ]) {
    it(`reads ${address}`, async () => {
      await server.addVariable({ address: serverAddress, value: address });
      assert.equal((await readAddress(gateway, 'line', address)).value, address);
    });
  }

  for (const address of [
    '',
    'Line1.Units',
    'ns=2;s=Missing',
    'ns=2;s=',
    'ns=99;i=1',
    'ns=70000;i=1',
    'i=2259x', // The library would read this and the next as the existing node i=2259.
    'ns=2;s=Remote.ns=0;i=2259',
    'i=4294967296',
    'i=85', // A folder, which has no value.
    'g=not-a-guid',
    'ns=1;b=***',
    'nsu=urn:unknown;s=Line1.Units',
    'ns=2;s='.padEnd(MAX_ADDRESS_LENGTH + 1, 'x'),
  ]) {
    it(`fails only the item whose address is "${address.slice(0, 30)}"`, async () => {
      const { items } = await readAddresses(gateway, 'line', [address, KNOWN_ADDRESS]);
      assert.deepEqual(
        items.map(({ value, quality, error }) => [value, quality, error?.code]),
        [
          [null, 'bad', 'NOT_FOUND'],
          [1482, 'good', undefined],
        ],
      );
    });
  }

  it('finds an address once the server has it', async () => {
    const address = 'ns=2;s=Added';
    assert.equal((await readAddress(gateway, 'line', address)).error.code, 'NOT_FOUND');
    await server.addVariable({ address, value: 5 });
    await waitForSharedReadsToExpire();
    assert.equal((await readAddress(gateway, 'line', address)).value, 5);
  });

  it("splits a batch by the server's MaxNodesPerRead", async () => {
    const values = Array.from({ length: 2 * MAX_NODES_PER_READ + 5 }, (_, index) => index);
    const addresses = values.map((value) => `ns=2;s=Batch.${value}`);
    await server.setVariables(values.map((value) => ({ address: addresses[value], value })));
    const { items } = await readAddresses(gateway, 'line', addresses);
    assert.deepEqual(
      items.map((item) => item.value),
      values,
    );
  });
});

describe('OPC DA tag paths', () => {
  for (const [sourceName, tagPath, expectedNodeId] of [
    ['kepware', 'Channel.Device.Tag', 'ns=2;s=Channel.Device.Tag'],
    ['prefixed', 'Device.Tag', 'ns=2;s=Channel2.Device.Tag'],
    ['uaGateway', 'FIC101/PID1/PV.CV', 'ns=3;s=FIC101//PID1//PV.CV'],
    ['opcFoundation', 'R&D.Ready?', 'ns=3;s=0:R&&D.Ready&?'],
  ]) {
    it(`reads ${tagPath} from the ${sourceName} source as ${expectedNodeId}`, async () => {
      await server.addVariable({ address: expectedNodeId, value: tagPath });
      assert.equal((await readAddress(gateway, sourceName, tagPath)).value, tagPath);
    });
  }

  it('does not treat a tag path as a node id', async () => {
    assert.equal((await readAddress(gateway, 'kepware', KNOWN_ADDRESS)).error.code, 'NOT_FOUND');
  });
});
