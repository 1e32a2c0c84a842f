// Compresses one capture and sends it to its gateway, with retries.
import {
  CAPTURE_FORMATS,
  UPLOAD_IDLE_TIMEOUT_MS,
  UPLOAD_RETRY_DELAYS_MS,
  UPLOAD_VIDEO_FORMAT,
} from '../../constants/recording';
import { UploadError } from '../../utils/UploadError';
import { getCompressedPath } from '../captureFiles';
import { selectCapture, updateCapture } from '../captures';
import { logDiagnostic } from '../diagnostics';
import { loadGatewayKey } from '../gatewayKeys';
import { selectUploadConnection, selectUploadRestriction, setUploadProgress } from './status';

export function failUpload(id, uploadErrorCode) {
  return updateCapture({ id, uploadState: 'failed', uploadErrorCode });
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForDelay(clock, delayMs, signal) {
  return new Promise((resolve) => {
    const cancelTimer = clock.startTimer(resolve, delayMs);
    signal.addEventListener('abort', () => {
      cancelTimer();
      resolve();
    });
  });
}

/** Resolves with the `file` argument of `upload`. A video is compressed once, for all attempts. */
async function prepareFile({ compressVideo, files }, capture, { signal, reportProgress }) {
  const { extension, mimeType } = CAPTURE_FORMATS[capture.kind];
  const isVideo = capture.kind === 'video';
  const path = isVideo ? getCompressedPath(capture) : capture.localPath;
  if (!(await files.hasFile(capture.localPath))) {
    throw new Error(`No file at localPath "${capture.localPath}"`);
  }
  if (isVideo && !(await files.hasFile(path))) {
    const compressedUri = await compressVideo(await files.getUri(capture.localPath), {
      ...UPLOAD_VIDEO_FORMAT,
      signal,
      onProgress: (fraction) => reportProgress('preparing', { fraction }),
    });
    await files.moveFromUri(compressedUri, path);
  }
  return { uri: await files.getUri(path), name: `capture.${extension}`, type: mimeType };
}

/** One attempt. It has an idle timeout instead of a total one, because a large file takes minutes. */
async function sendFile({ clock, upload }, file, { connection, signal, reportProgress }) {
  const controller = new AbortController();
  const abortAttempt = () => controller.abort();
  let cancelTimeout;

  function handleProgress(fraction) {
    // A throttled progress event can arrive after the attempt has ended.
    if (controller.signal.aborted) return;
    cancelTimeout?.();
    cancelTimeout = clock.startTimer(abortAttempt, UPLOAD_IDLE_TIMEOUT_MS);
    reportProgress('sending', { fraction });
  }

  signal.addEventListener('abort', abortAttempt);
  handleProgress(0);
  try {
    return await upload(file, {
      connection,
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } finally {
    cancelTimeout();
    abortAttempt();
  }
}

async function sendFileWithRetries(services, file, options) {
  for (let retryCount = 0; !options.signal.aborted; retryCount += 1) {
    try {
      return await sendFile(services, file, options);
    } catch (error) {
      const isLastAttempt = retryCount === UPLOAD_RETRY_DELAYS_MS.length;
      if (isLastAttempt || !error.isRetryable || options.signal.aborted) throw error;
    }
    options.reportProgress('retrying', { retryNumber: retryCount + 1 });
    await waitForDelay(services.clock, UPLOAD_RETRY_DELAYS_MS[retryCount], options.signal);
  }
  throw new Error('Upload aborted by signal');
}

/** Resolves with the `remoteUrl`. */
function uploadCapture(capture, signal) {
  return async (dispatch, getState, services) => {
    function reportProgress(phase, { fraction = 0, retryNumber } = {}) {
      const percent = Math.floor(fraction * 100);
      dispatch(setUploadProgress({ captureId: capture.id, phase, percent, retryNumber }));
    }

    const restriction = selectUploadRestriction(getState(), capture);
    if (restriction) throw new UploadError(restriction);
    const storedConnection = selectUploadConnection(getState(), capture);

    reportProgress('preparing');
    const key = await dispatch(loadGatewayKey(storedConnection));
    const options = {
      connection: { baseUrl: storedConnection.baseUrl, key },
      signal,
      reportProgress,
    };
    return sendFileWithRetries(services, await prepareFile(services, capture, options), options);
  };
}

/** Sets `uploadState` to 'uploaded' or 'failed'. If `signal` aborts, it leaves the state as it is. */
export function transferCapture(capture, signal) {
  return async (dispatch, getState, { acquireWakeLock, clock, files }) => {
    const { id } = capture;
    // A locked phone suspends the app, and the upload with it.
    const releaseWakeLock = acquireWakeLock();
    dispatch(updateCapture({ id, isTransferring: true }));
    try {
      const remoteUrl = await dispatch(uploadCapture(capture, signal));
      const uploadedAt = new Date(clock.getWallTime()).toISOString();
      dispatch(updateCapture({ id, uploadState: 'uploaded', remoteUrl, uploadedAt }));
    } catch (error) {
      if (!signal.aborted) {
        dispatch(logDiagnostic('upload', error.message));
        dispatch(failUpload(id, error instanceof UploadError ? error.code : 'PREPARATION_FAILED'));
      }
    }
    dispatch(updateCapture({ id, isTransferring: false }));
    dispatch(setUploadProgress(null));
    releaseWakeLock();

    const mayRunAgain = ['uploading', 'failed'].includes(
      selectCapture(getState(), id)?.uploadState,
    );
    if (!mayRunAgain) await files.deleteFile(getCompressedPath(capture));
  };
}
