// One POI that reads OPC UA, OPC DA and PostgreSQL through the real gateway.
import { startGateway } from '../servers/gateway.js';
import { startOpcUaServer } from '../servers/opcUaServer.js';
import { DATABASE_SKIP_REASON, startDatabase } from '../servers/postgres.js';
import { enterGatewayKey, importWorkspace, openPoi } from './support/actions.js';
import { expect, test as baseTest } from './support/fixtures.js';
import { buildFilePoint, buildWorkspaceFile } from './support/plant.js';

const UNITS_NODE_ID = 'ns=2;s=Line1.Units';
const FLOW_NODE_ID = 'ns=3;s=FIC101//PV'; // How the wrapper serves the tag FIC101/PV.

// Each protocol is also the name of its source and the id of its connection.
const POINTS = [
  { protocol: 'opcua', connectionName: 'Line A PLC', label: 'Units', address: UNITS_NODE_ID },
  { protocol: 'opcda', connectionName: 'Syrup DCS', label: 'Flow', address: 'FIC101/PV' },
  {
    protocol: 'odbc',
    connectionName: 'Maintenance database',
    label: 'Open orders',
    address: 'SELECT count(*) FROM work_orders',
  },
];

const test = baseTest.extend({
  plant: async ({ baseURL }, use) => {
    const database = await startDatabase('CREATE TABLE work_orders AS VALUES (1), (2), (3)');
    const server = await startOpcUaServer({
      variables: [
        { address: UNITS_NODE_ID, value: 1482 },
        { address: FLOW_NODE_ID, value: 52 },
      ],
    });
    const gateway = await startGateway({
      allowedOrigins: [baseURL],
      sources: {
        opcua: server.sourceConfig,
        opcda: { ...server.sourceConfig, protocol: 'opcda', wrapper: 'uaGateway', namespace: 3 },
        odbc: { ...database.sourceConfig, tables: ['work_orders'] },
      },
    });
    await use({ database, server, gateway });
    await gateway.stop();
    await Promise.all([server.stop(), database.stop()]);
  },
});

async function openMixedPoi(page, gateway) {
  const dataPoints = POINTS.map(({ protocol, label, address }) =>
    buildFilePoint(label, { connectionId: protocol, address }),
  );
  const connections = POINTS.map(({ protocol, connectionName }) => ({
    id: protocol,
    name: connectionName,
    baseUrl: gateway.getBaseUrl(protocol),
    protocol,
  }));
  await importWorkspace(page, { ...buildWorkspaceFile('', [{ dataPoints }]), connections });
  for (const { name } of connections) await enterGatewayKey(page, name, gateway.key);
  await openPoi(page, 'Filler 2');
}

async function expectTileNames(page, expectedNames) {
  for (const [index, expectedName] of expectedNames.entries()) {
    await expect(page.getByTestId('point-tile').nth(index)).toHaveAccessibleName(expectedName);
  }
}

test.skip(Boolean(DATABASE_SKIP_REASON), String(DATABASE_SKIP_REASON));

test('a POI shows three protocols together, and a stopped database greys only its count', async ({
  page,
  plant: { database, server, gateway },
}) => {
  await openMixedPoi(page, gateway);
  await expectTileNames(page, ['Units, 1482, good', 'Flow, 52, good', 'Open orders, 3, good']);

  await database.kill();
  await expect(page.getByTestId('connection-badge')).toHaveText('Stale');
  await server.writeValue(UNITS_NODE_ID, 1500);
  await server.writeValue(FLOW_NODE_ID, 54);
  await expectTileNames(page, ['Units, 1500, good', 'Flow, 54, good', /^Open orders, 3, stale/]);

  await database.runSql('INSERT INTO work_orders VALUES (4)');
  await database.restart();
  await expectTileNames(page, ['Units, 1500, good', 'Flow, 54, good', 'Open orders, 4, good']);
});
