// One screen recording at a time, from Start until its file is in Recordings. A recording is saved
// as soon as it stops, before any preview, so no navigation or restart can lose it.
import { createSlice } from '@reduxjs/toolkit';
import { MIN_FREE_BYTES, RECORDING_WARNING_SEC } from '../constants/recording';
import { CaptureError } from '../utils/CaptureError';
import { createCapture, saveCapture } from './captureFiles';
import { logDiagnostic } from './diagnostics';
import { waitForStopReason } from './recordingMonitor';

// `status` is 'idle', 'starting', 'recording', 'saving' or 'unsaved'.
const IDLE_STATE = { status: 'idle', elapsedSec: 0, hasAudio: false, unsavedRecording: null };

const slice = createSlice({
  name: 'recorder',
  initialState: IDLE_STATE,
  reducers: {
    updateRecorder: (state, { payload: changes }) => ({ ...state, ...changes }),
    resetRecorder: () => IDLE_STATE,
  },
});

const { updateRecorder, resetRecorder } = slice.actions;
export const recorderReducer = slice.reducer;

export const selectRecorder = (state) => state.recorder;

export const selectIsNearTimeLimit = ({ recorder }) =>
  recorder.status === 'recording' && recorder.elapsedSec >= RECORDING_WARNING_SEC;

/** Resolves with whether `recording` is saved. If not, it is kept for `retrySavingRecording`. */
function saveRecording(recording) {
  return async (dispatch) => {
    dispatch(updateRecorder({ status: 'saving' }));
    try {
      await dispatch(saveCapture(recording.capture, recording.uri));
      dispatch(resetRecorder());
      return true;
    } catch (error) {
      dispatch(logDiagnostic('recorder', error.message));
      dispatch(updateRecorder({ status: 'unsaved', unsavedRecording: recording }));
      return false;
    }
  };
}

export function retrySavingRecording() {
  return (dispatch, getState) =>
    dispatch(saveRecording(selectRecorder(getState()).unsavedRecording));
}

/** Deletes what a failed move left in app storage. The system clears the temporary file. */
export function discardUnsavedRecording() {
  return async (dispatch, getState, { files }) => {
    const { capture } = selectRecorder(getState()).unsavedRecording;
    dispatch(resetRecorder());
    await files.deleteFile(capture.localPath);
  };
}

function recordUntilStopped({ poi, isMicrophoneOn, signal }) {
  return async (dispatch, getState, services) => {
    if ((await services.files.getFreeBytes()) < MIN_FREE_BYTES)
      throw new CaptureError('lowStorage');
    const capture = dispatch(createCapture('video', poi));
    const hasAudio = isMicrophoneOn && (await services.capturePermissions.requestMicrophone());
    const session = await services.startScreenRecording({ hasAudio });

    dispatch(updateRecorder({ status: 'recording', hasAudio }));
    const stopReason = await waitForStopReason(services, {
      session,
      signal,
      onTick: (elapsedSec) => dispatch(updateRecorder({ elapsedSec })),
    });

    dispatch(updateRecorder({ status: 'saving' }));
    const video = await session.stop().catch((error) => {
      dispatch(logDiagnostic('recorder', error.message));
    });
    if (!video) throw new CaptureError('noVideo');
    const durationSec = Math.max(1, Math.round(video.durationSec));
    return { stopReason, recording: { capture: { ...capture, durationSec }, uri: video.uri } };
  };
}

/**
 * Records the screen for `options.poi` until `options.signal` aborts or a limit is reached, then
 * saves the video. Resolves with `{ captureId, stopReason, isSaved }`.
 */
export function recordScreen(options) {
  return async (dispatch, getState, { acquireWakeLock }) => {
    const { status } = selectRecorder(getState());
    if (status !== 'idle') throw new Error(`Cannot start recording while status is "${status}"`);

    dispatch(updateRecorder({ status: 'starting' }));
    const releaseWakeLock = acquireWakeLock();
    try {
      const { stopReason, recording } = await dispatch(recordUntilStopped(options));
      const isSaved = await dispatch(saveRecording(recording));
      return { captureId: recording.capture.id, stopReason, isSaved };
    } catch (error) {
      dispatch(resetRecorder());
      throw error;
    } finally {
      releaseWakeLock();
    }
  };
}
