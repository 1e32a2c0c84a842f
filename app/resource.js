export { default } from '../screens/resourceViewer/ResourceViewerScreen';
