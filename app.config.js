export { default } from './config/appConfig.cjs';
