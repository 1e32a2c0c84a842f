export { default } from '../../screens/connections/ConnectionEditorScreen';
