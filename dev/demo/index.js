// The demo that the dev entry hands in: a read-only workspace and its simulated `readItems`.
import { createSimulator } from './simulator';
import { demoWorkspace, signalsByAddress } from './workspace';

export const demo = { workspace: demoWorkspace, readItems: createSimulator(signalsByAddress) };
