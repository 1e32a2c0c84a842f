import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { REPEAT_TIMEOUT_MS } from '../../constants/scanning';
import { setRole } from '../../store/role';
import { updateSettings } from '../../store/settings';
import { putWorkspace } from '../../store/workspaces';
import { createFakeGateway } from '../fakes/readItems';
import { WORKSPACE_ID, buildId, buildPoi, buildWorkspace } from '../support/builders';
import {
  boiler,
  decodeValues,
  demoPoi,
  demoWorkspace,
  filler,
  renderScan,
  scanValues,
} from '../support/renderScan';
import { advanceTime, pressButton } from '../support/userActions';

const CREATE_LABEL = 'Create POI with this code';

function expectOpenPoi(poi) {
  expect(screen).toHavePathname(`/poi/${poi.id}`);
}

describe('a known code', () => {
  test('opens its POI', async () => {
    await renderScan();
    await scanValues(`poi:${WORKSPACE_ID}:BOILER-1`);
    expectOpenPoi(boiler);
  });

  test('starts the first read before POI Detail opens', async () => {
    const gateway = createFakeGateway({ 'ns=2;s=Line1.Units': 1482 });
    await renderScan({ readItems: gateway.readItems });
    decodeValues('FILLER-2');
    await advanceTime(0);
    expect(screen).toHavePathname('/scan');
    expect(gateway.requests).toHaveLength(1);
  });

  test('navigates once for five callbacks', async () => {
    await renderScan();
    const navigate = jest.spyOn(router, 'navigate');
    await scanValues(...Array(5).fill('BOILER-1'));
    expect(navigate).toHaveBeenCalledTimes(1);
    navigate.mockRestore();
  });

  test('seen with a second known code opens only the POI that the user chooses', async () => {
    await renderScan();
    await scanValues('FILLER-2', 'BOILER-1');
    expect(screen).toHavePathname('/scan');
    await pressButton(/Boiler/);
    expectOpenPoi(boiler);
  });

  test('opens after a choice was cancelled', async () => {
    await renderScan({ pois: [filler, boiler, demoPoi] });
    await scanValues('FILLER-2', 'BOILER-1');
    await pressButton('Cancel');
    await scanValues('DEMO-1');
    expectOpenPoi(demoPoi);
  });

  test.each([
    [{}, 1, 1],
    [{ isSoundEnabled: false }, 0, 1],
    [{ isVibrationEnabled: false }, 1, 0],
  ])(
    'with the settings %j gives %i beep and %i vibration',
    async (settings, beepCount, vibrationCount) => {
      const { beep, haptics } = await renderScan({ actions: [updateSettings(settings)] });
      await scanValues('BOILER-1');
      expect(beep.play).toHaveBeenCalledTimes(beepCount);
      expect(haptics.signalSuccess).toHaveBeenCalledTimes(vibrationCount);
    },
  );
});

describe('after Back from a scanned POI', () => {
  beforeEach(async () => {
    await renderScan();
    await scanValues('BOILER-1');
    await advanceTime(10 * REPEAT_TIMEOUT_MS);
    await pressButton('Back');
  });

  test('the label still in view does not reopen', async () => {
    await scanValues('BOILER-1');
    expect(screen).toHavePathname('/scan');
  });

  test('another label opens', async () => {
    await scanValues('FILLER-2');
    expectOpenPoi(filler);
  });

  test('a button reopens the same POI', async () => {
    await pressButton('Open Boiler');
    expectOpenPoi(boiler);
  });

  test('a press on the Scan tab lets the same label open again', async () => {
    fireEvent.press(screen.getByLabelText('Scan'));
    await scanValues('BOILER-1');
    expectOpenPoi(boiler);
  });
});

describe('an unknown code', () => {
  test('lets a configurator create a POI with it', async () => {
    await renderScan();
    await scanValues(`poi:${WORKSPACE_ID}:A&B #7`);
    await pressButton(CREATE_LABEL);
    expect(screen).toHavePathname('/poi-editor');
    expect(screen.getByDisplayValue('A&B #7')).toBeOnTheScreen();
  });

  test.each([
    ['in the floor role', [setRole('floor')], 'NEW-1'],
    ['in the demo', [updateSettings({ isDemoMode: true })], 'NEW-1'],
    ['when it is too long to be a code', [], 'X'.repeat(201)],
  ])('offers no Create button %s', async (_, actions, value) => {
    await renderScan({ actions });
    await scanValues(value);
    expect(screen.getByText('Not configured')).toBeOnTheScreen();
    expect(screen.queryByText(CREATE_LABEL)).toBeNull();
  });

  test('gives a warning vibration and no beep', async () => {
    const { beep, haptics } = await renderScan();
    await scanValues('NEW-1');
    expect(haptics.signalWarning).toHaveBeenCalledTimes(1);
    expect(beep.play).not.toHaveBeenCalled();
  });
});

