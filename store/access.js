// Enforces the floor role and the demo's read-only rule, whatever screen or link asks.
import { t } from '../locales';
import { selectIsConfigurator } from './role';
import { selectActiveWorkspace, selectDemoWorkspace } from './selectors';
import { isWorkspaceAction } from './workspaces';

/** `reason` is 'floor', 'demo' or 'noWorkspace'. The message is fit to show. */
export class AccessError extends Error {
  constructor(reason) {
    super(t(`access.${reason}`));
    this.name = 'AccessError';
    this.reason = reason;
  }
}

/** Returns the AccessError reason why `workspaceId` (default: the open one) cannot be edited, if any. */
export function selectEditRestriction(state, workspaceId = selectActiveWorkspace(state)?.id) {
  if (!selectIsConfigurator(state)) return 'floor';
  if (!workspaceId) return 'noWorkspace';
  return workspaceId === selectDemoWorkspace(state)?.id ? 'demo' : undefined;
}

export const selectCanEdit = (state) => selectEditRestriction(state) === undefined;

/** Thunks call this before a side effect; actions of the workspaces slice are checked anyway. */
export function assertCanEdit(state, workspaceId) {
  const reason = selectEditRestriction(state, workspaceId);
  if (reason) throw new AccessError(reason);
}

export const accessGuard = (api) => (next) => (action) => {
  if (isWorkspaceAction(action)) {
    assertCanEdit(api.getState(), action.payload.workspaceId ?? action.payload.workspace.id);
  }
  return next(action);
};
