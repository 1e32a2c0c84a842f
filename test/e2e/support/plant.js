// Sets up a plant for a browser test: a workspace file, its servers, and POI Detail open on them.
import { json } from 'node:stream/consumers';
import { startGateway } from '../../servers/gateway.js';
import { startOpcUaServer } from '../../servers/opcUaServer.js';
import { WORKSPACE_ID } from '../../support/builders.js';
import { enterGatewayKey, importWorkspace } from './actions.js';
import { startHttpServer } from './site.js';

export const CONNECTION_NAME = 'Line A PLC';

export const getAddress = (name) => `ns=2;s=Line1.${name}`;

/** The data point of a workspace file that reads the variable `name`. */
export function buildFilePoint(name, fields) {
  return {
    id: name,
    connectionId: 'plc',
    address: getAddress(name),
    label: name,
    decimals: 0,
    pollSeconds: 1,
    ...fields,
  };
}

export function buildWorkspaceFile(baseUrl, pois) {
  return {
    version: 1,
    workspace: { id: WORKSPACE_ID, name: 'Line A' },
    connections: [{ id: 'plc', name: CONNECTION_NAME, baseUrl, protocol: 'opcua' }],
    pois: pois.map((poi) => ({
      name: 'Filler 2',
      type: 'machine',
      area: 'Bottling',
      codeValue: 'FILLER-2',
      ...poi,
    })),
  };
}

/** Our gateway in front of a real OPC UA server. `values` maps variable names to values. */
export async function startRealPlant(values, siteUrl) {
  const variables = Object.entries(values).map(([name, value]) => ({
    address: getAddress(name),
    value,
  }));
  const server = await startOpcUaServer({ variables });
  const gateway = await startGateway({
    sources: { 'line-a': server.sourceConfig },
    allowedOrigins: [siteUrl],
  });
  return {
    server,
    gateway,
    key: gateway.key,
    baseUrl: gateway.getBaseUrl('line-a'),
    writeValue: (name, value, options) => server.writeValue(getAddress(name), value, options),
    stopGateway: () => gateway.kill(),
    stop: () => Promise.all([gateway.stop(), server.stop()]),
  };
}

/** A gateway with only the minimal protocol: no key, and one unknown address fails the request. */
export async function startMinimalPlant(values) {
  const valuesByAddress = new Map(
    Object.entries(values).map(([name, value]) => [getAddress(name), value]),
  );

  function buildResponseBody({ items }) {
    if (items.some(({ address }) => !valuesByAddress.has(address)))
      return { error: { code: 'NOT_FOUND', message: 'No such tag' } };
    const sourceTime = '2025-03-04T10:15:02Z';
    return {
      items: items.map(({ id, address }) => ({
        id,
        value: valuesByAddress.get(address),
        quality: 'good',
        sourceTime,
      })),
    };
  }

  const { url, stop } = await startHttpServer(async (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'content-type');
    response.end(
      request.method === 'POST' ? JSON.stringify(buildResponseBody(await json(request))) : '',
    );
  });
  return {
    baseUrl: url,
    writeValue: (name, value) => valuesByAddress.set(getAddress(name), value),
    stopGateway: stop,
    stop,
  };
}

/** Imports `pois` for `plant` and enters its key. Ends on Browse. */
export async function setUpWorkspace(page, plant, pois) {
  await importWorkspace(page, buildWorkspaceFile(plant.baseUrl, pois));
  if (plant.key) await enterGatewayKey(page, CONNECTION_NAME, plant.key);
}
