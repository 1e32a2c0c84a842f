export { default } from '../screens/WorkspacesScreen';
