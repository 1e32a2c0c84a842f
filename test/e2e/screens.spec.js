// Visits every screen with long names. Its screenshots, in test-results/, are for review by eye.
import AxeBuilder from '@axe-core/playwright';
import { chooseFile, getButton, openPoi, openTab } from './support/actions.js';
import { expect, test } from './support/camera.js';
import {
  CONNECTION_NAME,
  buildFilePoint,
  buildWorkspaceFile,
  startMinimalPlant,
} from './support/plant.js';

const DISPLAYS = [
  { width: 390, height: 844, colorScheme: 'light' },
  { width: 320, height: 568, colorScheme: 'dark' },
  { width: 844, height: 390, colorScheme: 'light' },
  { width: 1920, height: 1080, colorScheme: 'dark' },
];

const POI = {
  name: 'Rotary bottle filler number two with integrated rinser',
  area: 'Bottling hall, north-east mezzanine',
  dataPoints: [
    buildFilePoint('Units', { unit: 'pcs', alarmHigh: 2000 }),
    buildFilePoint('Temperature', { unit: '°C', decimals: 1, alarmLow: 20, alarmHigh: 80 }),
    buildFilePoint('Unknown', { label: 'Differential pressure across the inlet strainer' }),
  ],
  charts: ['trend', 'bar', 'pie'].map((kind) => ({
    kind,
    title: `Output as a ${kind}`,
    pointIds: ['Units', 'Temperature'],
  })),
  resources: [{ kind: 'document', label: 'Manual', value: 'manual.pdf' }],
};

const pressRow = (page, name) =>
  page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
const pressBack = (page) => getButton(page, 'Back').click();

async function visitSetup(page, inspectScreen, baseUrl) {
  await page.goto('/');
  await inspectScreen('setup');
  await getButton(page, 'Import workspace').click();
  await inspectScreen('import');
  const buffer = Buffer.from(JSON.stringify(buildWorkspaceFile(baseUrl, [POI])));
  await chooseFile(page, 'Choose file', { name: 'plant.vds', mimeType: 'text/plain', buffer });
  await inspectScreen('import-summary');
  await getButton(page, 'Import').click();
  for (const tabName of ['Favourites', 'Scan', 'Recordings', 'Settings', 'Browse']) {
    await openTab(page, tabName);
    await inspectScreen(tabName);
  }
}

async function visitPoi(page, inspectScreen) {
  await openPoi(page, POI.name);
  await inspectScreen('data');
  await getButton(page, 'Edit').click();
  await inspectScreen('poi-editor');
  for (const childName of ['data point', 'chart', 'resource']) {
    await getButton(page, `Add ${childName}`).click();
    await getButton(page, 'Done').click();
    await inspectScreen(childName.replace(' ', '-'));
    await pressBack(page);
  }
  await pressBack(page);
  await openTab(page, 'Info');
  await getButton(page, 'Snapshot').click();
  await page.getByText('Snapshot saved').waitFor();
  await getButton(page, 'Record').click();
  await page.getByLabel('Pen', { exact: true }).click();
  await inspectScreen('recorder');
  await pressBack(page);
  await openTab(page, 'Recordings');
  await pressRow(page, 'Snapshot');
  await inspectScreen('capture');
  await pressBack(page);
}

async function visitSettings(page, inspectScreen) {
  await openTab(page, 'Settings');
  for (const rowName of ['Workspace', 'Role', 'Code Sheet']) {
    await pressRow(page, rowName);
    await inspectScreen(rowName.replace(' ', '-'));
    await pressBack(page);
  }
  await pressRow(page, 'Connections');
  await inspectScreen('connections');
  await pressRow(page, CONNECTION_NAME);
  await inspectScreen('connection-editor');
}

for (const { colorScheme, ...viewport } of DISPLAYS) {
  test(`every screen passes axe with a clean console at ${viewport.width} × ${viewport.height}, ${colorScheme}`, async ({
    page,
  }, testInfo) => {
    test.slow();
    const plant = await startMinimalPlant({ Units: 1482, Temperature: 84.2 });
    const findings = [];
    let screenCount = 0;
    page.on(
      'console',
      (message) => ['warning', 'error'].includes(message.type()) && findings.push(message.text()),
    );
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });

    async function inspectScreen(name) {
      // Lets a toast or dialog finish fading in, since axe measures contrast.
      await page.waitForTimeout(700);
      screenCount += 1;
      await page.screenshot({
        path: testInfo.outputPath(`${String(screenCount).padStart(2, '0')}-${name}.png`),
      });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      for (const { id, impact, nodes } of violations) {
        if (['serious', 'critical'].includes(impact))
          findings.push(`${name}: ${id}: ${nodes[0].html}`);
      }
    }

    try {
      await visitSetup(page, inspectScreen, plant.baseUrl);
      await visitPoi(page, inspectScreen);
      await visitSettings(page, inspectScreen);
    } finally {
      plant.stop();
    }
    expect(findings).toEqual([]);
  });
}
