// The `test` of specs that scan. Its `camera` fixture (see fakeCamera.js) starts with a blank picture.
import { buildLaunchOptions } from './chromium.js';
import { createFakeCamera } from './fakeCamera.js';
import { test as baseTest } from './fixtures.js';

export const test = baseTest.extend({
  workerCamera: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const camera = await createFakeCamera();
      await use(camera);
      await camera.stop();
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ workerCamera }, use) => use(buildLaunchOptions(workerCamera.launchArguments)),
    { scope: 'worker' },
  ],
  permissions: ['camera'],
  camera: async ({ workerCamera }, use) => {
    await use(workerCamera);
    await workerCamera.clearPicture();
  },
});

export { expect } from './fixtures.js';
