import { createWorkspace, getButton, openDemo, openPoi, openTab } from './support/actions.js';
import { readPdf } from './support/codeSheet.js';
import { addDocument, getField, startNewPoi } from './support/editors.js';
import { expect, test } from './support/fixtures.js';

const NOTES = 'Grease the bearings weekly.';
const NOTES_FILE = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from(NOTES) };

/** Starts and ends on Browse. */
async function readSavedCode(page, poiName) {
  await openPoi(page, poiName);
  await getButton(page, 'Edit').click();
  const codeValue = await getField(page, 'Code value').inputValue();
  await page.goto('/');
  return codeValue;
}

test('acceptance check 2: a new POI is listed under its area with a unique code', async ({
  page,
}) => {
  await createWorkspace(page, 'Line A');
  await startNewPoi(page, { Name: 'Filler 2', Area: 'Bottling' });
  await getButton(page, 'Save').click();
  await startNewPoi(page, { Name: 'Boiler', Area: 'Utilities' });
  await getButton(page, 'Save').click();

  const listedNames = ['Bottling', 'Filler 2', 'Utilities', 'Boiler'];
  await expect(page.getByText(new RegExp(`^(${listedNames.join('|')})$`))).toHaveText(listedNames);
  const fillerCode = await readSavedCode(page, 'Filler 2');
  expect(fillerCode).toMatch(/^[A-Z\d]{8}$/);
  expect(await readSavedCode(page, 'Boiler')).not.toBe(fillerCode);
});

test('a duplicate keeps its document after the original is deleted', async ({ page }) => {
  await createWorkspace(page, 'Line A');
  await startNewPoi(page, { Name: 'Pump' });
  await addDocument(page, 'Service notes', NOTES_FILE);
  await getButton(page, 'Save').click();
  await openPoi(page, 'Pump');
  await getButton(page, 'Edit').click();
  await getButton(page, 'Duplicate POI').click();
  await expect(getField(page, 'Name')).toHaveValue('Pump copy');
  await getButton(page, 'Save').click();

  await openPoi(page, 'Pump');
  await getButton(page, 'Edit').click();
  await getButton(page, 'Delete POI').click();
  await getButton(page, 'Delete').click();
  await openPoi(page, 'Pump copy');
  await page.reload();

  await openTab(page, 'Info');
  await page.getByRole('button', { name: 'Service notes' }).click();
  await expect(page.getByText(NOTES)).toBeVisible();
});

test('the procedure of the demo opens without a network', async ({ page, context }) => {
  const label = 'Isolation and restart procedure';
  await openDemo(page);
  await openPoi(page, 'Filler 2');
  await context.setOffline(true);
  await openTab(page, 'Info');
  await page.getByRole('button', { name: label }).click();

  const bytes = await page.getByTitle(label).evaluate(async (frame) => {
    const response = await fetch(frame.src);
    return [...(await response.bytes())];
  });
  const [firstPage] = await readPdf(Buffer.from(bytes));
  expect(firstPage.text).toContain('Before you start');
});
