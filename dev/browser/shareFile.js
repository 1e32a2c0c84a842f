// Counterpart of services/shareFile.js: downloads the file.
import { files } from './files';

export async function shareFile(path) {
  const link = document.createElement('a');
  link.href = await files.getUri(path);
  link.download = path.split('/').pop();
  link.click();
}
