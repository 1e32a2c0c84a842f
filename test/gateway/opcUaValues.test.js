// How each OPC UA data type, status and timestamp comes out of /read, from a real server.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { DataType, DataValue } from 'node-opcua-client';
import { MAX_TEXT_LENGTH } from '../../gateway/limits.js';
import { toReading } from '../../gateway/sources/opcua/readings.js';
import { startGateway } from '../servers/gateway.js';
import { startOpcUaServer } from '../servers/opcUaServer.js';
import { readAddress, waitForSharedReadsToExpire, waitUntilConnected } from './support.js';

const OLD_TIME = '2025-03-04T10:15:02.000Z';
const SERVER_STATUS_ADDRESS = 'i=2256';

let server;
let gateway;

async function readVariable(variable) {
  const address = `ns=2;s=${randomUUID()}`;
  await server.addVariable({ address, ...variable });
  return readAddress(gateway, 'line', address);
}

function assertBad(item, expectedMessage) {
  assert.deepEqual([item.value, item.quality, item.error.code], [null, 'bad', 'BAD_VALUE']);
  assert.match(item.error.message, expectedMessage);
}

before(async () => {
  server = await startOpcUaServer();
  gateway = await startGateway({ sources: { line: server.sourceConfig } });
  await waitUntilConnected(gateway, 'line');
});
after(() => Promise.all([gateway?.stop(), server?.stop()]));

describe('OPC UA values', () => {
  for (const [dataType, value, expectedValue] of [
    ['Boolean', false, false],
    ['Int16', 0, 0],
    ['UInt32', 4294967295, 4294967295],
    ['Int64', -5n, -5],
    ['Int64', 9007199254740991n, 9007199254740991],
    ['Int64', 9007199254740993n, '9007199254740993'],
    ['Int64', -(2n ** 63n), '-9223372036854775808'],
    ['UInt64', 2n ** 64n - 1n, '18446744073709551615'],
    ['Float', 72.1, 72.1],
    ['Float', 16777216, 16777216],
    ['Float', -1.1e-10, -1.1e-10],
    ['Double', 0.1 + 0.2, 0.30000000000000004],
    ['String', '0042', '0042'],
    ['String', '', ''],
    ['String', '水 "World"', '水 "World"'],
    ['LocalizedText', { locale: 'en', text: 'Running' }, 'Running'],
    ['DateTime', new Date(OLD_TIME), OLD_TIME],
    ['StatusCode', 'BadSensorFailure', 'BadSensorFailure'],
    ['ByteString', Buffer.from([1, 255]), '0x01ff'],
    ['Float', [72.1, 3], '[72.1, 3]'],
    ['UInt32', [4294967295, 4294967291], '[4294967295, 4294967291]'],
    ['Byte', Array(23).fill(0), `[${'0, '.repeat(20)}… 3 more]`],
  ]) {
    it(`gives ${JSON.stringify(expectedValue)} for type ${dataType}`, async () => {
      const item = await readVariable({ dataType, value });
      assert.deepEqual([item.value, item.quality], [expectedValue, 'good']);
    });
  }

  for (const [dataType, value] of [
    ['Double', NaN],
    ['Double', -Infinity],
    ['Float', Infinity],
  ]) {
    it(`marks the ${dataType} ${value} as bad`, async () => {
      assertBad(await readVariable({ dataType, value }), new RegExp(String(value)));
    });
  }

  it('marks a node with no value as bad', async () => {
    assertBad(await readVariable({ value: null }), /no value/);
  });

  it('explains that a structure cannot be shown', async () => {
    assertBad(await readAddress(gateway, 'line', SERVER_STATUS_ADDRESS), /structure/);
  });

  it('truncates long text', async () => {
    const { value } = await readVariable({ value: 'x'.repeat(MAX_TEXT_LENGTH + 1) });
    assert.equal(value, `${'x'.repeat(MAX_TEXT_LENGTH - 1)}…`);
  });

  it('serves a changed value once the shared read has expired', async () => {
    const address = 'ns=2;s=Changing';
    await server.writeValue(address, 1);
    await readAddress(gateway, 'line', address);
    await server.writeValue(address, 2);
    await waitForSharedReadsToExpire();
    assert.equal((await readAddress(gateway, 'line', address)).value, 2);
  });
});

describe('OPC UA statuses', () => {
  it('treats GoodLocalOverride as good', async () => {
    const item = await readVariable({ value: 7, status: 'GoodLocalOverride' });
    assert.deepEqual([item.value, item.quality], [7, 'good']);
  });

  it('keeps the value of an uncertain reading', async () => {
    const item = await readVariable({ value: 7, status: 'UncertainLastUsableValue' });
    assert.deepEqual([item.value, item.quality], [7, 'uncertain']);
  });

  it('drops the value of a bad reading and names the status', async () => {
    assertBad(await readVariable({ value: 7, status: 'BadSensorFailure' }), /BadSensorFailure/);
  });
});

describe('OPC UA timestamps', () => {
  it('keeps a value good whose source timestamp is old', async () => {
    const item = await readVariable({ value: 7, sourceTime: OLD_TIME });
    assert.deepEqual([item.quality, item.sourceTime], ['good', OLD_TIME]);
  });

  it('uses the server timestamp when there is no source timestamp', () => {
    const dataValue = new DataValue({
      value: { dataType: DataType.Double, value: 7 },
      serverTimestamp: new Date(OLD_TIME),
    });
    assert.equal(toReading(dataValue).sourceTime, OLD_TIME);
  });
});
