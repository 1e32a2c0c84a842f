import { createWorkspace } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const EMPTY_MESSAGE = 'No points of interest yet — add one or import a configuration';

test('acceptance check 1: a fresh install creates an empty workspace', async ({ page }) => {
  await createWorkspace(page, 'Line A');
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await expect(page.getByText('Line A', { exact: true })).toBeVisible();
});
