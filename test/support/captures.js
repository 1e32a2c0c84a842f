// Builds and stores captures.
import { saveCapture } from '../../store/captureFiles';
import { WORKSPACE_ID, buildId } from './builders';

export function buildCapture({ id = buildId(), kind = 'video', ...overrides } = {}) {
  return {
    id,
    kind,
    workspaceId: WORKSPACE_ID,
    isDemo: false,
    poiId: buildId(),
    poiName: 'Filler 2',
    title: 'Leaking valve',
    localPath: `captures/${id}.${kind === 'video' ? 'mp4' : 'png'}`,
    durationSec: 83,
    uploadState: 'local',
    createdAt: new Date(2027, 0, 8, 10, 15, 2).toISOString(),
    ...overrides,
  };
}

/** A thunk that adds `capture` together with its files. */
export function storeCapture(capture) {
  return async (dispatch, getState, { files }) => {
    await files.writeFile('file:///cache/capture', 'original');
    await dispatch(saveCapture(capture, 'file:///cache/capture'));
  };
}

export function listCapturePaths(files) {
  return [...files.contents.keys()].filter((path) => !path.startsWith('state/'));
}
