export { default } from '../../screens/poiEditor/ChildEditorScreen';
