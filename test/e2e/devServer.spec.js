// The development bundle differs from the production build: it keeps the phone's modules too.
import { spawn } from 'node:child_process';
import { APP_PORT } from '../../dev/plant/settings.js';
import { openDemo, openTab } from './support/actions.js';
import { expect, test } from './support/camera.js';

const FIRST_BUNDLE_TIMEOUT_MS = 600_000;

let devProcess;

// If `npm run dev` is running already, this process exits and the test uses that one.
test.beforeAll(() => {
  devProcess = spawn(process.execPath, ['dev/run.js'], { stdio: 'ignore' });
});
test.afterAll(() => devProcess.kill());
test.use({ baseURL: `http://localhost:${APP_PORT}` });

test('`npm run dev` serves the app, which scans a demo code to live values', async ({
  page,
  request,
  camera,
}) => {
  test.setTimeout(FIRST_BUNDLE_TIMEOUT_MS);
  await expect(() => request.get('/')).toPass();
  await openDemo(page);
  await openTab(page, 'Scan');
  await camera.showCodes('FILLER-2');
  await expect(page.getByTestId('connection-badge')).toHaveText('Live');
});
