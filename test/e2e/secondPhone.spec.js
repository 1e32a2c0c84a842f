import { randomInt } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import {
  createWorkspace,
  enterGatewayKey,
  getButton,
  importWorkspace,
  openTab,
} from './support/actions.js';
import { expect, test } from './support/camera.js';
import { openCodeSheet, readPdf, shareCodeSheet } from './support/codeSheet.js';
import { addDocument, fillFields, startNewPoi } from './support/editors.js';
import { CONNECTION_NAME, getAddress, startRealPlant } from './support/plant.js';
import { switchToFloor } from './support/roles.js';

const MANUAL_FILE = { name: 'manual.txt', mimeType: 'text/plain', buffer: Buffer.from('Manual') };

let plant;

test.beforeAll(async ({ site }) => {
  plant = await startRealPlant({ Units: 1482, Speed: 455 }, site.url);
});

test.afterAll(() => plant.stop());

async function addConnection(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Connections/ }).click();
  await getButton(page, 'Add connection').click();
  await fillFields(page, {
    Name: CONNECTION_NAME,
    'Base URL': plant.baseUrl,
    'Gateway key': plant.key,
  });
  await getButton(page, 'Test').click();
  await expect(page.getByText(/^Connected/)).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByText('OK', { exact: true })).toBeVisible();
  await getButton(page, 'Back').click();
}

async function addDataPoint(page, name, expectedValue) {
  await getButton(page, 'Add data point').click();
  await fillFields(page, { Address: getAddress(name), Label: name, Decimals: '0' });
  await getButton(page, 'Test read').click();
  await expect(page.getByText(`Read ${expectedValue} at`)).toBeVisible();
  await getButton(page, 'Done').click();
}

async function addPoi(page) {
  await startNewPoi(page, { Name: 'Filler 2', Area: 'Bottling' });
  await addDataPoint(page, 'Units', 1482);
  await addDataPoint(page, 'Speed', 455);
  await getButton(page, 'Add chart').click();
  await fillFields(page, { Title: 'Output' });
  await page.getByRole('checkbox', { name: 'Units' }).click();
  await getButton(page, 'Done').click();
  await addDocument(page, 'Manual', MANUAL_FILE);
  await getButton(page, 'Save').click();
}

/** Resolves with the picture of the label's code. */
async function printLabel(page) {
  await openCodeSheet(page);
  await page.getByRole('checkbox', { name: 'Filler 2' }).click();
  const [{ codes }] = await readPdf(await shareCodeSheet(page));
  await getButton(page, 'Back').click();
  return codes[0].image;
}

async function exportWorkspace(page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Export/ }).click();
  await getButton(page, 'Export').click();
  return JSON.parse(await readFile(await (await download).path()));
}

test('a label from the first phone shows live values on a second phone', async ({
  page: firstPhone,
  browser,
  camera,
}) => {
  test.slow();
  await createWorkspace(firstPhone, 'Line A');
  await addConnection(firstPhone);
  await addPoi(firstPhone);
  const labelImage = await printLabel(firstPhone);
  const exportedContent = await exportWorkspace(firstPhone);

  // A new page of the browser has a context, and so a profile, of its own.
  const secondPhone = await browser.newPage();
  await importWorkspace(secondPhone, exportedContent);
  await enterGatewayKey(secondPhone, CONNECTION_NAME, plant.key);
  await switchToFloor(secondPhone, String(randomInt(100_000, 1_000_000)));
  await camera.showImage(labelImage);
  await openTab(secondPhone, 'Scan');

  const tiles = secondPhone.getByTestId('point-tile');
  await expect(tiles).toContainText(['1482', '455']);
  await expect(secondPhone.getByTestId('connection-badge')).toContainText('Live');
  await plant.writeValue('Units', 1500);
  await expect(tiles.first()).toContainText('1500');
  await expect(secondPhone.getByText('Output', { exact: true })).toBeVisible();
  await expect(getButton(secondPhone, 'Edit')).toHaveCount(0);
  await openTab(secondPhone, 'Info');
  await expect(secondPhone.getByText('File not found — re-attach')).toBeVisible();
  await secondPhone.close();
});
