import { getButton, openPoi } from './support/actions.js';
import { expect, test as baseTest } from './support/fixtures.js';
import {
  CONNECTION_NAME,
  buildFilePoint,
  setUpWorkspace,
  startRealPlant,
} from './support/plant.js';

const POIS = [{ dataPoints: [buildFilePoint('Units', { alarmHigh: 2000 })] }];

const OUTAGES = [
  { part: 'gateway', start: 'kill', end: 'restart', reason: /gateway cannot be reached/ },
  { part: 'gateway', start: 'freeze', end: 'resume', reason: /gateway is slow/ },
  { part: 'server', start: 'kill', end: 'restart', reason: /data source is down/ },
  { part: 'server', start: 'freeze', end: 'resume', reason: /data source is down/ },
];

const test = baseTest.extend({
  plant: async ({ baseURL }, use) => {
    const plant = await startRealPlant({ Units: 1482 }, baseURL);
    await use(plant);
    await plant.stop();
  },
  badge: ({ page }, use) => use(page.getByTestId('connection-badge')),
  liveTile: async ({ page, plant, badge }, use) => {
    await setUpWorkspace(page, plant, POIS);
    await openPoi(page, 'Filler 2');
    await expect(badge).toHaveText('Live');
    await use(page.getByTestId('point-tile'));
  },
});

for (const { part, start, end, reason } of OUTAGES) {
  test(`a ${start} of the ${part} shows Stale and why, and a ${end} recovers untouched`, async ({
    page,
    plant,
    badge,
    liveTile,
  }) => {
    await plant[part][start]();
    await expect(badge).toHaveText('Stale');
    await expect(liveTile).toHaveAccessibleName(/^Units, 1482, stale, received/);
    await expect(page.getByText(reason)).toBeVisible();

    await plant.writeValue('Units', 2100);
    await plant[part][end]();
    await expect(liveTile).toHaveAccessibleName('Units, 2100, high alarm, good');
    await expect(badge).toHaveText('Live');
    await expect(page.getByText(reason)).toBeHidden();
  });
}

test('a cut network shows Offline, and recovers untouched', async ({
  context,
  badge,
  liveTile,
}) => {
  await context.setOffline(true);
  await expect(badge).toHaveText('Offline');
  await expect(liveTile).toHaveAccessibleName(/^Units, 1482, offline, received/);
  await context.setOffline(false);
  await expect(badge).toHaveText('Live');
});

test('after a restart in an outage, the last value is shown as old', async ({
  page,
  plant,
  badge,
  liveTile,
}) => {
  await plant.stopGateway();
  await expect(badge).toHaveText('Stale');
  await getButton(page, 'Back').click();
  await openPoi(page, 'Filler 2');
  await expect(liveTile).toContainText('1482');
  await page.reload();
  await expect(liveTile).toHaveAccessibleName(/^Units, 1482, stale, received/);
});

test('a refused key is explained, and reading resumes with the right one', async ({
  page,
  plant,
  badge,
}) => {
  await setUpWorkspace(page, { ...plant, key: `${plant.key}x` }, POIS);
  await openPoi(page, 'Filler 2');
  await expect(page.getByText(/refused the key/)).toBeVisible();

  // The toast that follows an import may still offer the same action.
  await getButton(page, 'Enter key').first().click();
  await page.getByRole('button', { name: CONNECTION_NAME }).click();
  await page.getByLabel('Gateway key', { exact: true }).fill(plant.key);
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await expect(badge).toHaveText('Live');
});
