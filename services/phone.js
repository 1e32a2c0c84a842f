// Every service of the app on iOS and Android.
import { files } from './files';
import { incoming } from './incoming';
import { portableServices } from './portable';
import { recordingServices } from './recording';
import { resourceServices } from './resources';
import { scanningServices } from './scanning';
import { secrets } from './secrets';
import { shareFile } from './shareFile';

export const phoneServices = {
  ...portableServices,
  ...recordingServices,
  ...resourceServices,
  ...scanningServices,
  files,
  incoming,
  secrets,
  shareFile,
};
