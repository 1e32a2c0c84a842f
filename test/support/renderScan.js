// Renders the app with fake scanning services, and shows codes to its camera.
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BATCH_WINDOW_MS, createFakeScanningServices } from '../fakes/scanning';
import { createFakeServices } from '../fakes/services';
import { buildDataPoint, buildId, buildPoi, buildWorkspace } from './builders';
import { renderApp } from './renderApp';

export const filler = buildPoi({ dataPoints: [buildDataPoint()] });
export const boiler = buildPoi({ name: 'Boiler', area: 'Utilities', codeValue: 'BOILER-1' });
export const demoPoi = buildPoi({ name: 'Demo pump', codeValue: 'DEMO-1' });
export const demoWorkspace = buildWorkspace({
  id: buildId(),
  name: 'Demo plant',
  isDemo: true,
  pois: [demoPoi],
});

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Further options override services. */
export async function renderScan({
  url = '/scan',
  pois = [filler, boiler],
  actions,
  cameraStatus,
  ...overrides
} = {}) {
  const services = createFakeServices({
    ...createFakeScanningServices(cameraStatus),
    demo: { workspace: demoWorkspace },
    ...overrides,
  });
  await renderApp({ url, services, workspace: buildWorkspace({ pois }), actions });
  await advanceTime(0);
  return services;
}

export function decodeValues(...values) {
  for (const value of values) fireEvent(screen.getByTestId('scanner-camera'), 'decode', value);
}

export async function scanValues(...values) {
  decodeValues(...values);
  await advanceTime(BATCH_WINDOW_MS);
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}
