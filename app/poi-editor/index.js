export { default } from '../../screens/poiEditor/PoiEditorScreen';
