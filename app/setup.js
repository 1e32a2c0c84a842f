export { default } from '../screens/WorkspaceSetupScreen';
