// Installs the mocks that the native libraries ship.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// @exodus/bytes takes Node's global Buffer to mean that TextDecoder is Node's, but under Jest it is
// Expo's. Loaded without Buffer, the library uses its own decoders, as it does on a phone.
const { Buffer } = globalThis;
delete globalThis.Buffer;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;
