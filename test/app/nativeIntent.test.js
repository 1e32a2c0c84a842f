import { redirectSystemPath } from '../../app/+native-intent';

const ROOT_URL = 'sightglass:///';

let mockLaunchUrl = null;
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLaunchUrl,
  clearInitialURL() {
    mockLaunchUrl = null;
  },
}));

test.each(['file:///Inbox/Line%20A.VDS', 'content://downloads/7', 'sightglass://expo-sharing'])(
  '%s leads to Import',
  (path) => {
    expect(redirectSystemPath({ path })).toMatch(/^\/import\?/);
  },
);

test('a poi: link leads to Scan with its whole payload', () => {
  expect(redirectSystemPath({ path: 'poi:abc:PUMP#1' })).toBe('/scan?code=poi%3Aabc%3APUMP%231');
});

test('any other link is left to the router', () => {
  expect(redirectSystemPath({ path: 'sightglass://settings' })).toBe('sightglass://settings');
});

test('a launch URL that the router missed is still opened', () => {
  mockLaunchUrl = 'content://downloads/7';
  expect(redirectSystemPath({ path: ROOT_URL, initial: true })).toMatch(/^\/import\?/);
});

test('a relaunch in the same process does not open the last URL again', () => {
  mockLaunchUrl = 'content://downloads/7';
  redirectSystemPath({ path: mockLaunchUrl, initial: false });
  expect(redirectSystemPath({ path: ROOT_URL, initial: true })).toBe(ROOT_URL);
});
