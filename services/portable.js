// Services whose libraries run on iOS, on Android and in a browser.
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { appState } from './appState';
import { clock } from './clock';
import { haptics } from './haptics';
import { acquireWakeLock } from './keepAwake';
import { createNetwork } from './network';
import { pickFile } from './pickFile';
import { readItems } from './readItems';

export const portableServices = {
  acquireWakeLock,
  appState,
  appVersion: Constants.expoConfig.version,
  clock,
  createId: randomUUID,
  haptics,
  keyValueStorage: AsyncStorage,
  network: createNetwork(appState),
  pickFile,
  readItems,
};
