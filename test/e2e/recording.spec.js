import { PNG } from 'pngjs';
import { startGateway } from '../servers/gateway.js';
import { startOpcUaServer } from '../servers/opcUaServer.js';
import {
  enterGatewayKey,
  getButton,
  importWorkspace,
  openPoi,
  openTab,
} from './support/actions.js';
import { buildLaunchOptions } from './support/chromium.js';
import { expect, test } from './support/fixtures.js';
import {
  decodeFrame,
  hasPenColorAt,
  measureAudioPeak,
  readMp4Metadata,
  readSharedFile,
} from './support/media.js';

const ADDRESS = 'ns=2;s=Line1.Units';
const STROKE_MIDPOINT = { x: 180, y: 300 };

let opcUaServer;
let gateway;

test.use({
  launchOptions: buildLaunchOptions([
    '--auto-accept-this-tab-capture',
    '--use-fake-device-for-media-stream',
  ]),
  permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
});

test.beforeEach(async ({ page, site }) => {
  opcUaServer = await startOpcUaServer({ variables: [{ address: ADDRESS, value: 1482 }] });
  gateway = await startGateway({
    sources: { 'line-a': opcUaServer.sourceConfig },
    allowedOrigins: [site.url],
  });
  await importWorkspace(page, {
    version: 1,
    workspace: { id: crypto.randomUUID(), name: 'Line A' },
    connections: [
      { id: 'plc', name: 'PLC', baseUrl: gateway.getBaseUrl('line-a'), protocol: 'opcua' },
    ],
    pois: [
      {
        name: 'Filler 2',
        codeValue: 'FILLER-2',
        dataPoints: [{ connectionId: 'plc', address: ADDRESS, label: 'Units', decimals: 0 }],
      },
    ],
  });
  await enterGatewayKey(page, 'PLC', gateway.key);
  await openPoi(page, 'Filler 2');
  await getButton(page, 'Record').click();
});

test.afterEach(() => Promise.all([gateway?.stop(), opcUaServer?.stop()]));

async function drawStroke(page) {
  const { x, y } = STROKE_MIDPOINT;
  await page.getByRole('switch', { name: 'Pen' }).click();
  await getButton(page, 'Undo').waitFor();
  await page.mouse.move(x - 100, y);
  await page.mouse.down();
  await page.mouse.move(x + 100, y, { steps: 10 });
  await page.mouse.up();
}

async function stopAndSaveAfter(page, elapsedSec) {
  const readTimerSec = async () =>
    Number((await page.getByRole('timer').innerText()).split(':')[1]);
  await expect
    .poll(readTimerSec, { intervals: [100], timeout: 40_000 })
    .toBeGreaterThanOrEqual(elapsedSec);
  await getButton(page, 'Stop').click();
  await getButton(page, 'Save').click();
}

async function openCaptureFromList(page, name) {
  await getButton(page, 'Back').click();
  await openTab(page, 'Recordings');
  await page.getByRole('button', { name }).click();
}

async function expectPlayback(page) {
  const video = page.locator('video');
  await video.evaluate((element) => element.play());
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0.5);
}

test('acceptance check 9: a 20 s recording plays back with annotations and sound', async ({
  page,
}) => {
  await getButton(page, 'Start').click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await drawStroke(page);
  await opcUaServer.writeValue(ADDRESS, 777);
  await expect(page.getByTestId('point-tile')).toContainText('777');
  await stopAndSaveAfter(page, 20);
  await openCaptureFromList(page, /^Recording, Filler 2, .*MP4 · 0:(1[89]|2[0-3])/);
  await expectPlayback(page);

  const content = await readSharedFile(page);
  const metadata = await readMp4Metadata(content);
  expect(metadata).toMatchObject({ videoCodec: 'avc', audioCodec: 'aac' });
  expect(Math.abs(metadata.durationSec - 20)).toBeLessThan(3.5);
  expect(await measureAudioPeak(page, content)).toBeGreaterThan(0.05);
  expect(hasPenColorAt(await decodeFrame(page, content, 0.1), STROKE_MIDPOINT)).toBe(false);
  expect(hasPenColorAt(await decodeFrame(page, content, 16), STROKE_MIDPOINT)).toBe(true);
});

test.describe('without the microphone permission', () => {
  // Granting a list of permissions denies all others.
  test.use({ permissions: ['camera'] });

  test('acceptance check 10: the recording is silent and a banner says why', async ({ page }) => {
    await getButton(page, 'Start').click();
    await expect(page.getByText(/without sound: microphone permission is denied/)).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Microphone' })).not.toBeChecked();
    await stopAndSaveAfter(page, 2);
    await openCaptureFromList(page, /^Recording, Filler 2/);
    expect(await readMp4Metadata(await readSharedFile(page))).toMatchObject({
      videoCodec: 'avc',
      audioCodec: undefined,
    });
  });
});

test.describe('on a screen wider than 720 pixels', () => {
  test.use({ viewport: { width: 800, height: 1000 } });

  test('acceptance check 11: an upload fails offline, and Retry gives a link that plays', async ({
    page,
    context,
    browser,
  }) => {
    await getButton(page, 'Start').click();
    await stopAndSaveAfter(page, 3);
    await openCaptureFromList(page, /^Recording, Filler 2/);
    const getBadge = (text) => page.getByText(text, { exact: true }).filter({ visible: true });

    await context.setOffline(true);
    await getButton(page, 'Share via link').click();
    await expect(getBadge('Retry 3 of 3')).toBeVisible({ timeout: 30_000 });
    await expect(getBadge('Upload failed')).toBeVisible();

    await context.setOffline(false);
    await getButton(page, 'Retry').click();
    await getButton(page, 'Share link').click();
    await page.getByText('Copied to the clipboard').waitFor();
    const link = (await page.evaluate(() => navigator.clipboard.readText())).split('\n').at(-1);

    const receiverPage = await browser.newPage();
    await receiverPage.goto(link);
    await expectPlayback(receiverPage);
    const content = await (await receiverPage.request.get(link)).body();
    expect(await readMp4Metadata(content)).toMatchObject({
      videoCodec: 'avc',
      audioCodec: 'aac',
      width: 720,
    });
    await receiverPage.close();
  });
});

test('a snapshot is a PNG with the annotations that survives a reload', async ({ page }) => {
  await drawStroke(page);
  await getButton(page, 'Snapshot').click();
  await page.getByText('Snapshot saved').waitFor();
  await page.reload();
  await openCaptureFromList(page, /^Snapshot, Filler 2/);
  expect(hasPenColorAt(PNG.sync.read(await readSharedFile(page)), STROKE_MIDPOINT)).toBe(true);
});
