// The development and evaluation entry: the app's services plus the demo.
import { Platform } from 'react-native';
import { startApp } from '../start';
import { demo } from './demo';

// The phone's native libraries throw when a browser imports them, so only one set is loaded.
const services =
  Platform.OS === 'web'
    ? require('./browser').browserServices
    : require('../services/phone').phoneServices;

startApp({ ...services, demo });
