// Builds the dev entry for the browser, as a static single-page site in dist/demo.
import { execFileSync } from 'node:child_process';
import { mkdir, rename, rm } from 'node:fs/promises';
import { copyBrowserAssets } from './copyBrowserAssets.js';
import { EXPO_ENVIRONMENT } from './expoEnvironment.js';

await copyBrowserAssets();

// Expo exports only into its own project root, so the result is moved afterwards.
const exportArguments = [
  'export',
  '--platform',
  'web',
  '--output-dir',
  'dist',
  ...process.argv.slice(2),
  'dev',
];
execFileSync(process.execPath, ['node_modules/expo/bin/cli', ...exportArguments], {
  stdio: 'inherit',
  env: { ...process.env, ...EXPO_ENVIRONMENT },
});
await rm('dist/demo', { recursive: true, force: true });
await mkdir('dist', { recursive: true });
await rename('dev/dist', 'dist/demo');
