export { default } from '../../screens/FavouritesScreen';
