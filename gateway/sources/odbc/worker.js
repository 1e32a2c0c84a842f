// Runs queries in a child process. A driver call blocks a libuv thread and may ignore its
// timeout, so killing the process is the only sure way to end one.
import { fork } from 'node:child_process';
import { createFailedReading, SILENT_SOURCE_MESSAGE, SLOW_QUERY_MESSAGE } from '../../errors.js';
import { QUERY_TIMEOUT_SECONDS } from '../../limits.js';

const CONNECT_TIMEOUT_MS = 10_000;
// Lets the driver's own timeout fire first, which keeps the connection.
const QUERY_KILL_TIMEOUT_MS = QUERY_TIMEOUT_SECONDS * 1000 + 500;

export const SILENT_OUTCOME = { failure: { message: SILENT_SOURCE_MESSAGE } };
const SLOW_OUTCOME = { reading: createFailedReading('TIMEOUT', SLOW_QUERY_MESSAGE) };
const CRASH_OUTCOME = { failure: { message: "The gateway's database driver stopped." } };

/** The process starts with the first query, and again after it was killed. */
export function createWorker(config) {
  let child;
  let timer;
  let resolveOutcome;

  function finishQuery(outcome) {
    clearTimeout(timer);
    resolveOutcome?.(outcome);
  }

  function killChild(outcome = CRASH_OUTCOME) {
    child?.kill('SIGKILL');
    child = undefined;
    finishQuery(outcome);
  }

  function handleMessage(message) {
    if (!message.isStarted) return finishQuery(message);
    clearTimeout(timer);
    timer = setTimeout(killChild, QUERY_KILL_TIMEOUT_MS, SLOW_OUTCOME);
  }

  function startChild() {
    const newChild = fork(new URL('./workerMain.js', import.meta.url), { execArgv: [] });
    // A killed process may still emit events after the next one has started.
    newChild.on('message', (message) => newChild === child && handleMessage(message));
    newChild.on('error', () => newChild === child && killChild());
    newChild.on('exit', () => newChild === child && killChild());
    return newChild;
  }

  /** Resolves with `{ reading }` or `{ failure }`. Call it again only after that. */
  function runQuery(address) {
    return new Promise((resolve) => {
      resolveOutcome = resolve;
      timer = setTimeout(killChild, CONNECT_TIMEOUT_MS, SILENT_OUTCOME);
      child ??= startChild();
      child.send({ config, address });
    });
  }

  return { runQuery, close: () => killChild() };
}
