// Stores, shares and deletes the files of captures.
import { CAPTURE_FORMATS, MIN_FREE_BYTES } from '../constants/recording';
import { t } from '../locales';
import { buildSharedName } from '../utils/captureText';
import { toSafeFileName } from '../utils/fileName';
import { addCapture, removeCapture, updateCapture } from './captures';
import { logDiagnostic } from './diagnostics';
import { flushState } from './saveStatus';
import { selectActiveWorkspace } from './selectors';

const SHARED_COPY_DIRECTORY = 'shared-captures';

export const getCompressedPath = (capture) => `captures/${capture.id}-compressed.mp4`;

/** Returns the record of a capture of `poi` that begins now. `saveCapture` stores it. */
export function createCapture(kind, poi) {
  return (dispatch, getState, { clock, createId }) => {
    const workspace = selectActiveWorkspace(getState());
    const id = createId();
    return {
      id,
      kind,
      workspaceId: workspace.id,
      isDemo: workspace.isDemo,
      poiId: poi.id,
      poiName: poi.name,
      title: t(`recordings.kinds.${kind}`),
      localPath: `captures/${id}.${CAPTURE_FORMATS[kind].extension}`,
      uploadState: 'local',
      createdAt: new Date(clock.getWallTime()).toISOString(),
    };
  };
}

function addThumbnail({ id, localPath }) {
  return async (dispatch, getState, { createThumbnail, files }) => {
    const thumbnailPath = `captures/${id}.jpg`;
    try {
      await files.moveFromUri(await createThumbnail(await files.getUri(localPath)), thumbnailPath);
      dispatch(updateCapture({ id, thumbnailPath }));
    } catch (error) {
      // The list shows an icon instead.
      dispatch(logDiagnostic('thumbnail', error.message));
    }
  };
}

/** Moves the file at `temporaryUri` into app storage and adds `capture` to Recordings. */
export function saveCapture(capture, temporaryUri) {
  return async (dispatch, getState, { files }) => {
    await files.moveFromUri(temporaryUri, capture.localPath);
    dispatch(addCapture({ ...capture, sizeBytes: await files.getSizeBytes(capture.localPath) }));
    // In the background no timer runs, so redux-persist would not write the record.
    await dispatch(flushState());
    if (capture.kind === 'video') await dispatch(addThumbnail(capture));
  };
}

/** Saves a PNG of `view` as a capture of `poi`. Resolves with the capture's id. */
export function saveSnapshot(poi, view) {
  return async (dispatch, getState, { captureView }) => {
    const capture = dispatch(createCapture('snapshot', poi));
    await dispatch(saveCapture(capture, await captureView(view)));
    return capture.id;
  };
}

export function deleteSharedCopies() {
  return async (dispatch, getState, { files }) => {
    for (const fileName of await files.listFileNames(SHARED_COPY_DIRECTORY)) {
      await files.deleteFile(`${SHARED_COPY_DIRECTORY}/${fileName}`);
    }
  };
}

/**
 * Shares a copy with a readable name, or the original if a copy does not fit. The receiving app may
 * read the copy after the share sheet closes, so it stays until the next share, deletion or start.
 */
export function shareCaptureFile(capture) {
  return async (dispatch, getState, { files, shareFile }) => {
    const { extension, mimeType } = CAPTURE_FORMATS[capture.kind];
    await dispatch(deleteSharedCopies());
    let path = capture.localPath;
    if ((await files.getFreeBytes()) > capture.sizeBytes + MIN_FREE_BYTES) {
      path = `${SHARED_COPY_DIRECTORY}/${toSafeFileName(buildSharedName(capture))}.${extension}`;
      await files.copyFromUri(await files.getUri(capture.localPath), path);
    }
    await shareFile(path, mimeType);
  };
}

/** The record is removed last, so a failed deletion leaves no unreachable file. */
export function deleteCapture(capture) {
  return async (dispatch, getState, { files }) => {
    await dispatch(deleteSharedCopies());
    const paths = [getCompressedPath(capture), capture.thumbnailPath, capture.localPath];
    for (const path of paths.filter(Boolean)) await files.deleteFile(path);
    dispatch(removeCapture(capture.id));
  };
}
