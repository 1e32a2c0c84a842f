import { fireEvent, screen } from 'expo-router/testing-library';
import { buildDataPoint, buildPoi, buildWorkspace } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

// No editor or import gives a label that is not text, so rendering this one throws.
const brokenPoi = buildPoi({ dataPoints: [buildDataPoint({ label: {} })] });
const workspace = buildWorkspace({ pois: [brokenPoi] });

describe('an unexpected error', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test('after a tap leads back to Browse with the workspace intact', async () => {
    await renderApp({ workspace });
    await pressButton(/^Filler 2/);
    await pressButton('Go to Browse');
    expect(await screen.findByLabelText('Star Filler 2')).toBeOnTheScreen();
  });

  test('in a tab leads to Browse', async () => {
    // These services have no scanner, so Scan throws.
    await renderApp({ workspace });
    fireEvent.press(await screen.findByRole('tab', { name: 'Scan' }));
    await pressButton('Go to Browse');
    expect(await screen.findByLabelText('Star Filler 2')).toBeOnTheScreen();
  });

  test('on the first screen leads to Browse', async () => {
    await renderApp({ workspace, url: `/poi/${brokenPoi.id}` });
    await pressButton('Go to Browse');
    expect(await screen.findByLabelText('Star Filler 2')).toBeOnTheScreen();
  });
});

test('Back from a link on a phone with no workspace leads to setup', async () => {
  await renderApp({ url: '/poi-editor' });
  await pressButton('Back');
  expect(await screen.findByText('Create workspace')).toBeOnTheScreen();
});
