// Uploads the captures whose `uploadState` is 'uploading', one at a time. The queue is derived from
// the state, so cancelling, deleting and losing Wi-Fi all abort the running upload the same way.
import { createSelector } from '@reduxjs/toolkit';
import { selectAllCaptures, updateCapture } from '../captures';
import { logDiagnostic } from '../diagnostics';
import { selectActiveWorkspace } from '../selectors';
import { selectIsWaitingForWifi } from './status';
import { failUpload, transferCapture } from './transfer';

export function queueUpload(id) {
  return updateCapture({
    id,
    uploadState: 'uploading',
    isTransferring: false,
    isMobileDataAllowed: false,
  });
}

/** Exempts one queued upload from "Wi-Fi only". */
export function allowMobileData(id) {
  return updateCapture({ id, isMobileDataAllowed: true });
}

/** The link of an earlier upload is kept. */
export function cancelUpload({ id, remoteUrl }) {
  return updateCapture({ id, uploadState: remoteUrl ? 'uploaded' : 'local' });
}

const selectQueuedCaptures = createSelector([selectAllCaptures], (captures) =>
  captures.filter((capture) => capture.uploadState === 'uploading'),
);

function selectSendableCaptures(state, networkType) {
  // Demo mode contacts no gateway, so the uploads of real workspaces pause during it.
  if (selectActiveWorkspace(state)?.isDemo) return [];
  return selectQueuedCaptures(state).filter(
    (capture) => !selectIsWaitingForWifi(state, capture, networkType),
  );
}

/** Call once, after the stored state is loaded. */
export function startUploadQueue({ dispatch, getState, subscribe }, { network }) {
  let activeUpload;

  async function runUpload(capture) {
    activeUpload = { captureId: capture.id, controller: new AbortController() };
    try {
      await dispatch(transferCapture(capture, activeUpload.controller.signal));
    } catch (error) {
      dispatch(logDiagnostic('upload', error.message));
    }
    activeUpload = undefined;
    advanceQueue();
  }

  function advanceQueue() {
    const captures = selectSendableCaptures(getState(), network.getState().type);
    if (activeUpload) {
      const isSendable = captures.some(({ id }) => id === activeUpload.captureId);
      if (!isSendable) activeUpload.controller.abort();
    } else if (captures.length > 0) {
      runUpload(captures[0]);
    }
  }

  // A transfer may be what ended the last run (out of memory), so it is not restarted unasked.
  for (const capture of selectQueuedCaptures(getState())) {
    if (capture.isTransferring) dispatch(failUpload(capture.id, 'INTERRUPTED'));
  }
  subscribe(advanceQueue);
  network.subscribe(advanceQueue);
  advanceQueue();
}
