// The release configuration, with the browser as a further platform.
import appConfig from '../config/appConfig.cjs';

export default {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  web: { output: 'single', favicon: appConfig.icon },
};
