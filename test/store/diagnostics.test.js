import {
  DIAGNOSTICS_PATH,
  MAX_LINE_COUNT,
  flushDiagnostics,
  logDiagnostic,
  shareDiagnostics,
} from '../../store/diagnostics';
import { updateSettings } from '../../store/settings';
import { createFakeServices } from '../fakes/services';
import { createTestStore } from '../support/store';

const setEnabled = (isDiagnosticsEnabled) => updateSettings({ isDiagnosticsEnabled });

async function readLogAfter(...actions) {
  const services = createFakeServices({ appVersion: '1.2.3' });
  await createTestStore({ services, actions: [...actions, flushDiagnostics()] });
  return services.files.contents.get(DIAGNOSTICS_PATH)?.toString();
}

test('nothing is logged until the user opts in', async () => {
  expect(await readLogAfter(logDiagnostic('read', 'Timeout'))).toBeUndefined();
});

test('opting out deletes the log', async () => {
  expect(
    await readLogAfter(setEnabled(true), logDiagnostic('read', 'Timeout'), setEnabled(false)),
  ).toBeUndefined();
});

test('the log keeps only its newest lines', async () => {
  const entries = Array.from({ length: MAX_LINE_COUNT + 1 }, (_, index) =>
    logDiagnostic('read', `Error ${index}`),
  );
  const lines = (await readLogAfter(setEnabled(true), ...entries)).split('\n');
  expect(lines).toHaveLength(MAX_LINE_COUNT);
  expect(lines[0]).toMatch(/read: Error 1$/);
});

test.each([
  [
    'GET http://gateway.invalid:8420/shared/secret?x=secret failed',
    'GET http://gateway.invalid:8420 failed',
  ],
  ['https://user:secret@gateway.invalid/a', 'https://gateway.invalid'],
  ['Bad header "Bearer secret"', 'Bad header "Bearer [redacted]'],
])('%p is logged without its secret', async (message, expected) => {
  const log = await readLogAfter(setEnabled(true), logDiagnostic('upload', message));
  expect(log.split(' upload: ')[1]).toBe(expected);
});

test('a shared log names the version of the app', async () => {
  expect(await readLogAfter(setEnabled(true), shareDiagnostics())).toContain('Sightglass 1.2.3');
});
