export { default } from '../../screens/RecordingsScreen';
