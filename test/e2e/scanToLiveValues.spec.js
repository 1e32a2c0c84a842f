import { readFile } from 'node:fs/promises';
import { PALETTES } from '../../constants/colors.js';
import { SOURCE_NAME, WORKSPACE_PATH } from '../../dev/plant/workspace.js';
import { startGateway } from '../servers/gateway.js';
import { startOpcUaServer } from '../servers/opcUaServer.js';
import { enterGatewayKey, importWorkspace, openTab } from './support/actions.js';
import { expect, test } from './support/camera.js';

const UNITS_ADDRESS = 'ns=2;s=Line1.Units';

let opcUaServer;
let gateway;

function toCssColor(hexColor) {
  const channels = hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16));
  return `rgb(${channels.join(', ')})`;
}

test.beforeEach(async ({ baseURL }) => {
  opcUaServer = await startOpcUaServer({ variables: [{ address: UNITS_ADDRESS, value: 0 }] });
  gateway = await startGateway({
    sources: { [SOURCE_NAME]: opcUaServer.sourceConfig },
    allowedOrigins: [baseURL],
  });
});

test.afterEach(async () => {
  await gateway?.stop();
  await opcUaServer?.stop();
});

test('a scanned label shows its OPC UA value as live, in alarm, then stale', async ({
  page,
  camera,
}) => {
  const content = JSON.parse(await readFile(WORKSPACE_PATH, 'utf8'));
  content.connections[0].baseUrl = gateway.getBaseUrl(SOURCE_NAME);
  const badge = page.getByTestId('connection-badge');
  const tile = page.getByTestId('point-tile').filter({ hasText: 'Units' });
  await importWorkspace(page, content);
  await enterGatewayKey(page, 'Practice PLC', gateway.key);

  await test.step('the scan shows the value that was written to the server', async () => {
    await opcUaServer.writeValue(UNITS_ADDRESS, 1482);
    await openTab(page, 'Scan');
    await camera.showCodes(`poi:${content.workspace.id}:FILLER-2`);
    await expect(tile).toHaveAccessibleName(/1482 pcs/);
    await expect(badge).toContainText('Live');
  });

  await test.step('the tile turns red above alarmHigh', async () => {
    await opcUaServer.writeValue(UNITS_ADDRESS, 2100);
    await expect(tile).toHaveAccessibleName(/2100 pcs.*high alarm/i);
    await expect(tile).toHaveCSS('background-color', toCssColor(PALETTES.light.danger));
  });

  await test.step('the last value turns grey under Stale when the gateway stops', async () => {
    await gateway.kill();
    await expect(badge).toContainText('Stale');
    await expect(tile).toHaveAccessibleName(/2100 pcs.*stale/i);
    await expect(tile).toHaveCSS('background-color', toCssColor(PALETTES.light.field));
  });
});
