import { buildFileContent } from '../support/workspaceFile.js';
import {
  createWorkspace,
  getButton,
  importWorkspace,
  openDemo,
  openTab,
} from './support/actions.js';
import { createCodeImage } from './support/barcodes.js';
import { expect, test } from './support/camera.js';
import { openCodeSheet, readPdf, shareCodeSheet } from './support/codeSheet.js';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

function waitForCameraPicture(page) {
  return page.waitForFunction(() => document.querySelector('video')?.currentTime > 1);
}

test('acceptance check 3: a code from the Code Sheet opens its POI within 2 s', async ({
  page,
  camera,
}) => {
  await importWorkspace(page, buildFileContent());
  await openCodeSheet(page);
  await page.getByRole('checkbox', { name: 'Filler 2' }).click();
  const [{ codes }] = await readPdf(await shareCodeSheet(page));
  await getButton(page, 'Back').click();
  await openTab(page, 'Scan');
  await waitForCameraPicture(page);

  await camera.showImage(codes[0].image);
  await expect(getHeading(page, 'Filler 2')).toBeVisible({ timeout: 2000 });
});

test('acceptance check 4: an unknown code is "Not configured" and offers Create', async ({
  page,
  camera,
}) => {
  const codeValue = 'https://example.com/pump%207?a=1&b=2#c';
  await createWorkspace(page, 'Line A');
  await openTab(page, 'Scan');
  await camera.showCodes(codeValue);
  await expect(page.getByText('Not configured')).toBeVisible();
  await getButton(page, 'Create POI with this code').click();
  await expect(page.getByRole('textbox', { name: /^Code/ })).toHaveValue(codeValue);
});

test.describe('in the demo', () => {
  test.beforeEach(async ({ page }) => {
    await openDemo(page);
    await openTab(page, 'Scan');
  });

  for (const format of ['DataMatrix', 'Code128']) {
    test(`a bare value in ${format} opens its POI`, async ({ page, camera }) => {
      await camera.showImage(await createCodeImage('AIR-1', format));
      await expect(getHeading(page, 'Air compressor 1')).toBeVisible();
    });
  }

  test('two known codes in view ask which POI to open', async ({ page, camera }) => {
    await camera.showCodes('AIR-1', 'BOILER-1');
    await page.getByRole('dialog').getByRole('button', { name: 'Steam boiler' }).click();
    await expect(getHeading(page, 'Steam boiler')).toBeVisible();
  });

  test('after Back the label in view stays closed and the next label opens', async ({
    page,
    camera,
  }) => {
    await camera.showCodes('AIR-1');
    await getButton(page, 'Back').click();
    await waitForCameraPicture(page);
    await expect(page).toHaveURL('/scan');
    await camera.showCodes('BOILER-1');
    await expect(getHeading(page, 'Steam boiler')).toBeVisible();
  });
});
