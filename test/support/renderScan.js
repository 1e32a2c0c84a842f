// Renders the app with fake scanning services, and shows codes to its camera.
import { fireEvent, screen } from 'expo-router/testing-library';
import { BATCH_WINDOW_MS, createFakeScanningServices } from '../fakes/scanning';
import { createFakeServices } from '../fakes/services';
import { buildDataPoint, buildId, buildPoi, buildWorkspace } from './builders';
import { advanceTime } from './userActions';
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
  await advanceTime(1);
  return services;
}

export function decodeValues(...values) {
  for (const value of values) fireEvent(screen.getByTestId('scanner-camera'), 'decode', value);
}

export async function scanValues(...values) {
  decodeValues(...values);
  await advanceTime(BATCH_WINDOW_MS + 1);
}
