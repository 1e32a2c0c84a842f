import { randomInt } from 'node:crypto';
import { createWorkspace, getButton, openDemo, openTab } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { enterPin, openPinPad, switchToFloor } from './support/roles.js';

const pin = String(randomInt(100_000, 1_000_000));

async function openWorkspaces(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Workspace/ }).click();
}

test('the floor role survives a restart, and only its PIN ends it', async ({ page }) => {
  await createWorkspace(page, 'Line A');
  await switchToFloor(page, pin);
  await page.reload();
  await openPinPad(page);
  await enterPin(page, '000000');
  await expect(page.getByText('Wrong PIN')).toBeVisible();
  await enterPin(page, pin);
  await openTab(page, 'Browse');
  await expect(getButton(page, 'Add POI')).toBeVisible();
});

test('a renamed workspace can be opened again after another is created', async ({ page }) => {
  await createWorkspace(page, 'Line A');
  await openWorkspaces(page);
  await getButton(page, 'Rename Line A').click();
  await page.getByLabel('Workspace name').fill('Line 1');
  await getButton(page, 'Rename').click();
  await getButton(page, 'Create workspace').click();
  await page.getByLabel('Workspace name').fill('Line 2');
  await getButton(page, 'Create').click();
  await page.getByRole('button', { name: /^Line 1/ }).click();
  await openTab(page, 'Settings');
  await expect(getButton(page, 'Workspace Line 1')).toBeVisible();
});

test('deleting the last workspace leads back to setup', async ({ page }) => {
  await createWorkspace(page, 'Line A');
  await openWorkspaces(page);
  await getButton(page, 'Delete Line A').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Import workspace')).toBeVisible();
});

test('the floor role cannot leave the demo while the phone has no workspace', async ({ page }) => {
  await openDemo(page);
  await switchToFloor(page, pin);
  await expect(page.getByRole('switch', { name: 'Demo mode' })).toBeDisabled();
});
