import { buildFileContent } from '../support/workspaceFile.js';
import { getButton, importWorkspace, openTab } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const NAMES = ['Boiler', 'Capper', 'Filler'];
const DRAG_STEP_COUNT = 20;

const getPoiCards = (page) => page.getByRole('button', { name: ', Equipment' });

// The list moves its cards with transforms, so their order is read from the screen.
function listNamesTopDown(page) {
  return getPoiCards(page).evaluateAll((cards) =>
    cards
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((card) => card.ariaLabel.split(',')[0]),
  );
}

async function getHandleCenter(page, name) {
  const handle = page.getByLabel(`Reorder ${name}`);
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const POINTER_FACTORIES = {
  mouse: ({ mouse }) => ({
    press: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
    move: ({ x, y }) => mouse.move(x, y),
    release: () => mouse.up(),
  }),
  async touch(page) {
    const session = await page.context().newCDPSession(page);
    const sendTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    return {
      press: (point) => sendTouch('touchStart', [point]),
      move: (point) => sendTouch('touchMove', [point]),
      release: () => sendTouch('touchEnd', []),
    };
  },
};

async function dragFavourite(page, pointer, name, targetName) {
  const target = await getHandleCenter(page, targetName);
  const start = await getHandleCenter(page, name);
  await pointer.press(start);
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    await pointer.move({
      x: start.x,
      y: start.y + ((target.y - start.y) * step) / DRAG_STEP_COUNT,
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await pointer.release();
}

test.use({ hasTouch: true });

test.beforeEach(({ page }) =>
  importWorkspace(page, {
    ...buildFileContent(),
    pois: NAMES.map((name) => ({ name, codeValue: name })),
  }),
);

test('acceptance check 8: a starred POI is listed in Favourites until it is unstarred', async ({
  page,
}) => {
  await getButton(page, 'Star Capper').click();
  await openTab(page, 'Favourites');
  await expect.poll(() => listNamesTopDown(page)).toEqual(['Capper']);
  await getButton(page, 'Unstar Capper').click();
  await expect(page.getByText('No favourites yet')).toBeVisible();
});

for (const [pointerType, createPointer] of Object.entries(POINTER_FACTORIES)) {
  test(`an order dragged by ${pointerType} survives a restart`, async ({ page }) => {
    const expectedNames = ['Capper', 'Filler', 'Boiler'];
    for (const name of NAMES) await getButton(page, `Star ${name}`).click();
    await openTab(page, 'Favourites');
    await dragFavourite(page, await createPointer(page), 'Boiler', 'Filler');
    await expect.poll(() => listNamesTopDown(page)).toEqual(expectedNames);

    // The card has settled, and the order is saved, when its handle can be hovered again.
    await getHandleCenter(page, 'Boiler');
    await page.reload();
    await expect.poll(() => listNamesTopDown(page)).toEqual(expectedNames);
  });
}
