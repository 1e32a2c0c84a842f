export { default } from '../../screens/BrowseScreen';
