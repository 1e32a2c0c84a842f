// Steps through the editors. `fields` maps the label of each text field to its text.
import { chooseFile, getButton, openTab } from './actions.js';

export function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function fillFields(page, fields) {
  for (const [label, text] of Object.entries(fields)) await getField(page, label).fill(text);
}

/** Starts on any tab, and leaves the POI Editor open. */
export async function startNewPoi(page, fields) {
  await openTab(page, 'Browse');
  await getButton(page, 'Add POI').first().click();
  await fillFields(page, fields);
}

/** Starts and ends in the POI Editor. `file` is `{ name, mimeType, buffer }`. */
export async function addDocument(page, label, file) {
  await getButton(page, 'Add resource').click();
  await fillFields(page, { Label: label });
  await chooseFile(page, 'Choose file', file);
  await page.getByText(file.name).waitFor();
  await getButton(page, 'Done').click();
}
