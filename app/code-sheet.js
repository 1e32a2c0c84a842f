export { default } from '../screens/CodeSheetScreen';
