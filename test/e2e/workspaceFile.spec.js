import { readFile } from 'node:fs/promises';
import { buildFileBytes, buildFileContent } from '../support/workspaceFile.js';
import { chooseFile, getButton, importWorkspace, openTab } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

async function openFileFromSettings(page, editContent) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Import/ }).click();
  const file = {
    name: 'PLANT.VDS',
    mimeType: 'application/octet-stream',
    buffer: buildFileBytes(editContent),
  };
  await chooseFile(page, 'Choose file', file);
}

async function exportContent(page) {
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Export/ }).click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export').click();
  return JSON.parse(await readFile(await (await download).path()));
}

const getPoiCard = (page, name) => page.getByRole('button', { name: `${name}, ` });

test.beforeEach(({ page }) => importWorkspace(page, buildFileContent()));

test('acceptance check 12: an invalid file names its first bad field and changes nothing', async ({
  page,
}) => {
  const contentBefore = await exportContent(page);
  await openFileFromSettings(page, ({ pois }) => {
    pois[0].name = 'Renamed';
    pois[0].dataPoints[0].pollSeconds = 0;
    pois.push({ name: 'No code' });
  });
  await expect(page.getByText('pois[0].dataPoints[0].pollSeconds')).toBeVisible();
  await expect(page.getByText('Enter a whole number from 1 to 300')).toBeVisible();
  expect(await exportContent(page)).toEqual(contentBefore);
});

test('Merge shows the conflict and keeps the favourite', async ({ page }) => {
  await getButton(page, 'Star Filler 2').click();
  await openFileFromSettings(page, ({ pois }) =>
    Object.assign(pois[0], { id: 'other', name: 'Filler two' }),
  );
  await expect(page.getByText('Name: Filler 2 → Filler two')).toBeVisible();
  await getButton(page, 'Merge').click();
  await expect(getButton(page, 'Unstar Filler two')).toBeVisible();
});

test('Replace says what it removes before it does', async ({ page }) => {
  await openFileFromSettings(page, ({ pois }) =>
    pois.splice(0, 1, { name: 'Boiler', codeValue: 'B' }),
  );
  await getButton(page, 'Replace').click();
  await expect(page.getByRole('dialog')).toContainText('1 POI (Filler 2)');
  await getButton(page, 'Remove and replace').click();
  await expect(getPoiCard(page, 'Boiler')).toBeVisible();
  await expect(getPoiCard(page, 'Filler 2')).toBeHidden();
});

test('a second phone imports an export and is told where to enter the key', async ({
  page,
  browser,
  baseURL,
}) => {
  const content = await exportContent(page);
  const secondPhone = await browser.newPage({ baseURL });
  await importWorkspace(secondPhone, content);
  await expect(secondPhone.getByText('enter the key in Settings › Connections')).toBeVisible();
  expect(await exportContent(secondPhone)).toEqual(content);
  await secondPhone.close();
});
