export { default } from '../screens/SampleCodesScreen';
