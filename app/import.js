export { default } from '../screens/ImportScreen';
