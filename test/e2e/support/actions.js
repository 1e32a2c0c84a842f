// Steps that many browser tests share, done through the screens as a user would.
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function openDemo(page) {
  await page.goto('/');
  await getButton(page, 'Try demo').click();
}

export async function createWorkspace(page, name) {
  await page.goto('/');
  await getButton(page, 'Create workspace').click();
  await page.getByLabel('Workspace name').fill(name);
  await getButton(page, 'Create').click();
}

/** Clicks the button `buttonName` and picks `file`: a path, or `{ name, mimeType, buffer }`. */
export async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

/** Imports `content`, the parsed JSON of a workspace file, at first launch. Ends on Browse. */
export async function importWorkspace(page, content) {
  await page.goto('/');
  await getButton(page, 'Import workspace').click();
  const buffer = Buffer.from(JSON.stringify(content));
  await chooseFile(page, 'Choose file', {
    name: 'plant.vds',
    mimeType: 'application/octet-stream',
    buffer,
  });
  await getButton(page, 'Import').click();
  await page.getByRole('heading', { name: 'Browse' }).waitFor();
}

/** Starts on any tab and ends on Browse. */
export async function enterGatewayKey(page, connectionName, key) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Connections/ }).click();
  await page.getByRole('button', { name: connectionName }).click();
  await page.getByLabel('Gateway key', { exact: true }).fill(key);
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: 'Connections' }).waitFor();
  await getButton(page, 'Back').click();
  await openTab(page, 'Browse');
}

/** Starts on Browse or Favourites. */
export async function openPoi(page, name) {
  await page.getByRole('button', { name: `${name}, ` }).click();
  await page.waitForURL(/\/poi\//);
}
