import { DeviceEventEmitter, Platform } from 'react-native';
import { Picker } from '@react-native-picker/picker';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { setRole } from '../../store/role';
import { updateSettings } from '../../store/settings';
import { buildDataPoint, buildId, buildPoi, buildWorkspace } from '../support/builders';
import { fillField, pressButton } from '../support/userActions';
import { renderApp } from '../support/renderApp';

const point = buildDataPoint({ alarmHigh: 2000 });
const chart = { id: buildId(), kind: 'bar', title: 'Output', pointIds: [point.id] };
const poi = buildPoi({ dataPoints: [point], charts: [chart] });

async function openEditor(params, actions) {
  const services = await renderApp({ workspace: buildWorkspace({ pois: [poi] }), actions });
  await screen.findByText(poi.name);
  await act(async () => router.push({ pathname: '/poi-editor', params }));
  return services;
}

/** Presses the system's back button on Android, and the header's on iOS. */
async function navigateBack() {
  if (Platform.OS === 'ios') await pressButton('Back');
  else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function selectKind(kind) {
  if (Platform.OS === 'ios' && !screen.UNSAFE_queryByType(Picker)) await pressButton(/^Kind, /);
  await act(async () => fireEvent(screen.UNSAFE_getAllByType(Picker).at(-1), 'valueChange', kind));
}

describe('a link to the editor', () => {
  test('is refused in the floor role', async () => {
    await openEditor({ poiId: poi.id }, [setRole('floor')]);
    expect(screen.getByText('Configurator role needed')).toBeOnTheScreen();
  });

  test('is refused without a workspace', async () => {
    await renderApp({ url: '/poi-editor' });
    expect(await screen.findByText('No workspace yet')).toBeOnTheScreen();
  });

  test('says so when its POI does not exist', async () => {
    await openEditor({ poiId: buildId() });
    expect(screen.getByText('This page does not exist')).toBeOnTheScreen();
  });
});

describe('the code', () => {
  test('from a scan is taken verbatim', async () => {
    const codeValue = 'http://localhost/a%20b?c=1&d#e';
    await openEditor({ codeValue });
    expect(screen.getByLabelText('Code value')).toHaveDisplayValue(codeValue);
  });

  test('warns about printed labels when it changes', async () => {
    await openEditor({ poiId: poi.id });
    await fillField('Code value', 'FILLER-3');
    expect(screen.getByText(/“FILLER-2” will stop working/)).toBeOnTheScreen();
  });

  test('names the POI that already has it', async () => {
    await openEditor({ codeValue: 'filler-2' });
    await fillField('Name', 'Capper');
    await pressButton('Save');
    expect(screen.getByText('“Filler 2” already has the code FILLER-2')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('by the iOS swipe asks first', async () => {
    await openEditor();
    await fillField('Name', 'Capper');
    const [rootStackScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    fireEvent(rootStackScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('keeps the typed text after "Keep editing"', async () => {
    await openEditor();
    await fillField('Name', 'Capper');
    await navigateBack();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Capper');
  });

  test('leaves the POI unchanged after "Discard"', async () => {
    await openEditor({ poiId: poi.id });
    await fillField('Name', 'Capper');
    await navigateBack();
    await pressButton('Discard');
    expect(screen).toHavePathname('/');
    expect(screen.getByText('Filler 2')).toBeOnTheScreen();
  });

  test('asks when only a data point was changed', async () => {
    await openEditor({ poiId: poi.id });
    await pressButton(/Units/);
    await fillField('Unit', 'bottles');
    await pressButton('Done');
    await navigateBack();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('does not ask after a data point was opened and left unchanged', async () => {
    await openEditor({ poiId: poi.id });
    await pressButton(/Units/);
    await pressButton('Done');
    await navigateBack();
    expect(screen).toHavePathname('/');
  });

  test('does not ask after the POI was deleted', async () => {
    await openEditor({ poiId: poi.id });
    await fillField('Name', 'Capper');
    await pressButton('Delete POI');
    await pressButton('Delete');
    expect(await screen.findByText(/^No points of interest yet/)).toBeOnTheScreen();
  });
});

describe('a data point', () => {
  test('starts with the default poll interval of Settings', async () => {
    await openEditor({}, [updateSettings({ defaultPollSeconds: 30 })]);
    await pressButton('Add data point');
    expect(screen.getByLabelText('Poll interval (seconds)')).toHaveDisplayValue('30');
  });

  test('loses a limit that is cleared', async () => {
    await openEditor({ poiId: poi.id });
    await pressButton(/Units/);
    await fillField('High alarm limit', '');
    await pressButton('Done');
    await pressButton(/Units/);
    expect(screen.getByLabelText('High alarm limit')).toHaveDisplayValue('');
  });

  test('clears the error of the low limit when the high limit is raised', async () => {
    await openEditor({ poiId: poi.id });
    await pressButton(/Units/);
    await fillField('Low alarm limit', '3000');
    await pressButton('Done');
    await screen.findByText(/must be below the high limit/);
    await fillField('High alarm limit', '4000');
    expect(screen.queryByText(/must be below the high limit/)).toBeNull();
  });

  test('takes its only chart along when it is removed', async () => {
    await openEditor({ poiId: poi.id });
    await pressButton(/Units/);
    await pressButton('Remove data point');
    await pressButton('Remove');
    await screen.findByRole('button', { name: 'Add chart' });
    expect(screen.queryByText('Output')).toBeNull();
  });
});

test('an invalid window does not block a chart that is no longer a trend', async () => {
  await openEditor({ poiId: poi.id });
  await pressButton(/Output/);
  await selectKind('trend');
  await fillField('Window (minutes)', '999');
  await selectKind('pie');
  await pressButton('Done');
  expect(screen.getByText('Pie · 1 data point')).toBeOnTheScreen();
});

test('the typed value of a resource survives a switch to Document and back', async () => {
  await openEditor();
  await pressButton('Add resource');
  await selectKind('url');
  await fillField('URL', 'http://localhost/manual');
  await selectKind('document');
  await selectKind('intranet');
  expect(screen.getByLabelText('URL')).toHaveDisplayValue('http://localhost/manual');
});

test('a document that cannot be copied is reported, and the draft stays open', async () => {
  const services = await openEditor({ poiId: poi.id });
  services.pickFile.mockResolvedValue({ uri: 'file:///cache/evicted.pdf', name: 'manual.pdf' });
  await pressButton('Add resource');
  await fillField('Label', 'Manual');
  await pressButton('Choose file');
  await pressButton('Done');
  await pressButton('Save');
  expect(screen.getByText(/^Not saved. “manual.pdf” could not be copied/)).toBeOnTheScreen();
  expect(screen.getByText('Manual')).toBeOnTheScreen();
});
