import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { saveGatewayKey } from '../../store/gatewayKeys';
import { createFakeGateway } from '../fakes/readItems';
import { createFakeServices } from '../fakes/services';
import { buildConnection, buildDataPoint, buildPoi, buildWorkspace } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { advanceTime } from '../support/userActions';

const units = buildDataPoint({ address: 'units', alarmHigh: 2000 });
const balance = buildDataPoint({ address: 'balance', label: 'Balance' });
const charts = ['trend', 'bar', 'pie'].map((kind) => ({
  id: kind,
  kind,
  title: kind,
  pointIds: [units.id, balance.id],
}));
const poi = buildPoi({ dataPoints: [units, balance], charts });

async function openPoiDetail({ actions } = {}) {
  const gateway = createFakeGateway({ units: 1482, balance: -5 });
  const services = createFakeServices({ readItems: gateway.readItems });
  await renderApp({
    url: `/poi/${poi.id}`,
    services,
    workspace: buildWorkspace({ pois: [poi] }),
    actions,
  });
  await screen.findByText('Live');
  return { gateway, ...services };
}

test('a tile gives its label, value, unit and state in words', async () => {
  await openPoiDetail();
  expect(screen.getByLabelText('Units, 1482 pcs, good')).toBeOnTheScreen();
});

test('a value above alarmHigh names the limit and vibrates', async () => {
  const { gateway, haptics } = await openPoiDetail();
  gateway.values.units = 2100;
  await advanceTime(3000);
  expect(screen.getByLabelText('Units, 2100 pcs, high alarm, good')).toHaveTextContent(
    /Above 2000/,
  );
  expect(haptics.signalWarning).toHaveBeenCalledTimes(1);
});

test('a read carries the stored key', async () => {
  const { gateway } = await openPoiDetail({
    actions: [saveGatewayKey(buildConnection(), 'stored')],
  });
  expect(gateway.requests[0].connection.key).toBe('stored');
});

test('tapping a tile shows its address', async () => {
  await openPoiDetail();
  fireEvent.press(screen.getByLabelText(/^Balance/));
  expect(screen.getByText('balance')).toBeOnTheScreen();
});

test('the pie chart names the negative value that it left out', async () => {
  await openPoiDetail();
  expect(await screen.findByText('Left out: Balance (negative)')).toBeOnTheScreen();
});

test('every chart says when its data is not live', async () => {
  const { gateway } = await openPoiDetail();
  gateway.errorCode = 'TIMEOUT';
  await advanceTime(1000);
  expect(screen.getAllByText('Not live')).toHaveLength(3);
});

test('no request is made while another screen covers POI Detail', async () => {
  const { gateway } = await openPoiDetail();
  act(() => router.push('/connections'));
  gateway.requests.length = 0;
  await advanceTime(5000);
  expect(gateway.requests).toEqual([]);
});

test('the screen stays awake only while POI Detail is focused', async () => {
  const { acquireWakeLock } = await openPoiDetail();
  const releaseWakeLock = acquireWakeLock.mock.results.at(-1).value;
  expect(releaseWakeLock).not.toHaveBeenCalled();
  act(() => router.push('/connections'));
  await advanceTime(0);
  expect(releaseWakeLock).toHaveBeenCalled();
});

test('polling, also through a failure, writes only to the cache', async () => {
  const { gateway, files, keyValueStorage } = await openPoiDetail();
  const writeSpy = jest.spyOn(files, 'writeFile');
  const setItemSpy = jest.spyOn(keyValueStorage, 'setItem');
  await advanceTime(3000);
  gateway.errorCode = 'AUTH';
  await advanceTime(3000);
  expect(new Set(writeSpy.mock.calls.map(([path]) => path.split('/')[0]))).toEqual(
    new Set(['cache']),
  );
  expect(setItemSpy).not.toHaveBeenCalled();
});
