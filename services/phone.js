// Every service of the app on iOS and Android.
import { files } from './files';
import { getSharedFileUri } from './getSharedFileUri';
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
  getSharedFileUri,
  secrets,
  shareFile,
};
