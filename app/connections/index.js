export { default } from '../../screens/connections/ConnectionsScreen';
