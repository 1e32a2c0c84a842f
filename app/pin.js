export { default } from '../screens/PinScreen';
