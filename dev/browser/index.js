// The app's services in a browser: the portable ones, and counterparts of the phone-only ones.
import { portableServices } from '../../services/portable';
import { files } from './files';
import { recordingServices } from './recording';
import { resourceServices } from './resources';
import { scanningServices } from './scanning';
import { secrets } from './secrets';
import { shareFile } from './shareFile';

export const browserServices = {
  ...portableServices,
  ...recordingServices,
  ...resourceServices,
  ...scanningServices,
  files,
  secrets,
  shareFile,
};
