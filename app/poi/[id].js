export { default } from '../../screens/PoiDetailScreen';
