// Resolves scanned values against the open workspace.
import { createSelector } from '@reduxjs/toolkit';
import { buildCodeIndex } from '../utils/codeLookup';
import {
  selectActiveWorkspace,
  selectDemoWorkspace,
  selectPois,
  selectWorkspaces,
} from './selectors';

const selectCodeIndex = createSelector([selectPois], buildCodeIndex);

/** The `scope` argument of resolveCodes. */
export const selectCodeScope = createSelector(
  [selectActiveWorkspace, selectCodeIndex, selectWorkspaces, selectDemoWorkspace],
  (activeWorkspace, codeIndex, workspaces, demoWorkspace) => ({
    workspaceId: activeWorkspace?.id,
    codeIndex,
    workspaces: demoWorkspace ? [...workspaces, demoWorkspace] : workspaces,
  }),
);