describe("another workspace's code", () => {
  test('offers no switch when the workspace is not on the phone', async () => {
    await renderScan();
    await scanValues(`poi:${buildId()}:FILLER-2`);
    expect(screen.getByText('This code belongs to another workspace')).toBeOnTheScreen();
    expect(screen.queryByText(/^Switch to/)).toBeNull();
  });

  test("opens that workspace's POI after the switch", async () => {
    const workspace = buildWorkspace({ id: buildId(), name: 'Line B', pois: [buildPoi()] });
    await renderScan({ actions: [putWorkspace({ workspace })] });
    await scanValues(`poi:${workspace.id}:FILLER-2`);
    await pressButton('Switch to Line B');
    expectOpenPoi(workspace.pois[0]);
  });

  test('switches to the demo for a sample code', async () => {
    await renderScan();
    await scanValues(`poi:${demoWorkspace.id}:DEMO-1`);
    await pressButton('Switch to Demo plant');
    expectOpenPoi(demoPoi);
  });
});

describe('typed entry', () => {
  async function typeCode(text) {
    await renderScan({ cameraStatus: 'unavailable' });
    await pressButton('Type code');
    fireEvent.changeText(screen.getByLabelText('Code'), text);
    await pressButton('Open');
  }

  test('opens a POI without a camera', async () => {
    await typeCode(' boiler-1 ');
    expectOpenPoi(boiler);
  });

  test('refuses a blank code', async () => {
    await typeCode('  ');
    expect(screen.getByText('Type the code that is printed on the label.')).toBeOnTheScreen();
  });

  test('keeps a mistyped code for correction', async () => {
    await typeCode('BOLIER-1');
    await pressButton('Type code');
    expect(screen.getByDisplayValue('BOLIER-1')).toBeOnTheScreen();
  });
});

describe('a poi: link', () => {
  const buildUrl = (linkedCode) =>
    `/scan?code=${encodeURIComponent(`poi:${WORKSPACE_ID}:${linkedCode}`)}`;

  test.each([
    ['Füller #2: A+B', 'Füller #2: A+B'],
    ['F%C3%BCller%20%232', 'Füller #2'],
    ['MIX 50%', 'MIX 50%'],
    ['LOT%41', 'LOT%41'],
  ])('with "%s" launches the app on the POI whose code is "%s"', async (linkedCode, codeValue) => {
    const poi = buildPoi({ codeValue });
    await renderScan({ url: buildUrl(linkedCode), pois: [poi] });
    expectOpenPoi(poi);
  });

  test('opens its POI without asking for the camera', async () => {
    const { cameraAccess } = await renderScan({ url: buildUrl('BOILER-1') });
    await advanceTime(100);
    expectOpenPoi(boiler);
    expect(cameraAccess.requestPermission).not.toHaveBeenCalled();
  });

  test('opens again when it arrives a second time', async () => {
    await renderScan({ url: buildUrl('BOILER-1') });
    await advanceTime(100);
    await pressButton('Back');
    expect(screen).toHavePathname('/scan');
    act(() => router.navigate(buildUrl('BOILER-1')));
    await advanceTime(100);
    expectOpenPoi(boiler);
  });
});

describe('sample codes', () => {
  test.each(['granted', 'denied', 'unavailable'])(
    'open a demo POI when the camera is %s',
    async (cameraStatus) => {
      await renderScan({ cameraStatus, actions: [updateSettings({ isDemoMode: true })] });
      await pressButton('Sample codes');
      await pressButton('Open Demo pump, code DEMO-1');
      expectOpenPoi(demoPoi);
    },
  );

  test('are not shown outside the demo', async () => {
    await renderScan({ url: '/sample-codes' });
    expect(screen.getByText('Sample codes belong to the demo')).toBeOnTheScreen();
  });
});
