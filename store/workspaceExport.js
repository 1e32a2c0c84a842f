// Writes the open workspace to a .vds file and offers it to other apps.
import { FILE_EXTENSION, FILE_MIME_TYPE } from '../constants/workspaceFile';
import { toSafeFileName } from '../utils/fileName';
import { serializeWorkspace } from '../utils/workspaceFile/serialize';
import { assertCanEdit } from './access';
import { selectActiveWorkspace } from './selectors';

const EXPORT_DIRECTORY = 'workspace-exports';

export function exportWorkspace() {
  return async (dispatch, getState, { files, shareFile }) => {
    assertCanEdit(getState());
    const workspace = selectActiveWorkspace(getState());
    const bytes = serializeWorkspace(workspace);

    // An app may read an export after the share sheet closes, so only the next export deletes it.
    for (const fileName of await files.listFileNames(EXPORT_DIRECTORY)) {
      await files.deleteFile(`${EXPORT_DIRECTORY}/${fileName}`);
    }
    const path = `${EXPORT_DIRECTORY}/${toSafeFileName(workspace.name)}.${FILE_EXTENSION}`;
    await files.writeFile(path, bytes);
    await shareFile(path, FILE_MIME_TYPE);
  };
}
