import { openDemo, openPoi } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import {
  buildFilePoint,
  setUpWorkspace,
  startMinimalPlant,
  startRealPlant,
} from './support/plant.js';

const RED = 'rgb(218, 12, 0)';
const GREY = 'rgb(110, 110, 116)';
const UNITS = buildFilePoint('Units', { unit: 'pcs', alarmHigh: 2000 });
const PLANTS = { 'our gateway': startRealPlant, 'a minimal gateway': startMinimalPlant };

test('the demo shows moving values without a network call', async ({ page }) => {
  const postedUrls = [];
  page.on('request', (request) => request.method() !== 'GET' && postedUrls.push(request.url()));
  await openDemo(page);
  await openPoi(page, 'Filler 2');
  await expect(page.getByTestId('connection-badge')).toHaveText('Live');
  const tile = page.getByTestId('point-tile').first();
  await expect(tile).not.toHaveAttribute('aria-label', await tile.getAttribute('aria-label'));
  expect(postedUrls).toEqual([]);
});

for (const [plantName, startPlant] of Object.entries(PLANTS)) {
  test.describe(`against ${plantName}`, () => {
    let plant;

    test.beforeEach(async ({ baseURL }) => {
      plant = await startPlant({ Units: 1482 }, baseURL);
    });
    test.afterEach(() => plant.stop());

    async function openFiller(page, fields) {
      await setUpWorkspace(page, plant, [{ dataPoints: [UNITS], ...fields }]);
      await openPoi(page, 'Filler 2');
      await expect(page.getByTestId('connection-badge')).toHaveText('Live');
      return page.getByTestId('point-tile').first();
    }

    test('acceptance check 5: a tile shows its live value and turns red above alarmHigh', async ({
      page,
    }) => {
      const tile = await openFiller(page);
      await expect(tile).toContainText('1482 pcs');
      await expect(tile).not.toHaveCSS('background-color', RED);
      await plant.writeValue('Units', 2100);
      await expect(tile).toHaveAccessibleName(/2100 pcs, high alarm/);
      await expect(tile).toHaveCSS('background-color', RED);
    });

    test('acceptance check 6: a stopped gateway shows Stale, and the last value greyed with its time', async ({
      page,
    }) => {
      const tile = await openFiller(page);
      const liveBox = await tile.boundingBox();
      await plant.stopGateway();
      await expect(page.getByTestId('connection-badge')).toHaveText('Stale');
      await expect(tile.getByText('1482 pcs')).toHaveCSS('color', GREY);
      await expect(tile).toContainText(/\d\d:\d\d/);
      expect(await tile.boundingBox()).toEqual(liveBox);
    });

    test('acceptance check 7: after 6 minutes a 5-minute trend plots only the last 5', async ({
      page,
    }) => {
      await page.clock.install();
      await plant.writeValue('Units', 9000);
      const tile = await openFiller(page, {
        dataPoints: [buildFilePoint('Units', { pollSeconds: 20 })],
        charts: [{ kind: 'trend', title: 'Output', pointIds: ['Units'], windowMinutes: 5 }],
      });
      const chart = page.getByTestId('trend-chart');
      const getAxisMaximum = async () =>
        Math.max(...(await chart.locator('text').allTextContents()).map(Number).filter(Boolean));

      async function runPolls(pollCount) {
        for (let pollIndex = 1; pollIndex <= pollCount; pollIndex += 1) {
          await plant.writeValue('Units', 100 + pollIndex);
          // Our gateway shares a read for 250 ms of real time.
          await page.waitForTimeout(300);
          await page.clock.fastForward(20_000);
          await expect(tile).toHaveAccessibleName(`Units, ${100 + pollIndex}, good`);
        }
      }

      await runPolls(12);
      expect(await getAxisMaximum()).toBeGreaterThanOrEqual(9000);
      await runPolls(6);
      await expect.poll(getAxisMaximum).toBeLessThan(200);
      await expect(chart).not.toContainText('collecting since');
    });

    test('an unknown address marks only its own tile', async ({ page }) => {
      const tile = await openFiller(page, { dataPoints: [UNITS, buildFilePoint('Unknown')] });
      await expect(page.getByTestId('point-tile').last()).toHaveAccessibleName(
        'Unknown, not found',
      );
      await plant.writeValue('Units', 1500);
      await expect(tile).toHaveAccessibleName('Units, 1500 pcs, good');
    });
  });
}
