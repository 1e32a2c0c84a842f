// The demo that the dev entry hands in: a read-only workspace, its simulated `readItems`, and the
// content of its documents and intranet pages.
import { fromBase64 } from '@exodus/bytes/base64.js';
import { buildPageHtml } from './documents/pages';
import procedure from './documents/procedure.json';
import { createSimulator } from './simulator';
import { demoWorkspace, signalsByAddress } from './workspace';

export const demo = {
  workspace: demoWorkspace,
  readItems: createSimulator(signalsByAddress),
  getDocumentBytes: () => fromBase64(procedure.base64),
  getPageHtml: buildPageHtml,
};
