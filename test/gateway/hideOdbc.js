// Preloaded with --import, makes the odbc package look as if it were not installed.
import { register } from 'node:module';
import { isMainThread } from 'node:worker_threads';

export function resolve(specifier, context, nextResolve) {
  if (specifier === 'odbc') throw new Error("Cannot find package 'odbc'");
  return nextResolve(specifier, context);
}

// Node loads this file again, on its hooks thread, to get `resolve`.
if (isMainThread) register(import.meta.url);
